import fs from 'node:fs/promises';
import path from 'node:path';

import type { Client } from 'pg';

import type { IsoTimestamp } from '@kulis/domain';

import { ignoreMissingPath } from '../media/durableFiles';
import { selectLastSaleNumber, setNextSaleNumber } from './repository';

/** About ten times the sales of a busy week. */
const SKIPPED_NUMBERS_PER_WEEK = 1000;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const UNWRITABLE_ERROR_CODES = ['EROFS', 'EACCES', 'ENOSPC'];

/** Skips the numbers that lost sales may have had, because customers hold quotes with them. Resolves to the next one. */
export async function skipLostSaleNumbers(
  client: Client,
  backupDirectory: string,
  backupCreatedAt: IsoTimestamp,
): Promise<number> {
  // A second restore of one snapshot must also skip the numbers that were issued after the first.
  const recordPath = path.join(backupDirectory, 'restored-sale-number');
  const recordedNumber =
    Number(await fs.readFile(recordPath, 'utf8').catch(ignoreMissingPath)) || 0;
  const weekCount = Math.max(
    1,
    Math.ceil((Date.now() - Date.parse(backupCreatedAt)) / WEEK_MS),
  );
  const nextSaleNumber =
    Math.max(await selectLastSaleNumber(client), recordedNumber) +
    weekCount * SKIPPED_NUMBERS_PER_WEEK;

  await setNextSaleNumber(client, nextSaleNumber);
  await fs
    .writeFile(recordPath, `${nextSaleNumber}\n`, { flush: true })
    .catch(error => {
      // A backup on a read-only or full volume must stay restorable.
      if (!UNWRITABLE_ERROR_CODES.includes(error.code)) {
        throw error;
      }
    });
  return nextSaleNumber;
}
