import { screen } from '@testing-library/react-native';

import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { openTab, pressButton, pressText, typeText } from '../support/actions';
import {
  launchApp,
  launchSignedIn,
  restartApp,
  setAirplaneMode,
  submitCredentials,
} from '../support/app';
import { saveForm } from '../support/forms';
import { expectServerItems } from '../support/serverState';
import { openSetting } from '../support/settings';

const server = setUpTestServer();

async function reconnectToNewerServer(device) {
  server.context.minimumAppVersion = '99.0.0';
  await setAirplaneMode(device, false);
  await screen.findByText('Update Kulis');
}

async function renameWarehouseOffline() {
  await createTestWarehouse(server, 'North');
  const device = await launchSignedIn(server, 'manager');
  await openSetting('Warehouses');
  await pressText('North');
  await setAirplaneMode(device, true);
  await typeText('Warehouse name', 'South');
  await saveForm();
  return device;
}

test('a server that rejects release 1.0.0 accepts this app', async () => {
  server.context.minimumAppVersion = '1.1.0';

  await launchSignedIn(server);

  expect(await screen.findByText(/No sales yet/)).toBeOnTheScreen();
});

test('signing in to a newer server asks for an update', async () => {
  server.context.minimumAppVersion = '99.0.0';
  await launchApp(server);

  await submitCredentials('staff');

  expect(await screen.findByText('Update Kulis')).toBeOnTheScreen();
});

test('a write of the outdated app is sent once its version is accepted', async () => {
  const device = await renameWarehouseOffline();
  await reconnectToNewerServer(device);
  server.context.minimumAppVersion = '1.0.0';

  await pressButton('Retry');

  await expectServerItems(server, '/warehouses', [{ name: 'South' }]);
});

test('a form that was open keeps its text for the updated app', async () => {
  const device = await renameWarehouseOffline();
  await openTab('Sales');
  await pressButton('New sale');
  await typeText('Project name', 'Winter Tale');
  await reconnectToNewerServer(device);
  server.context.minimumAppVersion = '1.0.0';

  await restartApp(server, device);
  await pressButton('New sale');

  expect(await screen.findByLabelText('Project name')).toHaveDisplayValue(
    'Winter Tale',
  );
});
