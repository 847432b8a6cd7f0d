import { screen } from '@testing-library/react-native';

import { createTestExpense } from '@kulis/dev/testing/expenses/expenseFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, pressText } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import { expectServerItems } from '../support/serverState';
import {
  createSummaryRecords,
  openExpenses,
  openSummary,
} from '../support/summary';

const server = setUpTestServer();

test('a tap on the chart opens that month', async () => {
  await createSummaryRecords(server);
  await launchSignedIn(server, 'manager');
  await openSummary('May 2026');

  await pressButton('March 2026, Sales ₺1,900.30, Expenses ₺850.05');

  expect(await screen.findByText('1. Işık Film')).toBeOnTheScreen();
});

test('Copy from last month, used offline, adds the rent but not the fuel', async () => {
  await createTestExpense(server, { date: '2026-02-05', category: 'Rent' });
  await createTestExpense(server, { date: '2026-02-06', category: 'Fuel' });
  const device = await launchSignedIn(server, 'manager');
  await openExpenses('March 2026');
  await pressText('Copy from last month');
  await setAirplaneMode(device, true);

  await saveForm();
  await setAirplaneMode(device, false);

  await expectServerItems(server, '/expenses?month=2026-03', [
    { date: '2026-03-05', category: 'Rent', amount: '100.00' },
  ]);
});
