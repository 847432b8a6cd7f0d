import { randomUUID } from 'node:crypto';

import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import { getAllCachedSales } from '@kulis/app/src/features/sales/saleListItems';
import { createTestUser } from '@kulis/dev/testing/accounts/testUsers';
import {
  backUpServer,
  eraseAndRestoreServer,
  setUpBackupTestServer,
} from '@kulis/dev/testing/backups/backupFixtures';
import {
  createPdfBytes,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';
import {
  advanceSale,
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { buildLineAddition } from '@kulis/dev/testing/sync/writeFactories';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { launchOfflinePhone, launchPhone } from './support/TestPhone';

const server = setUpBackupTestServer();

async function reconnectPhone(phone) {
  await phone.sendQueue();
  await phone.updateCache();
}

function getCachedStatuses(phone) {
  return [...getAllCachedSales(phone.services.queryClient).values()].map(
    sale => sale.status,
  );
}

describe('a phone that has cached a return which the restore loses', () => {
  let sale;
  let phone;

  beforeEach(async () => {
    sale = await createTestSale(server, { status: 'OnRent' });
    phone = await launchPhone(server);
    await backUpServer(server);
    await advanceSale(server, sale, 'Returned');
    await phone.updateCache();
    phone.setOnline(false);
    await eraseAndRestoreServer(server);
  });

  test('has the sale on rent again, also offline after a restart', async () => {
    await reconnectPhone(phone);
    phone.setOnline(false);
    await phone.restartApp();

    expect(getCachedStatuses(phone)).toEqual(['OnRent']);
  });

  test("takes the server's copy of a sale that a failed write still uses", async () => {
    await phone.saveOperation(buildLineAddition(sale.id));

    await reconnectPhone(phone);

    expect(getCachedSale(phone.services.queryClient, sale.id)).toEqual(sale);
  });

  test('replaces its cache only once', async () => {
    await reconnectPhone(phone);
    await phone.updateCache();
    const requestCount = phone.countRequests('GET', `/sales/${sale.id}`);

    await phone.restartApp();
    await phone.updateCache();

    expect(phone.countRequests('GET', `/sales/${sale.id}`)).toBe(requestCount);
  });

  test('converges again after a second restore of the same backup', async () => {
    await reconnectPhone(phone);
    await advanceSale(server, sale, 'Returned');
    await phone.updateCache();
    await eraseAndRestoreServer(server);

    await reconnectPhone(phone);

    expect(getCachedStatuses(phone)).toEqual(['OnRent']);
  });
});

test('a phone whose session is newer than the backup sends its queue after the next sign-in', async () => {
  const sale = await createTestSale(server, { lines: [] });
  await backUpServer(server);
  const phone = await launchPhone(server);
  phone.setOnline(false);
  await phone.saveOperation(buildLineAddition(sale.id));
  await eraseAndRestoreServer(server);
  phone.setOnline(true);
  await waitUntil(() => !phone.app.isSignedIn());

  await phone.app.signIn('staff');
  await phone.sendQueue();

  expect((await fetchSale(server, sale.id)).lineCount).toBe(1);
});

test('an account that is created again after the restore sends its queue', async () => {
  const sale = await createTestSale(server, { lines: [] });
  await backUpServer(server);
  await createTestUser(server, { username: 'driver' });
  const phone = await launchOfflinePhone(server, 'driver');
  await phone.saveOperation(buildLineAddition(sale.id));
  await phone.app.signOut();
  await eraseAndRestoreServer(server);
  await createTestUser(server, { username: 'driver' });
  phone.setOnline(true);

  await phone.app.signIn('driver');
  await phone.sendQueue();

  expect((await fetchSale(server, sale.id)).lineCount).toBe(1);
});

describe('a file that was uploaded after the backup', () => {
  let draft;
  let rental;
  let phone;

  beforeEach(async () => {
    draft = await createTestSale(server, { lines: [] });
    rental = await createTestSale(server, { status: 'Returned' });
    phone = await launchPhone(server, 'manager');
    await backUpServer(server);
  });

  async function uploadPhoto() {
    const photoKey = await phone.takePhoto();
    await phone.sendQueue();
    return photoKey;
  }

  async function sendAfterRestore(operation) {
    phone.setOnline(false);
    await phone.saveOperation(operation);
    await eraseAndRestoreServer(server);
    await phone.sendQueue();
  }

  test('is uploaded again for a queued line', async () => {
    const photoKey = await uploadPhoto();

    await sendAfterRestore(buildLineAddition(draft.id, 'Top hat', photoKey));

    expect((await fetchSale(server, draft.id)).lines).toMatchObject([
      { photoKey },
    ]);
  });

  test('is uploaded again for a queued return check', async () => {
    const photoKey = await uploadPhoto();
    const line = {
      saleLineId: rental.lines[0].id,
      returnedQty: 2,
      condition: 'ok',
      expectedVersion: 1,
      photoKey,
    };

    await sendAfterRestore({
      type: 'saveReturnCheck',
      saleId: rental.id,
      body: { lines: [line] },
    });

    const { returnCheck } = await fetchSale(server, rental.id);
    expect(returnCheck.lines[0].photoKey).toBe(photoKey);
  });

  test('is uploaded again for a queued invoice', async () => {
    const uri = phone.device.fileStore.createTemporaryFile(createPdfBytes());
    const pdfKey = await phone.services.localMedia.importPdf({
      uri,
      name: 'invoice.pdf',
    });
    await phone.sendQueue();

    await sendAfterRestore({
      type: 'createInvoice',
      saleId: rental.id,
      invoiceId: randomUUID(),
      body: {
        invoiceNo: 'INV-7',
        invoiceDate: '2027-02-01',
        amount: '350.00',
        pdfKey,
      },
    });

    expect((await fetchSale(server, rental.id)).invoice.pdfKey).toBe(pdfKey);
  });

  test('is uploaded again after the phone has moved it to its downloads', async () => {
    const photoKey = await uploadPhoto();
    await phone.updateCache();
    await phone.restartApp();
    await phone.updateCache();

    await sendAfterRestore(buildLineAddition(draft.id, 'Top hat', photoKey));

    await server.staffClient.get(`/media/${photoKey}`).expect(200);
  });

  test('fails its line when another phone took it', async () => {
    const photoKey = await uploadTestPhoto(server);

    await sendAfterRestore(buildLineAddition(draft.id, 'Top hat', photoKey));

    expect(phone.getWrites()).toMatchObject([
      { failure: { fieldErrors: { photoKey: 'unknown_reference' } } },
    ]);
  });
});
