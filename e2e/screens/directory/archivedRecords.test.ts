import { screen, waitFor } from '@testing-library/react-native';

import {
  archiveRecord,
  createTestFirm,
} from '@kulis/dev/testing/directory/firmFactories';
import {
  createTestSale,
  createTestWarehouse,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  openTab,
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { waitUntilCached } from '../support/cache';
import { saveForm } from '../support/forms';
import { chooseMenuAction } from '../support/menus';
import { openSaleAction } from '../support/sales';
import { expectServerItems } from '../support/serverState';
import { openSetting } from '../support/settings';
import { openExpenses } from '../support/summary';

const server = setUpTestServer();

/** Winter Tale is on rent from North, and Night Train is a Draft of South. */
async function createSalesInTwoWarehouses() {
  const north = await createTestWarehouse(server, 'North');
  const south = await createTestWarehouse(server, 'South');
  await createTestSale(server, {
    projectName: 'Night Train',
    warehouseId: south.id,
  });
  return createTestSale(server, { status: 'OnRent', warehouseId: north.id });
}

async function filterByWarehouse(label) {
  await screen.findByText('Night Train');
  await pressText('All warehouses');
  await chooseMenuAction(label);
  await waitUntilTextDisappears('Night Train');
}

async function deleteWarehouse(device, name) {
  await openSetting('Warehouses');
  await pressText(name);
  await pressText('Delete warehouse');
  await pressAlertButton(device, 'Delete');
  await waitUntilTextDisappears('Delete warehouse');
}

function findPickerValue(name, text) {
  return screen.findByRole('button', { name, value: { text } });
}

async function openNewExpense() {
  await openExpenses('March 2026');
  await pressButton('New expense');
}

async function restoreExpenseOfArchivedWarehouse() {
  const { warehouseId } = await createSalesInTwoWarehouses();
  const device = await launchSignedIn(server, 'manager');
  await openNewExpense();
  await typeText('Amount', '75');
  await pressButton('Warehouse');
  await pressText('North');
  await typeText('Category', 'Fuel');
  await waitUntilCached(device, 'Fuel');
  await archiveRecord(server, `/warehouses/${warehouseId}`);
  await restartApp(server, device);
  await openNewExpense();
}

test.each([
  ['online', false],
  ['offline', true],
])(
  'the Sales filter still names a warehouse that is archived %s',
  async (_title, isOffline) => {
    await createSalesInTwoWarehouses();
    const device = await launchSignedIn(server, 'manager');
    await filterByWarehouse('North');
    await waitUntilCached(device, 'warehouseList');
    await setAirplaneMode(device, isOffline);

    await deleteWarehouse(device, 'North');
    await openTab('Sales');

    expect(await screen.findByText('North (archived)')).toBeOnTheScreen();
    expect(screen.queryByText('Night Train')).toBeNull();
  },
);

test('the Sales filter shows every sale again once its warehouse is deleted', async () => {
  await createSalesInTwoWarehouses();
  await createTestWarehouse(server, 'Annex');
  const device = await launchSignedIn(server, 'manager');
  await filterByWarehouse('Annex');

  await deleteWarehouse(device, 'Annex');
  await openTab('Sales');

  expect(await screen.findByText('Night Train')).toBeOnTheScreen();
  expect(screen.getByText('All warehouses')).toBeOnTheScreen();
});

test('staff filter by an archived warehouse that has goods out', async () => {
  const { warehouseId } = await createSalesInTwoWarehouses();
  await archiveRecord(server, `/warehouses/${warehouseId}`);
  await launchSignedIn(server);

  await filterByWarehouse('North (archived)');

  expect(await screen.findByText('Winter Tale')).toBeOnTheScreen();
});

test('a restored expense whose warehouse was archived needs another one', async () => {
  await restoreExpenseOfArchivedWarehouse();
  await findPickerValue('Warehouse', 'Choose');

  await pressButton('Save');

  expect(
    await screen.findByText('This no longer exists; choose again'),
  ).toBeOnTheScreen();
  await expectServerItems(server, '/expenses', []);
});

test('a restored expense is booked to the warehouse chosen instead', async () => {
  await restoreExpenseOfArchivedWarehouse();
  await pressButton('Warehouse');
  await pressText('South');

  await saveForm();

  await expectServerItems(server, '/expenses', [
    { amount: '75.00', warehouseName: 'South' },
  ]);
});

test('Rent again marks the archived firm and warehouse that it saves', async () => {
  const { id, firmId, warehouseId } = await createSalesInTwoWarehouses();
  await archiveRecord(server, `/firms/${firmId}`);
  await archiveRecord(server, `/warehouses/${warehouseId}`);
  await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Rent again');
  await findPickerValue('Firm', 'Işık Film (archived)');
  await findPickerValue('Warehouse', 'North (archived)');

  await saveForm();

  await waitFor(async () => {
    const [followUp] = (await fetchSale(server, id)).followUpSales;
    expect(await fetchSale(server, followUp.id)).toMatchObject({
      firmId,
      warehouseId,
    });
  });
});

test('the typed name of an archived firm offers that firm, which stays archived', async () => {
  await createTestWarehouse(server);
  const firm = await createTestFirm(server, { name: 'Işık Film' });
  await archiveRecord(server, `/firms/${firm.id}`);
  await launchSignedIn(server);
  await pressButton('New sale');
  await pressButton('Firm');

  await typeText('Search or type a new firm', 'IŞIK FİLM');
  expect(screen.queryByText(/as a new firm/)).toBeNull();
  await pressText('Işık Film (archived)');
  await findPickerValue('Firm', 'Işık Film (archived)');
  await typeText('Project name', 'Winter Tale');
  await saveForm();

  await expectServerItems(server, '/sales', [{ firmId: firm.id }]);
  await expectServerItems(server, '/firms', [{ isArchived: true }]);
});
