import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

import { connectDatabase } from './pool';
import {
  assertKnownMigrations,
  MIGRATIONS_DIRECTORY,
  selectAppliedMigrations,
} from './schemaVersion';

/** Rejects when a newer version has migrated the database. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const client = await connectDatabase(databaseUrl);
  try {
    // node-pg-migrate ignores the applied migrations that it has no file for.
    await assertKnownMigrations(await selectAppliedMigrations(client));
    const appliedMigrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: message => logger.debug(message),
    });
    for (const { name } of appliedMigrations) {
      logger.info({ migration: name }, 'Migration applied');
    }
  } finally {
    await client.end();
  }
}
