import { screen } from '@testing-library/react-native';

import { archiveRecord } from '@kulis/dev/testing/directory/firmFactories';
import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  openTab,
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
} from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { chooseNewFirm, saveForm } from '../support/forms';
import { expectServerItems } from '../support/serverState';
import { openSetting } from '../support/settings';

const server = setUpTestServer();

async function launchOnWarehouses() {
  const device = await launchSignedIn(server, 'manager');
  await openSetting('Warehouses');
  return device;
}

async function createArchivedWarehouse(name) {
  const { id } = await createTestWarehouse(server, name);
  await archiveRecord(server, `/warehouses/${id}`);
  return id;
}

async function addSaleWithFirstWarehouse(warehouseName) {
  await openTab('Sales');
  await pressButton('New sale');
  await pressText('Add the first warehouse');
  await typeText('Warehouse name', warehouseName);
  await pressButton('Save');
  await chooseNewFirm('Ada Yapım');
  await typeText('Project name', 'Winter Tale');
  await saveForm();
}

test('a warehouse renamed offline is listed under its new name as pending', async () => {
  await createTestWarehouse(server, 'North');
  const device = await launchOnWarehouses();
  await pressText('North');
  await setAirplaneMode(device, true);

  await typeText('Warehouse name', 'South');
  await saveForm();

  expect(
    await screen.findByRole('button', { name: /South/ }),
  ).toHaveTextContent(/Pending/);
});

test('deleting an unused warehouse removes it', async () => {
  await createTestWarehouse(server, 'North');
  const device = await launchOnWarehouses();
  await pressText('North');

  await pressButton('Delete warehouse');
  await pressAlertButton(device, 'Delete');

  await expectServerItems(server, '/warehouses', []);
});

test('the first warehouse can be added from the sale form', async () => {
  await launchSignedIn(server, 'manager');

  await addSaleWithFirstWarehouse('North');

  await expectServerItems(server, '/sales', [{ warehouseName: 'North' }]);
});

test('an offline sale is saved in the archived warehouse whose name was added again', async () => {
  const warehouseId = await createArchivedWarehouse('North');
  const device = await launchOnWarehouses();
  await screen.findByText('Archived');
  await setAirplaneMode(device, true);
  await addSaleWithFirstWarehouse('NORTH');

  await setAirplaneMode(device, false);

  await expectServerItems(server, '/sales', [{ warehouseId }]);
});

test('a sale in an archived warehouse that the phone did not know is saved in that warehouse', async () => {
  const device = await launchOnWarehouses();
  await screen.findByText('No warehouse yet');
  await setAirplaneMode(device, true);
  const warehouseId = await createArchivedWarehouse('North');
  await addSaleWithFirstWarehouse('North');
  await setAirplaneMode(device, false);

  await expectServerItems(server, '/sales', [{ warehouseId }]);
});
