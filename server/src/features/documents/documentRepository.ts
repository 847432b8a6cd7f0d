import type { Database } from '../../db/pool';

/** Returns the media key of a stored PDF or spreadsheet whose bytes have contentHash. */
export async function findDocumentKey(
  database: Database,
  contentHash: Buffer,
): Promise<string | undefined> {
  const { rows } = await database.query<{ key: string }>({
    name: 'findDocumentKey',
    text: `SELECT key FROM media WHERE content_hash = $1 AND kind <> 'photo' LIMIT 1`,
    values: [contentHash],
  });
  return rows[0]?.key;
}
