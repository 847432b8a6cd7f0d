import { screen, waitFor } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/testServer';

import { pressAlertButton } from './support/actions';
import { launchSignedIn } from './support/app';
import {
  chooseSaleAction,
  launchSaleWithRefusedWrite,
  openSaleAction,
} from './support/sales';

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

test('a Draft with a refused change can be deleted', async () => {
  const device = await launchSaleWithRefusedWrite(server);

  await chooseSaleAction('Delete sale');
  await pressAlertButton(device, 'Delete');

  expect(await screen.findByText(/No sales yet/)).toBeOnTheScreen();
  await waitUntilServerHasNoSales();
});
