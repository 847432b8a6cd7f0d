import fs from 'node:fs/promises';
import path from 'node:path';

import type { Client } from 'pg';

export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

export async function selectAppliedMigrations(
  client: Client,
): Promise<string[]> {
  const { rowCount: tableCount } = await client.query(
    "SELECT WHERE to_regclass('public.migrations') IS NOT NULL",
  );
  if (tableCount === 0) {
    return [];
  }
  const { rows } = await client.query<{ name: string }>(
    'SELECT name FROM public.migrations ORDER BY id',
  );
  return rows.map(row => row.name);
}

export async function listKnownMigrations(): Promise<string[]> {
  const fileNames = await fs.readdir(MIGRATIONS_DIRECTORY);
  return fileNames
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => path.basename(fileName, '.sql'));
}

export async function assertKnownMigrations(names: string[]): Promise<void> {
  const knownNames = await listKnownMigrations();
  const unknownNames = names.filter(name => !knownNames.includes(name));
  if (unknownNames.length > 0) {
    throw new Error(
      `The database schema is newer than this version of Kulis, which lacks the migrations ${unknownNames.join(', ')}. ` +
        'Run the newer version, or restore a backup from before the upgrade.',
    );
  }
}
