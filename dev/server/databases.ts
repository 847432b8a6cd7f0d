import { existsSync } from 'node:fs';
import path from 'node:path';

import { escapeIdentifier } from 'pg';

import { connectDatabase } from '@kulis/server/src/db/pool';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/kulis_dev';
const ENVIRONMENT_FILE = path.join(__dirname, '../../.env');

export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE)) {
    process.loadEnvFile(ENVIRONMENT_FILE);
  }
}

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Returns the URL of another database on the server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.toString();
}

/** Runs one statement in the maintenance database and returns its row count. */
export async function runMaintenanceStatement(
  statement: string,
  values?: unknown[],
): Promise<number> {
  const client = await connectDatabase(getDatabaseUrl('postgres'));
  try {
    const { rowCount } = await client.query(statement, values);
    return rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  await runMaintenanceStatement(
    `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceStatement(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
