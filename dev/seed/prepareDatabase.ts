import { rm } from 'node:fs/promises';

import type { Pool } from 'pg';
import { pino } from 'pino';

import { findTableWithData } from '@kulis/server/src/db/dataTables';
import { migrateDatabase } from '@kulis/server/src/db/migrate';
import { createPool } from '@kulis/server/src/db/pool';
import { openMediaStore } from '@kulis/server/src/features/media/mediaDirectory';

import { createDatabase, runMaintenanceStatement } from '../server/databases';
import { seedDatabase } from './seedDatabase';

export interface DevelopmentStorage {
  databaseUrl: string;
  databaseName: string;
  mediaDirectory: string;
}

type SeedState = 'unseeded' | 'seeding' | 'seeded';

// The seed spans many transactions, so it records its state as the comment of the users table.
async function getSeedState(pool: Pool): Promise<SeedState> {
  const { rows } = await pool.query<{ comment: string | null }>(
    "SELECT obj_description(to_regclass('users'), 'pg_class') AS comment",
  );
  const { comment } = rows[0];
  return comment === 'seeding' || comment === 'seeded' ? comment : 'unseeded';
}

/** Drops the schema too, so that edited migrations run again. */
async function discardSeed(pool: Pool): Promise<void> {
  await pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
}

async function seedIfEmpty(
  pool: Pool,
  storage: DevelopmentStorage,
): Promise<void> {
  if (await findTableWithData(pool)) {
    console.log(
      `${storage.databaseName} holds other data, so it gets neither seed data nor test logins.`,
    );
    return;
  }
  console.log(`Seeding ${storage.databaseName}…`);
  // The server rejects the media directory of a discarded or dropped database.
  await rm(storage.mediaDirectory, { recursive: true, force: true });
  await pool.query("COMMENT ON TABLE users IS 'seeding'");
  await seedDatabase(storage.databaseUrl, storage.mediaDirectory);
  await pool.query("COMMENT ON TABLE users IS 'seeded'");
  console.log(
    'Seeded. Real suggestions need about a minute to index the seeded photos.',
  );
}

async function assertMediaExists(
  pool: Pool,
  storage: DevelopmentStorage,
): Promise<void> {
  await openMediaStore(pool, storage.mediaDirectory).catch(cause => {
    throw new Error(
      `${storage.databaseName} is seeded, but its photos are not in ${storage.mediaDirectory}. ` +
        'Run "npm run dev -- --reset" to replace its data, or set DATABASE_URL to another database.',
      { cause },
    );
  });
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
      await discardSeed(pool);
      state = 'unseeded';
    }
    await migrateDatabase(storage.databaseUrl, logger);
    if (state === 'seeded') {
      await assertMediaExists(pool, storage);
    } else {
      await seedIfEmpty(pool, storage);
    }
  } finally {
    await pool.end();
  }
}
