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
  type MediaStores,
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
    await assertCurrentSchema(client);
    const serverStore = await openMediaStore(client, config.MEDIA_DIRECTORY);
    const backupStore = await openBackupStore(
      client,
      backupDirectory,
      serverStore,
    );
    const result = await writeSnapshot(
      client,
      config.DATABASE_URL,
      backupDirectory,
      { serverStore, backupStore },
    ).finally(() => deleteIncompleteSnapshot(backupDirectory));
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
  databaseUrl: string,
  backupDirectory: string,
  stores: MediaStores,
): Promise<BackupResult> {
  await createIncompleteSnapshot(backupDirectory);
  const dumpPath = getDumpPath(backupDirectory, INCOMPLETE_SNAPSHOT_NAME);
  await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
  const { snapshotId, createdAt } = await exportSnapshot(client);
  const migrations = await selectAppliedMigrations(client);
  const mediaRecords = await selectAllMedia(client);
  await dumpDatabase(databaseUrl, snapshotId, dumpPath);
  await client.query('COMMIT');

  // A file never changes and is written before its row, so it can be copied after the dump.
  const mediaBackup = await backUpMedia(
    stores,
    mediaRecords,
    await readPreviousFiles(backupDirectory),
  );
  const snapshotName = await completeSnapshot(backupDirectory, {
    installationId: stores.serverStore.installationId,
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
async function assertCurrentSchema(client: Client): Promise<void> {
  const migrations = await selectAppliedMigrations(client);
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
  { installationId, directory: mediaDirectory }: MediaStore,
): Promise<MediaStore> {
  const backupStore = createBackupStore(backupDirectory, installationId);
  if (backupStore.directory === mediaDirectory) {
    throw new Error(
      `backupDirectory ${backupDirectory} is the parent of MEDIA_DIRECTORY, so no media file would be copied. Choose another directory.`,
    );
  }
  // backupDirectory itself can be the mount point, which always exists.
  if (
    !existsSync(backupStore.directory) &&
    (await hasBackupIn(client, backupDirectory))
  ) {
    throw new Error(
      `${backupStore.directory} held earlier backups and is missing. Mount its volume, or create it to start again.`,
    );
  }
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
