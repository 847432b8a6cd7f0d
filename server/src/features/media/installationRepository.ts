import type { Client } from 'pg';

import type { Database } from '../../db/pool';

export interface Installation {
  id: string;
  /** False until a directory has been marked with id. */
  hasMediaDirectory: boolean;
}

export async function selectInstallation(
  database: Database | Client,
): Promise<Installation> {
  const { rows } = await database.query<Installation>(
    'SELECT id, has_media_directory AS "hasMediaDirectory" FROM installation',
  );
  return rows[0];
}

export async function recordMediaDirectory(
  database: Database | Client,
): Promise<void> {
  await database.query(
    'UPDATE installation SET has_media_directory = true WHERE NOT has_media_directory',
  );
}
