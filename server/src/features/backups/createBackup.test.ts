import fs from 'node:fs/promises';
import path from 'node:path';

import {
  backUpServer,
  setUpBackupTestServer,
} from '@kulis/dev/testing/backups/backupFixtures';
import {
  uploadTestPdf,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';

import { connectDatabase } from '../../db/pool';
import { createBackup } from './createBackup';
import { tryLockBackups } from './repository';
import { listSnapshotNames } from './snapshots';
import { verifyBackup } from './verifyBackup';

const server = setUpBackupTestServer();

function getBackupPath(relativePath) {
  return path.join(server.backupDirectory, relativePath);
}

function getCopyPath(key, size) {
  return getBackupPath(`media/${key.slice(0, 2)}/${key}.${size}`);
}

function getServerPath(key) {
  return server.context.mediaStore.getFilePath(key, 'original');
}

async function findDamagedPaths() {
  return (await verifyBackup(server.backupDirectory)).damagedPaths;
}

test('a second backup keeps the first snapshot', async () => {
  const firstBackup = await backUpServer(server);

  const secondBackup = await backUpServer(server);

  expect(await listSnapshotNames(server.backupDirectory)).toEqual([
    secondBackup.snapshotName,
    firstBackup.snapshotName,
  ]);
});

test('a second backup copies only the new files', async () => {
  await uploadTestPhoto(server);
  await backUpServer(server);
  await uploadTestPdf(server);

  const { copiedFileCount } = await backUpServer(server);

  expect(copiedFileCount).toBe(1);
});

test('a backup deletes the expired snapshots', async () => {
  for (let day = 10; day < 24; day++) {
    await fs.mkdir(getBackupPath(`snapshots/2020-01-${day}T00-00-00.000Z`), {
      recursive: true,
    });
  }

  await backUpServer(server);

  const snapshotNames = await listSnapshotNames(server.backupDirectory);
  expect(snapshotNames.at(-1)).toBe('2020-01-11T00-00-00.000Z');
});

test('a backup deletes what a killed one has left', async () => {
  await fs.mkdir(getBackupPath('snapshots/incomplete'), { recursive: true });
  await fs.writeFile(
    getBackupPath('snapshots/incomplete/database.dump'),
    'PGDMP',
  );

  const { snapshotName } = await backUpServer(server);

  expect(await fs.readdir(getBackupPath('snapshots'))).toEqual([snapshotName]);
});

test("a rejected backup keeps another database's incomplete snapshot", async () => {
  await fs.mkdir(getBackupPath('snapshots/incomplete'), { recursive: true });
  await fs.mkdir(getBackupPath('media'));
  await fs.writeFile(getBackupPath('media/installation-id'), 'other-id');

  await expect(backUpServer(server)).rejects.toThrow('another database');

  expect(await fs.readdir(getBackupPath('snapshots'))).toEqual(['incomplete']);
});

test.each(['snapshots', 'media'])(
  'only the owner can read %s',
  async directoryName => {
    await backUpServer(server);

    const { mode } = await fs.stat(getBackupPath(directoryName));

    expect(mode.toString(8)).toBe('40700');
  },
);

describe.each(['original', 'thumbnail'])(
  'a corrupted copy of a photo (%s)',
  size => {
    let copyPath;

    beforeEach(async () => {
      copyPath = getCopyPath(await uploadTestPhoto(server), size);
      await backUpServer(server);
      await fs.writeFile(copyPath, 'x', { flag: 'r+' });
    });

    test('fails verification', async () => {
      expect(await findDamagedPaths()).toEqual([copyPath]);
    });

    test('is replaced by the next backup', async () => {
      await backUpServer(server);

      expect(await findDamagedPaths()).toEqual([]);
    });
  },
);

test.each(['database.dump', 'manifest.json'])(
  'a truncated %s of an older snapshot fails verification',
  async fileName => {
    const { snapshotName } = await backUpServer(server);
    const filePath = getBackupPath(`snapshots/${snapshotName}/${fileName}`);
    await fs.truncate(filePath, 100);
    await backUpServer(server);

    expect(await findDamagedPaths()).toEqual([filePath]);
  },
);

describe('a file that is damaged on the server', () => {
  test('does not replace its intact copy', async () => {
    const key = await uploadTestPdf(server);
    await backUpServer(server);
    await fs.truncate(getServerPath(key), 10);

    await backUpServer(server);

    expect((await fs.stat(getCopyPath(key, 'original'))).size).toBe(64);
  });

  test('is reported by the first backup that lacks it only', async () => {
    const key = await uploadTestPdf(server);
    await fs.truncate(getServerPath(key), 10);

    const firstBackup = await backUpServer(server);
    const secondBackup = await backUpServer(server);

    expect(firstBackup.lostPaths).toEqual([getServerPath(key)]);
    expect(secondBackup.lostPaths).toEqual([]);
  });
});

describe('a backup is rejected', () => {
  test('while the media volume is unmounted', async () => {
    await fs.rm(server.storage.mediaDirectory, { recursive: true });

    await expect(backUpServer(server)).rejects.toThrow(
      'Mount the media volume',
    );
  });

  test('while the backup volume is unmounted', async () => {
    await backUpServer(server);
    await fs.rm(server.backupDirectory, { recursive: true });

    await expect(backUpServer(server)).rejects.toThrow(
      'held earlier backups and is missing',
    );
  });

  test('in the empty mount point of the backup volume', async () => {
    await backUpServer(server);
    await fs.rm(server.backupDirectory, { recursive: true });
    await fs.mkdir(server.backupDirectory);

    await expect(backUpServer(server)).rejects.toThrow(
      'held earlier backups and is missing',
    );
  });

  test("when its media directory is the server's", async () => {
    const config = {
      ...server.storageConfig,
      MEDIA_DIRECTORY: getBackupPath('media'),
    };
    await fs.cp(server.storage.mediaDirectory, config.MEDIA_DIRECTORY, {
      recursive: true,
    });

    await expect(createBackup(config, server.backupDirectory)).rejects.toThrow(
      'is the parent of MEDIA_DIRECTORY',
    );
  });

  test("in another database's backup directory", async () => {
    await backUpServer(server);
    await fs.writeFile(getBackupPath('media/installation-id'), 'other-id');

    await expect(backUpServer(server)).rejects.toThrow(
      'holds the backups of another database',
    );
  });

  test('while another one is running', async () => {
    const client = await connectDatabase(server.storage.databaseUrl);
    await tryLockBackups(client);

    await expect(
      backUpServer(server).finally(() => client.end()),
    ).rejects.toThrow('Another backup of this database is running');
  });

  test('before the database is migrated', async () => {
    await server.context.pool.query(
      'DELETE FROM migrations WHERE id = (SELECT max(id) FROM migrations)',
    );

    await expect(backUpServer(server)).rejects.toThrow(
      'has pending migrations',
    );
  });
});
