import fs from 'node:fs/promises';
import path from 'node:path';

import {
  backUpServer,
  eraseAndRestoreServer,
  eraseServer,
  restartServer,
  setUpBackupTestServer,
} from '@kulis/dev/testing/backups/backupFixtures';
import { uploadTestPdf } from '@kulis/dev/testing/media/mediaFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { runAdminCommand } from '@kulis/dev/testing/server/adminCommand';

import { connectDatabase } from '../../db/pool';
import { restoreBackup } from './restoreBackup';
import { getDumpPath, getManifestPath, readManifest } from './snapshots';

const server = setUpBackupTestServer();

function restoreNewestSnapshot() {
  return restoreBackup(server.storageConfig, server.backupDirectory);
}

/** Every account command migrates first. */
function migrateDatabase() {
  return runAdminCommand(['list-users'], server.storageConfig);
}

async function editManifest(snapshotName, changes) {
  const manifest = await readManifest(server.backupDirectory, snapshotName);
  await fs.writeFile(
    getManifestPath(server.backupDirectory, snapshotName),
    JSON.stringify({ ...manifest, ...changes }),
  );
}

async function fetchProjectNames() {
  const response = await server.staffClient.get('/sales').expect(200);
  return response.body.items.map(sale => sale.projectName);
}

test('an older snapshot can be selected', async () => {
  await createTestSale(server, { projectName: 'First' });
  const { snapshotName } = await backUpServer(server);
  await createTestSale(server, { projectName: 'Second' });
  await backUpServer(server);

  await eraseAndRestoreServer(server, snapshotName);

  expect(await fetchProjectNames()).toEqual(['First']);
});

test('a new database on which a server has only started is accepted', async () => {
  await createTestSale(server, { projectName: 'First' });
  await backUpServer(server);
  await eraseServer(server);
  await migrateDatabase();
  await restartServer(server);
  await server.close();

  await restoreNewestSnapshot();

  await restartServer(server);
  expect(await fetchProjectNames()).toEqual(['First']);
});

test('a damaged media file is reported and the others are restored', async () => {
  const [damagedKey, intactKey] = [
    await uploadTestPdf(server),
    await uploadTestPdf(server),
  ];
  const copyPath = path.join(
    server.backupDirectory,
    `media/${damagedKey.slice(0, 2)}/${damagedKey}.original`,
  );
  await backUpServer(server);
  await fs.truncate(copyPath, 10);

  const { damagedPaths } = await eraseAndRestoreServer(server);

  expect(damagedPaths).toEqual([copyPath]);
  await server.staffClient.get(`/media/${intactKey}`).expect(200);
});

test('the server does not start after a failed restore', async () => {
  await backUpServer(server);
  await eraseServer(server);
  const client = await connectDatabase(server.storage.databaseUrl);
  await client.query('CREATE TABLE sales ()');
  await expect(restoreNewestSnapshot()).rejects.toThrow('pg_restore failed');
  await client.query('DROP TABLE sales').finally(() => client.end());
  await migrateDatabase();

  await expect(restartServer(server)).rejects.toThrow(
    'restore-backup has not finished',
  );
});

describe('the Kulis-Restore header', () => {
  test('is absent before a restore', async () => {
    const response = await server.staffClient.get('/sales');

    expect(response.headers['kulis-restore']).toBeUndefined();
  });

  test("starts with the backup's time after a restore", async () => {
    const { snapshotName } = await backUpServer(server);
    await editManifest(snapshotName, { createdAt: '2026-12-01T00:00:00.000Z' });
    await eraseAndRestoreServer(server);

    const response = await server.staffClient.get('/sales');

    expect(response.headers['kulis-restore']).toMatch(
      /^2026-12-01T00:00:00\.000Z\/\d{4}-.+Z$/,
    );
  });
});

describe('sale numbers', () => {
  test('skip those of the lost sales', async () => {
    await createTestSale(server);
    await backUpServer(server);
    await createTestSale(server);

    await eraseAndRestoreServer(server);

    expect((await createTestSale(server)).saleNumber).toBe(1001);
  });

  test('skip again when the same snapshot is restored twice', async () => {
    await createTestSale(server);
    await backUpServer(server);
    await eraseAndRestoreServer(server);

    await eraseAndRestoreServer(server);

    expect((await createTestSale(server)).saleNumber).toBe(2001);
  });

  test('skip further after an older backup', async () => {
    await createTestSale(server);
    const { snapshotName } = await backUpServer(server);
    const twentyDaysAgo = new Date(Date.now() - 20 * 24 * 60 * 60 * 1000);
    await editManifest(snapshotName, { createdAt: twentyDaysAgo });

    await eraseAndRestoreServer(server);

    expect((await createTestSale(server)).saleNumber).toBe(3001);
  });
});

describe('a restore is rejected', () => {
  test('when the database has data, which stays', async () => {
    await backUpServer(server);
    await createTestSale(server, { projectName: 'After the backup' });

    await expect(restoreNewestSnapshot()).rejects.toThrow(
      'The database at DATABASE_URL has data',
    );

    expect(await fetchProjectNames()).toEqual(['After the backup']);
  });

  test("when the media directory has another database's files", async () => {
    const { mediaDirectory } = server.storage;
    await backUpServer(server);
    await eraseServer(server);
    await fs.mkdir(path.join(mediaDirectory, 'ab'), { recursive: true });
    await fs.writeFile(
      path.join(mediaDirectory, 'installation-id'),
      'other-id',
    );

    await expect(restoreNewestSnapshot()).rejects.toThrow(
      'holds the files of another database',
    );
  });

  test('when the dump is damaged', async () => {
    const { snapshotName } = await backUpServer(server);
    await fs.truncate(getDumpPath(server.backupDirectory, snapshotName), 100);

    await expect(eraseAndRestoreServer(server)).rejects.toThrow(
      `Snapshot ${snapshotName} is missing or damaged`,
    );
  });

  test('when a newer version made the backup', async () => {
    const { snapshotName } = await backUpServer(server);
    await editManifest(snapshotName, { migrations: ['999_future'] });

    await expect(eraseAndRestoreServer(server)).rejects.toThrow(
      'lacks the migrations 999_future',
    );
  });
});
