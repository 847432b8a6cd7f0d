import type { Client } from 'pg';

import {
  getStepTime,
  type PhotoDetails,
  type UploadQuery,
} from '@kulis/domain';

import type { Database } from '../../db/pool';
import type { WriteContext } from '../../http/write';

export type MediaKind = 'photo' | 'pdf' | 'xlsx';

export interface MediaRecord {
  key: string;
  kind: MediaKind;
  contentType: string;
  byteCount: number;
  contentHash: Buffer;
}

/** Returns false when the key exists. Blocks while a concurrent transaction inserts the same key. */
export async function insertMedia(
  { client, user, now }: WriteContext,
  media: MediaRecord & UploadQuery,
): Promise<boolean> {
  const { rowCount } = await client.query({
    name: 'insertMedia',
    text: `INSERT INTO media (key, kind, content_type, byte_count, content_hash, created_by, created_at, taken_at, source)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
           ON CONFLICT (key) DO NOTHING`,
    values: [
      media.key,
      media.kind,
      media.contentType,
      media.byteCount,
      media.contentHash,
      user.id,
      now,
      media.takenAt && getStepTime({}, media.takenAt, now),
      media.source,
    ],
  });
  return rowCount === 1;
}

export async function findMedia(
  database: Database,
  key: string,
): Promise<MediaRecord | undefined> {
  const { rows } = await database.query<MediaRecord>({
    name: 'findMedia',
    text: `SELECT key, kind, content_type AS "contentType", byte_count AS "byteCount", content_hash AS "contentHash"
     FROM media WHERE key = $1`,
    values: [key],
  });
  return rows[0];
}

export async function selectPhotoDetails(
  database: Database,
  keys: string[],
): Promise<PhotoDetails[]> {
  const { rows } = await database.query<PhotoDetails>(
    `SELECT key, users.display_name AS "authorName", coalesce(taken_at, media.created_at) AS "takenAt", source
     FROM media JOIN users ON users.id = media.created_by
     WHERE key = ANY($1) AND kind = 'photo'`,
    [keys],
  );
  return rows;
}

export async function selectKeysOfKind(
  database: Database,
  keys: string[],
  kind: MediaKind,
): Promise<Set<string>> {
  const { rows } = await database.query<{ key: string }>(
    'SELECT key FROM media WHERE key = ANY($1) AND kind = $2',
    [keys, kind],
  );
  return new Set(rows.map(row => row.key));
}

export async function selectRandomKeys(
  database: Database | Client,
  maxKeyCount: number,
): Promise<string[]> {
  const { rows } = await database.query<{ key: string }>(
    'SELECT key FROM media ORDER BY random() LIMIT $1',
    [maxKeyCount],
  );
  return rows.map(row => row.key);
}
