import type { Pool } from 'pg';

/** A photo with a name that staff gave it. */
export interface Example {
  photoKey: string;
  itemName: string;
  vector: Uint8Array;
}

/** Names are read on every lookup, so a rename or deletion applies at once on every server. */
export async function selectExamples(
  pool: Pool,
  embeddingIds: number[],
): Promise<Example[]> {
  const { rows } = await pool.query<Example>(
    `SELECT embedding.photo_key AS "photoKey", names.item_name AS "itemName", embedding.vector
     FROM photo_embeddings AS embedding,
       LATERAL (
         SELECT item_name FROM sale_lines
         JOIN sales ON sales.id = sale_id
         WHERE photo_key = embedding.photo_key AND follow_up_kind IS DISTINCT FROM 'DamageCharge'
         UNION
         SELECT item_name FROM project_purchases WHERE photo_key = embedding.photo_key
       ) AS names
     WHERE embedding.id = ANY($1)
     ORDER BY embedding.id DESC, names.item_name`,
    [embeddingIds],
  );
  return rows;
}
