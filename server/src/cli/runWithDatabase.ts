import type { Pool } from 'pg';
import { pino } from 'pino';

import { readDatabaseUrl } from '../config';
import { migrateDatabase } from '../db/migrate';
import { createPool } from '../db/pool';

/** Migrates first, so that the first account can be created before the server has ever started. */
export async function runWithDatabase<Result>(
  run: (pool: Pool) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = readDatabaseUrl(process.env);
  const logger = pino({ level: 'warn' }, process.stderr);
  await migrateDatabase(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger);
  try {
    return await run(pool);
  } finally {
    await pool.end();
  }
}
