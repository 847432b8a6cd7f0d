import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import pino from 'pino';

import { migrateDatabase } from '@kulis/server/src/db/migrate';
import { connectDatabase } from '@kulis/server/src/db/pool';

import {
  createDatabase,
  getDatabaseUrl,
  loadEnvironmentFile,
} from '../../server/databases';

const RELEASED_DUMP_PATH = path.join(
  __dirname,
  '../releases/1.0.0/database.sql',
);

/** Migrates an empty database and the released one. Tests copy these templates. */
export default async function createTemplateDatabases(): Promise<void> {
  // The global setup of the browser tests calls this function too.
  if (process.env.TEMPLATE_DATABASE_NAME) {
    return;
  }
  loadEnvironmentFile();
  process.env.TEMPLATE_DATABASE_NAME = await createMigratedDatabase('');
  process.env.UPGRADED_TEMPLATE_DATABASE_NAME = await createMigratedDatabase(
    await readFile(RELEASED_DUMP_PATH, 'utf8'),
  );
}

/** Runs initialSql and then the missing migrations. Returns the database's name. */
async function createMigratedDatabase(initialSql: string): Promise<string> {
  const databaseName = `kulis_template_${randomUUID().slice(0, 8)}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await createDatabase(databaseName);
  const client = await connectDatabase(databaseUrl);
  await client.query(initialSql).finally(() => client.end());
  await migrateDatabase(databaseUrl, pino({ level: 'silent' }));
  return databaseName;
}
