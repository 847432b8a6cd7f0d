import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';

import type { Pool } from 'pg';
import { pino } from 'pino';

import { migrateDatabase } from '@kulis/server/src/db/migrate';
import { createPool } from '@kulis/server/src/db/pool';

import { createDatabase, runMaintenanceStatement } from '../server/databases';
import { clearDatabase } from '../testing/testStorage';
import { seedDatabase } from './seedDatabase';

export interface DevelopmentStorage {
  databaseUrl: string;
  databaseName: string;
  mediaDirectory: string;
}

/** An "external" database holds data but was never seeded. It is neither seeded nor cleared. */
type SeedState = 'empty' | 'seeding' | 'seeded' | 'external';

/** Ignores the two tables that the migrations fill. */
async function hasData(pool: Pool): Promise<boolean> {
  const { rows } = await pool.query<{ statement: string }>(
    `SELECT format('SELECT FROM %I', tablename) AS statement FROM pg_tables
     WHERE schemaname = 'public' AND tablename NOT IN ('migrations', 'company_profile')`,
  );
  const statements = rows.map(row => row.statement);
  const { rowCount } = await pool.query(
    `${statements.join(' UNION ALL ')} LIMIT 1`,
  );
  return rowCount === 1;
}

// The seed spans many transactions, so it records its state as the comment of the users table.
async function getSeedState(pool: Pool): Promise<SeedState> {
  const { rows } = await pool.query<{ state: SeedState | null }>(
    "SELECT obj_description('users'::regclass, 'pg_class') AS state",
  );
  return rows[0].state ?? ((await hasData(pool)) ? 'external' : 'empty');
}

async function replaceWithSeedData(
  pool: Pool,
  storage: DevelopmentStorage,
): Promise<void> {
  console.log(`Seeding ${storage.databaseName}…`);
  await pool.query("COMMENT ON TABLE users IS 'seeding'");
  await clearDatabase(pool);
  await rm(storage.mediaDirectory, { recursive: true, force: true });
  await seedDatabase(storage.databaseUrl, storage.mediaDirectory);
  await pool.query("COMMENT ON TABLE users IS 'seeded'");
  console.log(
    'Seeded. Real suggestions need about a minute to learn the seeded photos.',
  );
}

async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  const rowCount = await runMaintenanceStatement(
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await createDatabase(databaseName);
  }
}

/** Creates, migrates and seeds the database as needed. An interrupted seed is discarded and repeated. */
export async function prepareDatabase(
  storage: DevelopmentStorage,
  { shouldReset }: { shouldReset: boolean },
): Promise<void> {
  const logger = pino({ level: 'error' });
  await createDatabaseIfMissing(storage.databaseName);
  await migrateDatabase(storage.databaseUrl, logger);

  const pool = createPool(storage.databaseUrl, logger);
  try {
    const state = await getSeedState(pool);
    if (state === 'external') {
      console.log(
        `${storage.databaseName} holds other data, so it gets neither seed data nor test logins.`,
      );
    } else if (shouldReset || state === 'empty' || state === 'seeding') {
      await replaceWithSeedData(pool, storage);
    } else if (state === 'seeded' && !existsSync(storage.mediaDirectory)) {
      throw new Error(
        `${storage.databaseName} is seeded, but its photos are not in ${storage.mediaDirectory}. ` +
          'Run "npm run dev -- --reset" to replace its data, or set DATABASE_URL to another database.',
      );
    }
  } finally {
    await pool.end();
  }
}
