import { screen } from '@testing-library/react-native';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { launchSignedIn } from '../screens/support/app';
import { createSummaryRecords, openSummary } from '../screens/support/summary';

const server = setUpTestServer();

function listRowLabels(pattern) {
  return screen.getAllByLabelText(pattern).map(row => row.props['aria-label']);
}

test('check 10: the net per warehouse equals its sales minus its expenses', async () => {
  await createSummaryRecords(server);
  await launchSignedIn(server, 'manager');

  await openSummary('March 2026');

  expect(listRowLabels(/^(North|South),/)).toEqual([
    'North, ₺1,150.10, Sales ₺1,400.10, Expenses ₺250.00',
    'South, −₺99.85, Sales ₺500.20, Expenses ₺600.05',
  ]);
});

test('check 10: the top firms are sorted by amount', async () => {
  await createSummaryRecords(server);
  await launchSignedIn(server, 'manager');

  await openSummary('March 2026');

  expect(listRowLabels(/^\d\. /)).toEqual([
    '1. Işık Film, ₺1,000.10',
    '2. Zeytin Reklam, ₺500.20',
    '3. Ada Yapım, ₺400.00',
  ]);
});

test('check 12: a non-manager has no Summary tab', async () => {
  await launchSignedIn(server, 'staff');

  const tabs = screen.getAllByTestId(/Tab$/);

  expect(tabs.map(tab => tab.props.testID)).toEqual([
    'SalesTab',
    'InvoicesTab',
    'PurchasesTab',
    'SettingsTab',
  ]);
  expect(screen.queryByText('Summary')).not.toBeOnTheScreen();
});
