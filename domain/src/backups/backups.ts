import { z } from 'zod';

import type { IsoTimestamp } from '../common/dates';

export const backupStatusSchema = z.object({
  /** The time of the last backup that completed without an error. */
  lastBackupAt: z.iso.datetime().nullable(),
  /** There is no such backup, or it is over two days old. */
  isOverdue: z.boolean(),
});
export type BackupStatus = z.output<typeof backupStatusSchema>;

/** The server has lost the writes that it accepted between these times. */
export interface Restore {
  backupCreatedAt: IsoTimestamp;
  restoredAt: IsoTimestamp;
}

/** A restored server sets this header on every authenticated response. Its value is an ISO 8601 interval. */
export const RESTORE_HEADER = 'kulis-restore';

export function formatRestoreHeader(restore: Restore): string {
  return `${restore.backupCreatedAt}/${restore.restoredAt}`;
}

export function parseRestoreHeader(headerValue: string): Restore {
  const [backupCreatedAt, restoredAt] = headerValue.split('/');
  return { backupCreatedAt, restoredAt };
}
