import { screen } from '@testing-library/react-native';

import { createTestExpense } from '@kulis/dev/testing/expenses/expenseFactories';
import {
  advanceSale,
  createTestSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
} from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import { reconnectAndOpenFailures } from '../support/offlineSale';
import { chooseSaleAction, openSale, openSaleAction } from '../support/sales';
import { expectServerItems, expectServerSale } from '../support/serverState';
import { openExpenses } from '../support/summary';

const server = setUpTestServer();

async function dismissConflictAlert(device) {
  expect((await findAlert(device)).message).toBe(
    'Someone else changed this in the meantime.',
  );
  await pressAlertButton(device, 'OK');
}

async function cancelJustApprovedSale() {
  const sale = await createTestSale(server, { status: 'QuoteSent' });
  const device = await launchSignedIn(server, 'manager');
  await openSaleAction('Winter Tale', 'Cancel sale');
  await advanceSale(server, sale, 'Approved');
  await pressAlertButton(device, 'Cancel sale');
  await dismissConflictAlert(device);
  return { sale, device };
}

async function deleteJustExtendedSale() {
  const sale = await createTestSale(server);
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Delete sale');
  await server.managerClient
    .post(`/sales/${sale.id}/lines`)
    .send({ itemName: 'Cane', quantity: 1, unitPrice: '10.00' });
  await pressAlertButton(device, 'Delete');
  await dismissConflictAlert(device);
  return { sale, device };
}

test('a rejected cancellation can be repeated once the approval is shown', async () => {
  const { sale, device } = await cancelJustApprovedSale();
  await screen.findAllByText('₺350.00');

  await chooseSaleAction('Cancel sale');
  await pressAlertButton(device, 'Cancel sale');

  await expectServerSale(server, sale.id, { status: 'Cancelled' });
});

test('a rejected deletion can be repeated once the new line is shown', async () => {
  const { sale, device } = await deleteJustExtendedSale();
  await openSale('Winter Tale');
  await screen.findByText('Cane');

  await chooseSaleAction('Delete sale');
  await pressAlertButton(device, 'Delete');

  await expectServerSale(server, sale.id, { code: 'sale_not_found' });
});

test('Save is sent after a rejected Delete in the form of a rejected write', async () => {
  const { id } = await createTestExpense(server, { date: '2026-03-05' });
  const device = await launchSignedIn(server, 'manager');
  await openExpenses('March 2026');
  await pressText('Rent');
  await setAirplaneMode(device, true);
  await typeText('Amount', '120');
  await saveForm();
  await server.managerClient.patch(`/expenses/${id}`).send({ amount: '250' });
  await reconnectAndOpenFailures(device);
  await pressButton('Edit');
  await pressText('Delete expense');
  await server.managerClient.patch(`/expenses/${id}`).send({ amount: '300' });
  await pressAlertButton(device, 'Delete');
  await screen.findByText(/Amount: ₺300.00/);

  await saveForm();

  await expectServerItems(server, '/expenses', [{ amount: '120.00' }]);
});

test('Save after a rejected Delete keeps the field that a colleague changed', async () => {
  const { id } = await createTestExpense(server, { date: '2026-03-05' });
  const device = await launchSignedIn(server, 'manager');
  await openExpenses('March 2026');
  await pressText('Rent');
  await pressText('Delete expense');
  await server.managerClient
    .patch(`/expenses/${id}`)
    .send({ date: '2026-04-05' });
  await pressAlertButton(device, 'Delete');
  await screen.findByText(/Date: 5 Apr 2026/);
  await typeText('Note', 'Paid');

  await saveForm();

  await expectServerItems(server, '/expenses', [
    { date: '2026-04-05', note: 'Paid' },
  ]);
});
