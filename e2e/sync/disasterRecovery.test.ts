import { getAllCachedSales } from '@kulis/app/src/features/sales/saleListItems';
import {
  eraseServer,
  restartServer,
  setUpBackupTestServer,
} from '@kulis/dev/testing/backups/backupFixtures';
import {
  createPhotoBytes,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';
import {
  advanceSale,
  createTestSale,
  createTestWarehouse,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { runAdminCommand } from '@kulis/dev/testing/server/adminCommand';
import {
  buildLineAddition,
  buildSaleCreation,
} from '@kulis/dev/testing/sync/writeFactories';

import { launchPhone } from './support/TestPhone';

const WRITER_COUNT = 4;
const LOAD_PROJECT_NAME = 'Load';

const server = setUpBackupTestServer();

function runBackupCommand(commandName) {
  return runAdminCommand(
    [commandName, server.backupDirectory],
    server.storageConfig,
  );
}

/** Resolves to the sales that concurrent writers took to Invoiced, each with its own photo, until the backup ended. */
async function backUpUnderLoad() {
  const records = [];
  let isBackupRunning = true;

  async function writeSale() {
    const photoContent = await createPhotoBytes({
      width: 100 + records.length,
    });
    const photoKey = await uploadTestPhoto(server, photoContent);
    const sale = await createTestSale(server, {
      projectName: LOAD_PROJECT_NAME,
      status: 'Invoiced',
      lines: [
        { itemName: 'Oil lamp', quantity: 1, unitPrice: '99.99', photoKey },
      ],
    });
    records.push({
      sale,
      photoKey,
      photoContent,
      acknowledgedAt: new Date().toISOString(),
    });
  }

  async function runWriter() {
    while (isBackupRunning) {
      await writeSale();
    }
  }

  await writeSale();
  await Promise.all([
    ...Array.from({ length: WRITER_COUNT }, runWriter),
    runBackupCommand('create-backup').finally(() => {
      isBackupRunning = false;
    }),
  ]);
  return records;
}

async function eraseAndRestore() {
  await eraseServer(server);
  await runBackupCommand('restore-backup');
  await restartServer(server);
}

test('a backup under write load restores every earlier record and every file', async () => {
  const records = await backUpUnderLoad();

  await eraseAndRestore();

  const { backupCreatedAt } = server.context.lastRestore;
  const earlierRecords = records.filter(
    record => record.acknowledgedAt < backupCreatedAt,
  );
  expect(earlierRecords).not.toHaveLength(0);
  for (const { sale, photoKey, photoContent } of earlierRecords) {
    expect(await fetchSale(server, sale.id)).toEqual(sale);
    await server.staffClient
      .get(`/media/${photoKey}`)
      .expect(200, photoContent);
  }
  // These include the uploads of the sales that were in progress at the time of the backup.
  const { rows } = await server.context.pool.query('SELECT key FROM media');
  for (const { key } of rows) {
    await server.managerClient.get(`/media/${key}`).expect(200);
  }
});

test('two phones with newer caches and queued work converge on the restored server', async () => {
  const warehouse = await createTestWarehouse(server);
  const draft = await createTestSale(server, { lines: [] });
  const rental = await createTestSale(server, { status: 'OnRent' });
  const phones = [
    await launchPhone(server, 'staff'),
    await launchPhone(server, 'manager'),
  ];
  await backUpUnderLoad();
  await advanceSale(server, rental, 'Returned');
  await createTestSale(server, { projectName: 'Lost sale' });
  for (const phone of phones) {
    await phone.saveOperation(buildLineAddition(draft.id, 'Lost line'));
    const photoKey = await phone.takePhoto();
    await phone.sendQueue();
    await phone.updateCache();
    phone.setOnline(false);
    await phone.saveOperation(
      buildLineAddition(draft.id, 'Queued line', photoKey),
    );
    await phone.saveOperation(buildSaleCreation(warehouse.id, 'Queued sale'));
  }

  await eraseAndRestore();
  await Promise.all(phones.map(phone => phone.sendQueue()));
  await Promise.all(phones.map(phone => phone.updateCache()));

  const { rows } = await server.context.pool.query(
    'SELECT id FROM sales WHERE project_name <> $1 ORDER BY sale_number',
    [LOAD_PROJECT_NAME],
  );
  const serverSales = await Promise.all(
    rows.map(({ id }) => fetchSale(server, id)),
  );
  expect(serverSales).toMatchObject([
    { lines: [{ itemName: 'Queued line' }, { itemName: 'Queued line' }] },
    { status: 'OnRent' },
    { projectName: 'Queued sale' },
    { projectName: 'Queued sale' },
  ]);
  for (const phone of phones) {
    const cachedSales = [
      ...getAllCachedSales(phone.services.queryClient).values(),
    ]
      .filter(sale => sale.projectName !== LOAD_PROJECT_NAME)
      .sort((left, right) => left.saleNumber - right.saleNumber);
    expect(cachedSales).toEqual(serverSales);
    expect(phone.getWrites()).toEqual([]);
  }
});
