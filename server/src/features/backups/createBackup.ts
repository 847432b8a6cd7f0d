import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';

import type { Client } from 'pg';

import type { StorageConfig } from '../../config';
import { connectDatabase } from '../../db/pool';
import {
  assertKnownMigrations,
  listKnownMigrations,
  selectAppliedMigrations,
} from '../../db/schemaVersion';
import { openMediaStore } from '../media/mediaDirectory';
import type { MediaStore } from '../media/mediaStore';
import {
  backUpMedia,
  createBackupStore,
  type MediaBackup,
} from './mediaCopies';
import { dumpDatabase } from './postgresTools';
import {
  exportSnapshot,
  hasBackupIn,
  insertBackup,
  selectAllMedia,
  tryLockBackups,
} from './repository';
import { listExpiredSnapshots } from './retention';
import {
  completeSnapshot,
  createIncompleteSnapshot,
  deleteIncompleteSnapshot,
  deleteSnapshot,
  getDumpPath,
  hashFile,
  INCOMPLETE_SNAPSHOT_NAME,
  listSnapshotNames,
  type ManifestFile,
  readManifest,
} from './snapshots';

export interface BackupResult extends MediaBackup {
  snapshotName: string;
}

/** Can run beside the server. A lost media file does not keep the rest from being backed up. */
export async function createBackup(
  config: StorageConfig,
  backupDirectory: string,
): Promise<BackupResult> {
  const client = await connectDatabase(config.DATABASE_URL);
  try {
    if (!(await tryLockBackups(client))) {
      throw new Error('Another backup of this database is running');
    }
    const result = await writeSnapshot(client, config, backupDirectory).finally(
      () => deleteIncompleteSnapshot(backupDirectory),
    );
    for (const snapshotName of listExpiredSnapshots(
      await listSnapshotNames(backupDirectory),
    )) {
      await deleteSnapshot(backupDirectory, snapshotName);
    }
    return result;
  } finally {
    await client.end();
  }
}

async function writeSnapshot(
  client: Client,
  config: StorageConfig,
  backupDirectory: string,
): Promise<BackupResult> {
  const migrations = await selectAppliedMigrations(client);
  await assertCurrentSchema(migrations);
  const serverStore = await openMediaStore(client, config.MEDIA_DIRECTORY);
  const { installationId } = serverStore;
  const backupStore = await openBackupStore(
    client,
    backupDirectory,
    installationId,
  );

  await createIncompleteSnapshot(backupDirectory);
  const dumpPath = getDumpPath(backupDirectory, INCOMPLETE_SNAPSHOT_NAME);
  await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
  const { snapshotId, createdAt } = await exportSnapshot(client);
  const mediaRecords = await selectAllMedia(client);
  await dumpDatabase(config.DATABASE_URL, snapshotId, dumpPath);
  await client.query('COMMIT');

  // A file never changes and is written before its row, so it can be copied after the dump.
  const mediaBackup = await backUpMedia(
    { serverStore, backupStore },
    mediaRecords,
    await readPreviousFiles(backupDirectory),
  );
  const snapshotName = await completeSnapshot(backupDirectory, {
    installationId,
    createdAt,
    migrations,
    dumpHash: await hashFile(dumpPath),
    files: mediaBackup.files,
  });
  if (mediaBackup.lostPaths.length === 0) {
    await insertBackup(client, createdAt, backupDirectory);
  }
  return { ...mediaBackup, snapshotName };
}

/** A backup never migrates: the one before an upgrade must fit the version that is being replaced. */
async function assertCurrentSchema(migrations: string[]): Promise<void> {
  await assertKnownMigrations(migrations);
  if (migrations.length < (await listKnownMigrations()).length) {
    throw new Error(
      'The database at DATABASE_URL has pending migrations. Back it up with the version of Kulis that last ran on it.',
    );
  }
}

async function openBackupStore(
  client: Client,
  backupDirectory: string,
  installationId: string,
): Promise<MediaStore> {
  if (
    !existsSync(backupDirectory) &&
    (await hasBackupIn(client, backupDirectory))
  ) {
    throw new Error(
      `backupDirectory ${backupDirectory} held earlier backups and is missing. Mount its volume, or create it to start again.`,
    );
  }
  const backupStore = createBackupStore(backupDirectory, installationId);
  const markedId = await backupStore.readMarker();
  // The snapshots of a new, empty database would otherwise expire those of the lost one.
  if (markedId !== undefined && markedId !== installationId) {
    throw new Error(
      `backupDirectory ${backupDirectory} holds the backups of another database. Restore them, or choose another directory.`,
    );
  }
  await fs.mkdir(backupStore.directory, { recursive: true, mode: 0o700 });
  await backupStore.initializeDirectory();
  return backupStore;
}

async function readPreviousFiles(
  backupDirectory: string,
): Promise<ManifestFile[]> {
  const [snapshotName] = await listSnapshotNames(backupDirectory);
  const manifest = snapshotName
    ? await readManifest(backupDirectory, snapshotName)
    : undefined;
  return manifest?.files ?? [];
}
