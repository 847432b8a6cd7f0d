import { randomUUID } from 'node:crypto';

import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import { getDefaultWarehouseId } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  buildLineAddition,
  buildSaleCreation,
} from '@kulis/dev/testing/sync/writeFactories';

import { launchOfflinePhone, launchPhone } from './support/TestPhone';

const server = setUpTestServer();
const STORAGE_ERROR = { code: 'phone_storage_failed' };

test('a save is rejected and its draft is kept', async () => {
  const phone = await launchPhone(server);
  const { draftStore, writeQueue } = phone.services;
  await draftStore.changeDrafts({ form: { value: 'Top hat', mediaKeys: [] } });
  phone.device.keyValueStorage.isFull = true;

  const save = writeQueue.enqueueWrite(
    { operation: buildLineAddition(randomUUID()), subject: 'Top hat' },
    { drafts: { form: null } },
  );

  await expect(save).rejects.toMatchObject(STORAGE_ERROR);
  expect(phone.getWrites()).toEqual([]);
  expect(draftStore.getDraftValue('form')).toBe('Top hat');
});

test.each(['fileStore', 'keyValueStorage'])(
  'a photo is rejected when %s is full',
  async service => {
    const phone = await launchPhone(server);
    phone.device[service].isFull = true;

    await expect(phone.takePhoto()).rejects.toMatchObject(STORAGE_ERROR);

    expect(phone.getWrites()).toEqual([]);
    expect(await phone.device.fileStore.listFiles('documents')).toEqual([]);
  },
);

test('a download reports the full disk, not a missing connection', async () => {
  const photoKey = await uploadTestPhoto(server);
  const phone = await launchPhone(server);
  phone.device.fileStore.isFull = true;

  const download = phone.services.photoLoader.loadPhotoUri(
    photoKey,
    'original',
  );

  await expect(download).rejects.toMatchObject(STORAGE_ERROR);
  expect(phone.getState().connection.isOnline).toBe(true);
});

test('writes that were queued earlier are still sent', async () => {
  const phone = await launchOfflinePhone(server);
  await phone.saveOperation(
    buildSaleCreation(await getDefaultWarehouseId(server)),
  );
  phone.device.keyValueStorage.isFull = true;

  await phone.sendQueue();

  expect((await server.staffClient.get('/sales')).body.items).toHaveLength(1);
});

test('a sent write stays stored while its response cannot be', async () => {
  const phone = await launchOfflinePhone(server);
  await phone.saveOperation(
    buildSaleCreation(await getDefaultWarehouseId(server)),
  );
  phone.device.keyValueStorage.isFull = true;
  await phone.sendQueue();

  await phone.services.stop();
  phone.setOnline(false);
  await phone.restartApp();

  expect(phone.getWrites()).toHaveLength(1);
});
