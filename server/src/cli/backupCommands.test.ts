import fs from 'node:fs/promises';
import path from 'node:path';

import {
  backUpServer,
  setUpBackupTestServer,
} from '@kulis/dev/testing/backups/backupFixtures';
import { uploadTestPdf } from '@kulis/dev/testing/media/mediaFactories';
import { runAdminCommand } from '@kulis/dev/testing/server/adminCommand';

import { getDumpPath } from '../features/backups/snapshots';

const server = setUpBackupTestServer();

function runCommand(commandName, environment = {}) {
  return runAdminCommand([commandName, server.backupDirectory], {
    ...server.storageConfig,
    ...environment,
  });
}

async function fetchBackupStatus() {
  return (await server.managerClient.get('/backup-status')).body;
}

test('create-backup updates the backup status', async () => {
  await runCommand('create-backup');

  expect((await fetchBackupStatus()).isOverdue).toBe(false);
});

test('a failed create-backup leaves only the earlier snapshot', async () => {
  const { snapshotName } = await backUpServer(server);

  await expect(
    runCommand('create-backup', { PATH: server.backupDirectory }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('PATH does not contain pg_dump'),
  });

  expect(
    await fs.readdir(path.join(server.backupDirectory, 'snapshots')),
  ).toEqual([snapshotName]);
});

test('create-backup fails on a lost file and does not count as a good backup', async () => {
  const filePath = server.context.mediaStore.getFilePath(
    await uploadTestPdf(server),
    'original',
  );
  await fs.rm(filePath);

  await expect(runCommand('create-backup')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(filePath),
  });

  expect((await fetchBackupStatus()).lastBackupAt).toBeNull();
});

test('verify-backup lists the snapshots without a database', async () => {
  await uploadTestPdf(server);
  const { snapshotName } = await backUpServer(server);

  expect(await runCommand('verify-backup', { DATABASE_URL: '' })).toEqual([
    snapshotName,
    'All 2 files of these snapshots are intact.',
  ]);
});

test('verify-backup fails and names a damaged file', async () => {
  const { snapshotName } = await backUpServer(server);
  const dumpPath = getDumpPath(server.backupDirectory, snapshotName);
  await fs.truncate(dumpPath);

  await expect(runCommand('verify-backup')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(dumpPath),
  });
});

test('verify-backup fails on a directory without a backup', async () => {
  await expect(runCommand('verify-backup')).rejects.toThrow('holds no backup');
});
