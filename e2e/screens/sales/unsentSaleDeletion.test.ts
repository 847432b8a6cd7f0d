import { screen } from '@testing-library/react-native';

import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { createErrorResponse } from '../../sync/support/networkFaults';
import { pressAlertButton, pressButton, typeText } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { waitUntilCached } from '../support/cache';
import { chooseNewFirm, saveForm } from '../support/forms';
import { chooseSaleAction } from '../support/sales';
import { expectServerItems } from '../support/serverState';
import { openSetting } from '../support/settings';

const server = setUpTestServer();

async function createAndDeleteSale(device) {
  await pressButton('New sale');
  await chooseNewFirm('Ada Yapım');
  await typeText('Project name', 'Pilot');
  await saveForm();
  await chooseSaleAction('Delete sale');
  await pressAlertButton(device, 'Delete');
  await screen.findByText(/No sales yet/);
}

async function launchWithWarehouse() {
  await createTestWarehouse(server);
  const device = await launchSignedIn(server);
  await waitUntilCached(device, 'Main warehouse');
  return device;
}

test('a sale created and deleted offline does not create its firm', async () => {
  const device = await launchWithWarehouse();
  await setAirplaneMode(device, true);
  await createAndDeleteSale(device);
  await openSetting('Pending changes');

  await setAirplaneMode(device, false);

  await screen.findByText('Everything has been sent');
  await expectServerItems(server, '/firms', []);
});

test('a sale whose creation arrived without a response is deleted on the server', async () => {
  const device = await launchWithWarehouse();
  device.network.interceptRequest = async (
    { method, path },
    forwardRequest,
  ) => {
    const response = await forwardRequest();
    return method === 'POST' && path === '/sales'
      ? createErrorResponse('internal_error')
      : response;
  };

  await createAndDeleteSale(device);

  await expectServerItems(server, '/firms', [{ name: 'Ada Yapım' }]);
  await expectServerItems(server, '/sales', []);
});
