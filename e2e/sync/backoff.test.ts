import { getDefaultWarehouseId } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { buildSaleCreation } from '@kulis/dev/testing/sync/writeFactories';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { injectFaults } from './support/networkFaults';
import { launchPhone, NO_RETRY_TIMING } from './support/TestPhone';

const server = setUpTestServer();
async function launchWithSaleInBackoff() {
  const warehouseId = await getDefaultWarehouseId(server);
  const phone = await launchPhone(server, 'staff', NO_RETRY_TIMING);
  injectFaults(phone.device, [{ outcome: 'htmlPage', isDelivered: false }]);
  await phone.saveOperation(buildSaleCreation(warehouseId));
  await waitUntil(() => !phone.getState().connection.isOnline);
  return phone;
}

test('a successful probe sends the other writes and keeps the backoff', async () => {
  const phone = await launchWithSaleInBackoff();
  const photoKey = await phone.takePhoto();

  phone.app.appServices.connectionMonitor.probeApi();

  await waitUntil(() => !phone.services.writeQueue.findWrite(photoKey));
  expect(phone.countRequests('POST', '/sales')).toBe(1);
});

test('a reconnect ends the backoff', async () => {
  const phone = await launchWithSaleInBackoff();
  phone.setOnline(false);

  phone.setOnline(true);

  await waitUntil(() => phone.isQueueDrained());
  expect(phone.countRequests('POST', '/sales')).toBe(2);
});

test('a return to the foreground ends the backoff', async () => {
  const phone = await launchWithSaleInBackoff();
  phone.device.appLifecycle.setValue(false);

  phone.device.appLifecycle.setValue(true);

  await waitUntil(() => phone.isQueueDrained());
  expect(phone.countRequests('POST', '/sales')).toBe(2);
});

test('an upload that a proxy always rejects stays pending with a reason', async () => {
  const phone = await launchPhone(server);
  phone.device.network.interceptRequest = async ({ path }, forwardRequest) =>
    path === '/media'
      ? new Response('<html></html>', { status: 413 })
      : forwardRequest();

  const photoKey = await phone.takePhoto();
  await waitUntil(() => phone.countRequests('POST', '/media') >= 4);

  expect(phone.getState().writeQueue).toMatchObject({
    writes: [{ failure: null }],
    retryReasons: { [photoKey]: 'no_response' },
  });
});
