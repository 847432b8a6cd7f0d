import { screen, waitFor } from '@testing-library/react-native';

import { fetchPurchases } from '@kulis/dev/testing/purchases/purchaseFactories';
import { getDefaultWarehouseId } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { buildPurchaseCreation } from '@kulis/dev/testing/sync/writeFactories';

import { suspendRequests } from '../../sync/support/networkFaults';
import {
  launchOfflinePhone,
  type TestPhone,
} from '../../sync/support/TestPhone';
import {
  openTab,
  pressButton,
  pressText,
  waitUntilTextDisappears,
} from '../support/actions';
import { setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import { launchOnPreparedPhone } from '../support/preparedPhone';

const server = setUpTestServer();

async function queuePurchase(phone: TestPhone, photoKey: string) {
  const warehouseId = await getDefaultWarehouseId(server);
  await phone.saveOperation(
    buildPurchaseCreation(warehouseId, 'Lantern', photoKey),
    'Lantern',
  );
}

test('a waiting change shows the progress of its upload', async () => {
  const phone = await launchOfflinePhone(server);
  await queuePurchase(phone, await phone.takePhoto());
  const { network } = phone.device;
  const uploadFile = network.uploadFile.bind(network);
  network.uploadFile = request =>
    uploadFile({ ...request, onProgress: () => request.onProgress(0.4) });
  const resumeUploads = suspendRequests(phone.device, '/media');
  await launchOnPreparedPhone(server, phone);
  await pressText('Offline');

  await setAirplaneMode(phone.device, false);

  expect(await screen.findByText('Uploading 40%')).toBeOnTheScreen();
  resumeUploads();
  await screen.findByText('Everything has been sent');
});

test('retaking an unreadable photo sends the purchase that is marked Not saved', async () => {
  const phone = await launchOfflinePhone(server);
  await queuePurchase(phone, await phone.importUnreadablePhoto());
  await phone.sendQueue();
  await launchOnPreparedPhone(server, phone);
  await openTab('Purchases');
  await pressText('Not saved');

  await pressButton('Retake');
  await pressButton('Take photo');
  await waitFor(() => expect(screen.queryByLabelText('Take photo')).toBeNull());
  await saveForm();

  await waitUntilTextDisappears('Edit purchase');
  await waitUntilTextDisappears('Pending');
  expect(await fetchPurchases(server)).toMatchObject([{ itemName: 'Lantern' }]);
});
