import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';

import type { Pool } from 'pg';
import { pino } from 'pino';

import { migrateDatabase } from '@kulis/server/src/db/migrate';
import { createPool } from '@kulis/server/src/db/pool';

import { createDatabase, runMaintenanceStatement } from '../server/databases';
import { seedDatabase } from './seedDatabase';

export interface DevelopmentStorage {
  databaseUrl: string;
  databaseName: string;
  mediaDirectory: string;
}

type SeedState = 'unseeded' | 'seeding' | 'seeded';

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
  const { rows } = await pool.query<{ comment: string | null }>(
    "SELECT obj_description(to_regclass('users'), 'pg_class') AS comment",
  );
  const { comment } = rows[0];
  return comment === 'seeding' || comment === 'seeded' ? comment : 'unseeded';
}

/** Drops the schema too, so that edited migrations run again. */
async function discardSeed(
  pool: Pool,
  storage: DevelopmentStorage,
): Promise<void> {
  await pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await rm(storage.mediaDirectory, { recursive: true, force: true });
}

async function seedIfEmpty(
  pool: Pool,
  storage: DevelopmentStorage,
): Promise<void> {
  if (await hasData(pool)) {
    console.log(
      `${storage.databaseName} holds other data, so it gets neither seed data nor test logins.`,
    );
    return;
  }
  console.log(`Seeding ${storage.databaseName}…`);
  await pool.query("COMMENT ON TABLE users IS 'seeding'");
  await seedDatabase(storage.databaseUrl, storage.mediaDirectory);
  await pool.query("COMMENT ON TABLE users IS 'seeded'");
  console.log(
    'Seeded. Real suggestions need about a minute to index the seeded photos.',
  );
}

function assertMediaExists(storage: DevelopmentStorage): void {
  if (!existsSync(storage.mediaDirectory)) {
    throw new Error(
      `${storage.databaseName} is seeded, but its photos are not in ${storage.mediaDirectory}. ` +
        'Run "npm run dev -- --reset" to replace its data, or set DATABASE_URL to another database.',
    );
  }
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
  const pool = createPool(storage.databaseUrl, logger);
  try {
    let state = await getSeedState(pool);
    if (state === 'seeding' || (state === 'seeded' && shouldReset)) {
      await discardSeed(pool, storage);
      state = 'unseeded';
    }
    await migrateDatabase(storage.databaseUrl, logger);
    if (state === 'seeded') {
      assertMediaExists(storage);
    } else {
      await seedIfEmpty(pool, storage);
    }
  } finally {
    await pool.end();
  }
}
