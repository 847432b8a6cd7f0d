import type { Client } from 'pg';

import type { BackupStatus, IsoTimestamp, Restore } from '@kulis/domain';

import type { Database } from '../../db/pool';
import type { MediaRecord } from '../media/repository';

const MAX_BACKUP_AGE = '48 hours';

export type StoredMedia = Pick<MediaRecord, 'key' | 'kind' | 'contentHash'>;

/** Returns false while another connection holds the lock. It is released when client disconnects. */
export async function tryLockBackups(client: Client): Promise<boolean> {
  const { rows } = await client.query<{ isLocked: boolean }>(
    `SELECT pg_try_advisory_lock(hashtext('create-backup')) AS "isLocked"`,
  );
  return rows[0].isLocked;
}

/** Lets pg_dump read the same state as the transaction that client is in. */
export async function exportSnapshot(
  client: Client,
): Promise<{ snapshotId: string; createdAt: IsoTimestamp }> {
  const { rows } = await client.query<{ id: string; now: Date }>(
    'SELECT pg_export_snapshot() AS id, now()',
  );
  return { snapshotId: rows[0].id, createdAt: rows[0].now.toISOString() };
}

export async function selectAllMedia(client: Client): Promise<StoredMedia[]> {
  const { rows } = await client.query<StoredMedia>(
    'SELECT key, kind, content_hash AS "contentHash" FROM media ORDER BY key',
  );
  return rows;
}

export async function insertBackup(
  client: Client,
  createdAt: IsoTimestamp,
  backupDirectory: string,
): Promise<void> {
  await client.query(
    'INSERT INTO backups (created_at, directory) VALUES ($1, $2)',
    [createdAt, backupDirectory],
  );
}

export async function hasBackupIn(
  client: Client,
  backupDirectory: string,
): Promise<boolean> {
  const { rowCount } = await client.query(
    'SELECT FROM backups WHERE directory = $1 LIMIT 1',
    [backupDirectory],
  );
  return rowCount === 1;
}

export async function selectBackupStatus(
  database: Database,
  now: Date,
): Promise<BackupStatus> {
  const { rows } = await database.query<BackupStatus>(
    `SELECT max(created_at) AS "lastBackupAt",
       coalesce(max(created_at) < $1::timestamptz - $2::interval, true) AS "isOverdue"
     FROM backups`,
    [now, MAX_BACKUP_AGE],
  );
  return rows[0];
}

export async function insertRestore(
  client: Client,
  backupCreatedAt: IsoTimestamp,
): Promise<void> {
  await client.query(
    'INSERT INTO restores (restored_at, backup_created_at) VALUES (now(), $1)',
    [backupCreatedAt],
  );
}

export async function findLastRestore(
  database: Database,
): Promise<Restore | undefined> {
  const { rows } = await database.query<Restore>(
    `SELECT backup_created_at AS "backupCreatedAt", restored_at AS "restoredAt"
     FROM restores ORDER BY id DESC LIMIT 1`,
  );
  return rows[0];
}

export async function selectLastSaleNumber(client: Client): Promise<number> {
  const { rows } = await client.query<{ saleNumber: number }>(
    'SELECT last_value::integer AS "saleNumber" FROM sales_sale_number_seq',
  );
  return rows[0].saleNumber;
}

export async function setNextSaleNumber(
  client: Client,
  saleNumber: number,
): Promise<void> {
  await client.query("SELECT setval('sales_sale_number_seq', $1, false)", [
    saleNumber,
  ]);
}
