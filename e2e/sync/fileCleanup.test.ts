import { randomUUID } from 'node:crypto';

import type { FileDirectory } from '@kulis/app/src/device/fileServices';
import {
  getDownloadedPhotoFile,
  getLocalFile,
} from '@kulis/app/src/media/mediaFiles';
import { selectUnsentCounts } from '@kulis/app/src/sync/writeReferences';
import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { buildLineAddition } from '@kulis/dev/testing/sync/writeFactories';

import {
  launchOfflinePhone,
  launchPhone,
  type TestPhone,
} from './support/TestPhone';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

async function listFileNames(phone: TestPhone, directory: FileDirectory) {
  const files = await phone.device.fileStore.listFiles(directory);
  return files.map(file => file.fileName);
}

async function restartAndCleanUp(phone: TestPhone) {
  await phone.services.cachePersister.flush();
  await phone.restartApp();
  await phone.updateCache();
}

test('an uploaded photo leaves documents and still shows offline', async () => {
  const phone = await launchPhone(server);
  const photoKey = await phone.takePhoto();
  await phone.sendQueue();
  phone.setOnline(false);

  await restartAndCleanUp(phone);

  expect(await listFileNames(phone, 'documents')).toEqual([]);
  expect(
    await phone.services.photoLoader.loadPhotoUri(photoKey, 'thumbnail'),
  ).toContain('/downloads/');
});

test('the photo of a rejected line stays in documents', async () => {
  const phone = await launchPhone(server);
  await phone.saveOperation(
    buildLineAddition(randomUUID(), 'Top hat', await phone.takePhoto()),
  );
  await phone.sendQueue();

  await restartAndCleanUp(phone);

  expect(await listFileNames(phone, 'documents')).toHaveLength(1);
});

test('a photo that nothing references is not counted as unsent', async () => {
  const phone = await launchOfflinePhone(server);

  await phone.takePhoto();

  expect(selectUnsentCounts(phone.getState()).photoCount).toBe(0);
});

test('a restart drops the upload of a photo that nothing references', async () => {
  const phone = await launchOfflinePhone(server);
  await phone.takePhoto();

  await restartAndCleanUp(phone);

  expect(phone.getWrites()).toEqual([]);
  expect(await listFileNames(phone, 'documents')).toEqual([]);
});

test('only the signed-in user’s orphaned files are deleted', async () => {
  const phone = await launchPhone(server, 'staff');
  const otherFile = getLocalFile(server.manager.id, randomUUID(), 'pdf');
  phone.device.fileStore.writeFile(otherFile, Buffer.from('a'));
  phone.device.fileStore.writeFile(
    getLocalFile(server.staff.id, randomUUID(), 'pdf'),
    Buffer.from('a'),
  );

  await phone.updateCache();

  expect(await listFileNames(phone, 'documents')).toEqual([otherFile.fileName]);
});

test('downloads above 300 MB lose their oldest files, except those of drafts and active sales', async () => {
  const photoKey = await uploadTestPhoto(server);
  await createTestSale(server, {
    lines: [{ itemName: 'Top hat', quantity: 1, unitPrice: '10.00', photoKey }],
  });
  const phone = await launchPhone(server);
  const content = Buffer.alloc(100_000_000);
  for (const key of ['draft', 'old', 'new']) {
    phone.device.fileStore.writeFile(
      getDownloadedPhotoFile(key, 'original'),
      content,
    );
  }
  await phone.services.draftStore.changeDrafts({
    form: { value: {}, mediaKeys: ['draft'] },
  });

  await phone.updateCache();

  expect(await listFileNames(phone, 'downloads')).toEqual([
    `${photoKey}.thumbnail.jpg`,
    'draft.original.jpg',
    'new.original.jpg',
  ]);
});

test('exports are deleted after a day', async () => {
  const phone = await launchPhone(server);
  const { fileStore } = phone.device;
  fileStore.writeFile(
    { directory: 'exports', fileName: 'old.pdf' },
    Buffer.from('a'),
  );
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 25 * 3_600_000);
  fileStore.writeFile(
    { directory: 'exports', fileName: 'new.pdf' },
    Buffer.from('a'),
  );

  await phone.updateCache();

  expect(await listFileNames(phone, 'exports')).toEqual(['new.pdf']);
});
