import { screen, waitFor } from '@testing-library/react-native';

import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, typeText } from '../screens/support/actions';
import { launchSignedIn } from '../screens/support/app';
import { openSaleAction } from '../screens/support/sales';

const server = setUpTestServer();

async function openApprovalForm() {
  const sale = await createTestSale(server, { status: 'QuoteSent' });
  await launchSignedIn(server, 'manager');
  await openSaleAction('Winter Tale', 'Record approval');
  return sale;
}

test('check 7: an empty amount blocks the approval', async () => {
  const sale = await openApprovalForm();

  await pressButton('Save');

  expect(await screen.findByText('Required')).toBeOnTheScreen();
  expect((await fetchSale(server, sale.id)).status).toBe('QuoteSent');
});

test('check 7: an amount of 350 makes the sale Approved', async () => {
  const sale = await openApprovalForm();

  await typeText('Approved amount', '350');
  await pressButton('Save');

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await fetchSale(server, sale.id)).toMatchObject({
      status: 'Approved',
      approvedAmount: '350.00',
    }),
  );
});
