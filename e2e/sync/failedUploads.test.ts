import { fetchPurchases } from '@kulis/dev/testing/purchases/purchaseFactories';
import { getDefaultWarehouseId } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { buildPurchaseCreation } from '@kulis/dev/testing/sync/writeFactories';

import { injectFaults } from './support/networkFaults';
import { launchOfflinePhone, type TestPhone } from './support/TestPhone';

const server = setUpTestServer();

async function sendPurchase(phone: TestPhone, photoKey: string) {
  const creation = buildPurchaseCreation(
    await getDefaultWarehouseId(server),
    'Lantern',
    photoKey,
  );
  const { id: writeId } = await phone.saveOperation(creation);
  await phone.sendQueue();
  return { creation, writeId };
}

test('a purchase fails together with the upload of its photo', async () => {
  const phone = await launchOfflinePhone(server);
  const photoKey = await phone.importUnreadablePhoto();

  const { writeId } = await sendPurchase(phone, photoKey);

  expect(phone.services.writeQueue.findWrite(writeId).failure).toMatchObject({
    code: 'photo_unreadable',
  });
});

test('a purchase that is saved after its upload has failed fails too', async () => {
  const phone = await launchOfflinePhone(server);
  const photoKey = await phone.importUnreadablePhoto();
  await phone.sendQueue();

  const { writeId } = await sendPurchase(phone, photoKey);

  expect(phone.services.writeQueue.findWrite(writeId).failure).toMatchObject({
    code: 'photo_unreadable',
  });
});

test('a purchase is sent once its failed photo is replaced', async () => {
  const phone = await launchOfflinePhone(server);
  const { creation, writeId } = await sendPurchase(
    phone,
    await phone.importUnreadablePhoto(),
  );
  const photoKey = await phone.takePhoto();

  await phone.services.writeQueue.enqueueWrite(
    {
      operation: { ...creation, body: { ...creation.body, photoKey } },
      subject: 'Lantern',
    },
    { replacedWriteId: writeId },
  );
  await phone.sendQueue();

  expect(await fetchPurchases(server)).toMatchObject([{ photoKey }]);
});

test('retrying a purchase also retries its upload', async () => {
  const phone = await launchOfflinePhone(server);
  injectFaults(phone.device, [
    { outcome: 'unsupported_file', isDelivered: false },
  ]);
  const { writeId } = await sendPurchase(phone, await phone.takePhoto());

  await phone.services.writeQueue.retryWrites([writeId]);
  await phone.sendQueue();

  expect(await fetchPurchases(server)).toMatchObject([{ itemName: 'Lantern' }]);
});
