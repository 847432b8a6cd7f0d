import {
  findLineDrafts,
  findUnlinkedPhotos,
} from '@kulis/app/src/features/returns/returnDrafts';
import {
  findPhotoDrafts,
  getPhotoFormDraftKey,
} from '@kulis/app/src/features/sales/photoDrafts';
import { readUserQueueSummaries } from '@kulis/app/src/features/session/userQueueSummaries';
import { createTestUser } from '@kulis/dev/testing/accounts/testUsers';
import {
  createPdfBytes,
  createPhotoBytes,
} from '@kulis/dev/testing/media/mediaFactories';
import { readReleasedEntries } from '@kulis/dev/testing/releases/releasedData';
import {
  createTestWarehouse,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { TestPhone } from './support/TestPhone';

// Installed apps hold data in these formats. When a test here fails, add a migration; do not edit the fixture.

const server = setUpTestServer();

const USER_ID = '00000000-0000-4000-8000-000000000001';
const PHOTO_KEY = '00000000-0000-4000-8000-000000000002';
const RAW_PHOTO_KEY = '00000000-0000-4000-8000-000000000003';
const PDF_KEY = '00000000-0000-4000-8000-000000000004';
const SALE_ID = '00000000-0000-4000-8000-000000000005';
const SESSION = `{"accessToken":"access","refreshToken":"refresh","user":{"id":"${USER_ID}","username":"author","displayName":"Test Manager","isManager":true,"active":true,"mustChangePassword":false}}`;

async function createVersion1Phone() {
  const phone = new TestPhone(server);
  const { keyValueStorage, fileStore } = phone.device;
  // The writes include every operation type, and the last has failed.
  for (const [key, value] of readReleasedEntries('operations.tsv')) {
    keyValueStorage.entries.set(key, value);
  }
  const files = {
    [`${USER_ID}.${PHOTO_KEY}.jpg`]: await createPhotoBytes(),
    [`${USER_ID}.${RAW_PHOTO_KEY}.raw`]: await createPhotoBytes(),
    [`${USER_ID}.${PDF_KEY}.pdf`]: createPdfBytes(),
  };
  for (const [fileName, content] of Object.entries(files)) {
    fileStore.writeFile({ directory: 'documents', fileName }, content);
  }
  return phone;
}

async function launchWithStoredSession() {
  const phone = await createVersion1Phone();
  phone.device.secureStorage.entries.set('session.v1', SESSION);
  phone.setOnline(false);
  await phone.restartApp();
  return phone;
}

async function sendStoredQueue() {
  await createTestWarehouse(server);
  await createTestUser(server, { username: 'author', isManager: true });
  await server.context.pool.query(
    "UPDATE users SET id = $1 WHERE username = 'author'",
    [USER_ID],
  );
  const phone = await createVersion1Phone();
  await phone.restartApp();
  await phone.app.signIn('author');
  await phone.sendQueue();
  return phone;
}

test('a stored session authorizes its user’s requests', async () => {
  const phone = await launchWithStoredSession();

  const accessToken = await phone.app.appServices.sessionManager.runAuthorized(
    USER_ID,
    async token => token,
  );

  expect(accessToken).toBe('access');
});

test('stored writes are counted under their author’s name', async () => {
  const phone = await createVersion1Phone();

  await phone.restartApp();

  expect(await readUserQueueSummaries(phone.app.appServices)).toMatchObject([
    {
      displayName: 'Test Manager',
      photoCount: 2,
      changeCount: 32,
      failedCount: 1,
    },
  ]);
});

test('the server accepts every stored write that has not failed', async () => {
  const phone = await sendStoredQueue();

  expect(phone.getWrites()).toMatchObject([{ sequenceNumber: 35 }]);
});

test('stored photos and PDFs reach their records', async () => {
  await sendStoredQueue();

  expect(await fetchSale(server, SALE_ID)).toMatchObject({
    lines: [{ itemName: 'Top hat', photoKey: PHOTO_KEY }],
    returnCheck: { lines: [{ note: 'Torn', photoKey: RAW_PHOTO_KEY }] },
    invoice: { invoiceNo: '16', pdfKey: PDF_KEY },
  });
});

test('a stored unnamed photo keeps its sale and its typed name', async () => {
  const { drafts } = (await launchWithStoredSession()).getState();

  expect(findPhotoDrafts(drafts, SALE_ID)).toMatchObject([
    { photoKey: PHOTO_KEY },
  ]);
  expect(drafts[getPhotoFormDraftKey(PHOTO_KEY)].value).toEqual({
    itemName: 'Top h',
  });
});

test('a stored return check keeps its lines and photos', async () => {
  const { drafts } = (await launchWithStoredSession()).getState();

  expect(findLineDrafts(drafts, SALE_ID)).toMatchObject([
    { line: { returnedQty: 0, missingQty: 2 } },
  ]);
  expect(findUnlinkedPhotos(drafts, SALE_ID)).toMatchObject([
    { photoKey: RAW_PHOTO_KEY },
  ]);
});
