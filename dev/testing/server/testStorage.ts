import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Pool } from 'pg';

import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../server/databases';

/** A migrated temporary database and an empty media directory. */
export interface TestStorage {
  databaseUrl: string;
  mediaDirectory: string;
  remove(): Promise<void>;
}

export async function createTestStorage(
  templateName = process.env.TEMPLATE_DATABASE_NAME,
): Promise<TestStorage> {
  const databaseName = `kulis_test_${randomUUID().slice(0, 8)}`;
  await createDatabase(databaseName, templateName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'kulis-media-'));
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    mediaDirectory,
    async remove() {
      await dropDatabase(databaseName);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

/** Restores the freshly migrated state. The database keeps its media directory. */
export async function clearDatabase(pool: Pool): Promise<void> {
  const { rows } = await pool.query<{ tablename: string }>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('migrations', 'installation')",
  );
  // Foreign keys are checked at the end of a statement, so one statement can empty the tables in any order.
  // Its triggers then fill item_changes again.
  const deletions = rows.map(
    ({ tablename }) => `cleared_${tablename} AS (DELETE FROM ${tablename})`,
  );
  await pool.query(
    `WITH ${deletions.join(', ')} SELECT;
     DELETE FROM item_changes;
     INSERT INTO company_profile DEFAULT VALUES;
     SELECT setval('sales_sale_number_seq', 1, false)`,
  );
}
