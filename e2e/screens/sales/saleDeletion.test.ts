import { screen, waitFor } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressAlertButton, waitUntilTextDisappears } from '../support/actions';
import { launchSignedIn } from '../support/app';
import {
  chooseSaleAction,
  launchSaleWithRejectedWrite,
  openSaleAction,
} from '../support/sales';

const server = setUpTestServer();

async function waitUntilServerHasNoSales() {
  await waitFor(async () => {
    const response = await server.staffClient.get('/sales');
    expect(response.body.items).toEqual([]);
  });
}

test('deleting a Draft returns to the list without it', async () => {
  await createTestSale(server);
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Delete sale');

  await pressAlertButton(device, 'Delete');

  expect(await screen.findByText(/No sales yet/)).toBeOnTheScreen();
  await waitUntilServerHasNoSales();
});

test('a Draft with a rejected change can be deleted', async () => {
  const device = await launchSaleWithRejectedWrite(server);
  await waitUntilTextDisappears('Velvet cape');

  await chooseSaleAction('Delete sale');
  await pressAlertButton(device, 'Delete');

  expect(await screen.findByText(/No sales yet/)).toBeOnTheScreen();
  await waitUntilServerHasNoSales();
});
