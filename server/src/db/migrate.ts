import path from 'node:path';

import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

import { connectDatabase } from './pool';

export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const client = await connectDatabase(databaseUrl);
  try {
    const appliedMigrations = await runner({
      dbClient: client,
      dir: path.join(__dirname, '../../migrations'),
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
