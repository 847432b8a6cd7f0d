import { screen } from '@testing-library/react-native';

import {
  listRowValues,
  readWorkbook,
} from '@kulis/dev/testing/documents/documentReaders';
import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressButton,
  pressText,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import { findSharedFiles } from '../support/sharedFiles';
import { createSummaryRecords, openSummary } from '../support/summary';

const UNSENT_NOTE =
  'Unsent changes on this phone are not in these figures yet.';

const server = setUpTestServer();

async function launchOnSummary(monthTitle = 'March 2026') {
  const device = await launchSignedIn(server, 'manager');
  await openSummary(monthTitle);
  return device;
}

async function addExpenseOffline(device) {
  await setAirplaneMode(device, true);
  await pressButton('New expense');
  await typeText('Amount', '75');
  await typeText('Category', 'Fuel');
  await saveForm();
}

async function findWorkbookRows(device) {
  const [file] = await findSharedFiles(device);
  const workbook = await readWorkbook(file.content);
  return listRowValues(workbook.getWorksheet('Summary'));
}

test.each([
  ['Previous month', 'April 2026'],
  ['Next month', 'February 2026'],
])('%s steps from %s to the figures of March', async (label, monthTitle) => {
  await createSummaryRecords(server);
  await launchOnSummary(monthTitle);

  await pressButton(label);

  expect(await screen.findByLabelText('Net, ₺1,050.25')).toBeOnTheScreen();
});

test('a month without figures lists the warehouse with zeros and says so', async () => {
  await createTestWarehouse(server, 'North');

  await launchOnSummary();

  expect(
    screen.getByLabelText('North, ₺0.00, Sales ₺0.00, Expenses ₺0.00'),
  ).toBeOnTheScreen();
  expect(screen.getByText('No approved sales in March 2026')).toBeOnTheScreen();
});

test('the totals of the shared workbook equal those on the screen', async () => {
  await createSummaryRecords(server);
  const device = await launchOnSummary();

  await pressText('Share monthly workbook');

  expect(await findWorkbookRows(device)).toContainEqual([
    'Total',
    1900.3,
    850.05,
    1050.25,
  ]);
  expect(screen.getByLabelText('Sales, ₺1,900.30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expenses, ₺850.05')).toBeOnTheScreen();
  expect(screen.getByLabelText('Net, ₺1,050.25')).toBeOnTheScreen();
});

test('the shared workbook is named after its month', async () => {
  const device = await launchOnSummary();

  await pressText('Share monthly workbook');

  expect(await findSharedFiles(device)).toMatchObject([
    { fileName: 'Monthly-summary_2026-03.xlsx' },
  ]);
});

test('a note says that an unsent expense is not in the figures', async () => {
  await createTestWarehouse(server);
  const device = await launchOnSummary();

  await addExpenseOffline(device);

  expect(await screen.findByText(UNSENT_NOTE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Net, ₺0.00')).toBeOnTheScreen();
});

test('reconnecting moves an unsent expense into the figures', async () => {
  await createTestWarehouse(server);
  const device = await launchOnSummary();
  await addExpenseOffline(device);

  await setAirplaneMode(device, false);

  expect(await screen.findByLabelText('Net, −₺75.00')).toHaveTextContent(
    /Loss/,
  );
  await waitUntilTextDisappears(UNSENT_NOTE);
});

test('the workbook includes an expense that was pending', async () => {
  await createTestWarehouse(server);
  const device = await launchOnSummary();
  await addExpenseOffline(device);

  await setAirplaneMode(device, false);
  await pressText('Share monthly workbook');

  expect(await findWorkbookRows(device)).toContainEqual(['Total', 0, 75, -75]);
});

test('the workbook is rejected while an expense has failed', async () => {
  const warehouse = await createTestWarehouse(server);
  const device = await launchOnSummary();
  await addExpenseOffline(device);
  await server.managerClient.delete(`/warehouses/${warehouse.id}`).expect(204);
  await setAirplaneMode(device, false);

  await pressText('Share monthly workbook');

  expect((await findAlert(device)).message).toMatch(
    /^The document would lack changes/,
  );
  expect(device.sharedFiles).toEqual([]);
});

test('sharing the workbook offline says that it needs a connection', async () => {
  const device = await launchOnSummary();
  await setAirplaneMode(device, true);

  await pressText('Share monthly workbook');

  expect((await findAlert(device)).message).toMatch(/needs a connection/);
});
