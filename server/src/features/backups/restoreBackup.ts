import fs from 'node:fs/promises';

import type { Client } from 'pg';

import type { IsoTimestamp } from '@kulis/domain';

import type { StorageConfig } from '../../config';
import { findTableWithData } from '../../db/dataTables';
import { connectDatabase } from '../../db/pool';
import {
  assertKnownMigrations,
  selectAppliedMigrations,
} from '../../db/schemaVersion';
import { getRestoreFlagPath } from '../media/mediaDirectory';
import { MediaStore } from '../media/mediaStore';
import { createBackupStore, restoreMedia } from './mediaCopies';
import { restoreDatabase } from './postgresTools';
import { insertBackup, insertRestore } from './repository';
import { skipLostSaleNumbers } from './saleNumbers';
import {
  getDumpPath,
  type Manifest,
  matchesHash,
  readManifest,
  requireSnapshotNames,
} from './snapshots';

export interface RestoreResult {
  backupCreatedAt: IsoTimestamp;
  nextSaleNumber: number;
  /** The media files that could not be restored. */
  damagedPaths: string[];
}

/** Restores snapshotName, by default the newest. A damaged media file does not keep the rest from being restored. */
export async function restoreBackup(
  config: StorageConfig,
  backupDirectory: string,
  snapshotName?: string,
): Promise<RestoreResult> {
  const { manifest, dumpPath } = await openSnapshot(
    backupDirectory,
    snapshotName,
  );
  const { installationId, createdAt, files } = manifest;
  const serverStore = new MediaStore(config.MEDIA_DIRECTORY, installationId);
  const backupStore = createBackupStore(backupDirectory, installationId);
  const client = await connectDatabase(config.DATABASE_URL);
  try {
    await assertNoData(client);
    await assertNoForeignMedia(serverStore);

    await serverStore.initializeDirectory();
    await fs.writeFile(getRestoreFlagPath(serverStore), '', { flush: true });
    const damagedPaths = await restoreMedia(
      { serverStore, backupStore },
      files,
    );

    await dropEmptySchema(client);
    await restoreDatabase(config.DATABASE_URL, dumpPath);
    const nextSaleNumber = await skipLostSaleNumbers(
      client,
      backupDirectory,
      createdAt,
    );
    // A dump is older than its own row in backups.
    await insertBackup(client, createdAt, backupDirectory);
    await insertRestore(client, createdAt);
    await fs.rm(getRestoreFlagPath(serverStore));
    return { backupCreatedAt: createdAt, nextSaleNumber, damagedPaths };
  } finally {
    await client.end();
  }
}

async function openSnapshot(
  backupDirectory: string,
  requestedName: string | undefined,
): Promise<{ manifest: Manifest; dumpPath: string }> {
  const snapshotNames = await requireSnapshotNames(backupDirectory);
  const snapshotName = requestedName ?? snapshotNames[0];
  const manifest = await readManifest(backupDirectory, snapshotName);
  const dumpPath = getDumpPath(backupDirectory, snapshotName);
  if (!manifest || !(await matchesHash(dumpPath, manifest.dumpHash))) {
    throw new Error(
      `Snapshot ${snapshotName} is missing or damaged. --snapshot selects one of ${snapshotNames.join(', ')}`,
    );
  }
  await assertKnownMigrations(manifest.migrations);
  return { manifest, dumpPath };
}

async function assertNoData(client: Client): Promise<void> {
  const tableName = await findTableWithData(client);
  if (tableName) {
    throw new Error(
      `The database at DATABASE_URL has data in ${tableName}. Restore into a new, empty database.`,
    );
  }
}

async function assertNoForeignMedia(serverStore: MediaStore): Promise<void> {
  const markedId = await serverStore.readMarker();
  if (
    markedId !== undefined &&
    markedId !== serverStore.installationId &&
    (await serverStore.hasMediaFiles())
  ) {
    throw new Error(
      `MEDIA_DIRECTORY ${serverStore.directory} holds the files of another database. Restore into an empty directory.`,
    );
  }
}

/** A server or an account command that ran on the new database has created its tables. */
async function dropEmptySchema(client: Client): Promise<void> {
  if ((await selectAppliedMigrations(client)).length > 0) {
    // Copying the media can take hours, during which the database may have got data.
    await assertNoData(client);
    await client.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  }
}
