import { screen } from '@testing-library/react-native';

import { createTestExpense } from '@kulis/dev/testing/expenses/expenseFactories';
import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  openTab,
  pickDate,
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
} from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { waitUntilCached } from '../support/cache';
import { saveForm } from '../support/forms';
import { expectServerItems } from '../support/serverState';
import { openExpenses } from '../support/summary';

const server = setUpTestServer();

async function launchOnExpenses() {
  const device = await launchSignedIn(server, 'manager');
  await openExpenses('March 2026');
  await screen.findByText(/^(Total|No expenses in March 2026)$/);
  return device;
}

function createMarchExpense(input = {}) {
  return createTestExpense(server, { date: '2026-03-05', ...input });
}

async function addExpense(amount, category) {
  await pressButton('New expense');
  await typeText('Amount', amount);
  await typeText('Category', category);
  await saveForm();
}

async function addRejectedExpense() {
  const warehouse = await createTestWarehouse(server, 'North');
  const device = await launchOnExpenses();
  await setAirplaneMode(device, true);
  await addExpense('75', 'Fuel');
  await server.managerClient.delete(`/warehouses/${warehouse.id}`).expect(204);
  await createTestWarehouse(server, 'South');
  await setAirplaneMode(device, false);
}

test('a new expense is saved in the month on screen', async () => {
  await createTestWarehouse(server);
  await launchOnExpenses();

  await addExpense('1.250,50', 'Fuel');

  await expectServerItems(server, '/expenses', [
    { category: 'Fuel', amount: '1250.50', date: '2026-03-01' },
  ]);
});

test('an amount of zero is rejected on its field', async () => {
  await createTestWarehouse(server);
  await launchOnExpenses();
  await pressButton('New expense');

  await typeText('Amount', '0');
  await pressButton('Save');

  expect(await screen.findByText('Enter an amount above 0')).toBeOnTheScreen();
});

test('the total covers a month with several pages of expenses', async () => {
  const { id: warehouseId } = await createTestWarehouse(server);
  for (let index = 0; index < 201; index++) {
    await createMarchExpense({ warehouseId, amount: '0.10' });
  }

  await launchOnExpenses();

  expect(screen.getByText('₺20.10')).toBeOnTheScreen();
});

test('the total includes an expense that is pending', async () => {
  await createMarchExpense({ amount: '100.00' });
  const device = await launchOnExpenses();
  await setAirplaneMode(device, true);

  await addExpense('50,25', 'Fuel');

  expect(await screen.findByText('₺150.25')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('an edit keeps a field that another manager changed meanwhile', async () => {
  const expense = await createMarchExpense();
  await launchOnExpenses();
  await pressText('Rent');
  await server.managerClient
    .patch(`/expenses/${expense.id}`)
    .send({ note: 'Paid in cash' });

  await typeText('Amount', '120');
  await saveForm();

  await expectServerItems(server, '/expenses', [
    { amount: '120.00', note: 'Paid in cash' },
  ]);
});

test('an expense that is moved to another month offline appears there', async () => {
  await createMarchExpense();
  const device = await launchOnExpenses();
  await setAirplaneMode(device, true);
  await pressText('Rent');

  await pickDate(device, 'Date', '2026-04-02');
  await saveForm();
  await pressButton('Next month');

  expect(
    await screen.findByText('2 Apr 2026 · Main warehouse'),
  ).toBeOnTheScreen();
});

test('a confirmed deletion removes the expense', async () => {
  await createMarchExpense();
  const device = await launchOnExpenses();
  await pressText('Rent');

  await pressButton('Delete expense');
  await pressAlertButton(device, 'Delete');

  expect(
    await screen.findByText('No expenses in March 2026'),
  ).toBeOnTheScreen();
  await expectServerItems(server, '/expenses', []);
});

test('an earlier category is one tap away after an offline start', async () => {
  await createTestExpense(server, {
    date: '2025-01-05',
    category: 'Dry cleaning',
  });
  const device = await launchSignedIn(server, 'manager');
  await waitUntilCached(device, 'Dry cleaning');
  await setAirplaneMode(device, true);
  await restartApp(server, device);
  await openTab('Summary');
  await pressButton('New expense');

  await pressButton('Dry cleaning');

  expect(screen.getByLabelText('Category')).toHaveDisplayValue('Dry cleaning');
});

test('a rejected expense opens from the list and is saved once corrected', async () => {
  await addRejectedExpense();

  await pressText('Not saved');
  await pressButton('Warehouse');
  await pressText('South');
  await saveForm();

  await expectServerItems(server, '/expenses', [
    { amount: '75.00', warehouseName: 'South' },
  ]);
});

test('a rejected expense does not count in the total', async () => {
  await addRejectedExpense();

  await screen.findByText('Not saved');

  expect(screen.getByText('₺0.00')).toBeOnTheScreen();
});
