import { randomUUID } from 'node:crypto';

import { pino } from 'pino';

import { migrateDatabase } from '@kulis/server/src/db/migrate';

import {
  createDatabase,
  getDatabaseUrl,
  loadEnvironmentFile,
} from '../server/databases';

/** Migrates one template database, which every test file copies. */
export default async function createTemplateDatabase(): Promise<void> {
  // The global setup of the browser tests calls this function too.
  if (process.env.TEMPLATE_DATABASE_NAME) {
    return;
  }
  loadEnvironmentFile();
  const templateName = `kulis_template_${randomUUID().slice(0, 8)}`;
  await createDatabase(templateName);
  process.env.TEMPLATE_DATABASE_NAME = templateName;
  await migrateDatabase(
    getDatabaseUrl(templateName),
    pino({ level: 'silent' }),
  );
}
