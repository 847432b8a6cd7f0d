import type { Pool } from 'pg';

import type { ModelOutput } from './embeddings/photoEmbedder';
import { IS_RENTAL } from './rentalRepository';

/** A photo with a name that staff gave it. */
export interface Example extends ModelOutput {
  photoKey: string;
  itemName: string;
}

/**
 * Returns the first examples in the order of embeddingIds; photos without a name are skipped.
 * Names are read on every lookup, so a rename or a deletion applies at once on every server.
 */
export async function selectExamples(
  pool: Pool,
  embeddingIds: number[],
  limit: number,
): Promise<Example[]> {
  const { rows } = await pool.query<Example>(
    `SELECT embedding.photo_key AS "photoKey", names.item_name AS "itemName", vector,
       label_probabilities AS "labelProbabilities"
     FROM unnest($1::integer[]) WITH ORDINALITY AS neighbor (id, number)
     JOIN photo_embeddings AS embedding USING (id)
     CROSS JOIN LATERAL (
       SELECT item_name FROM sale_lines JOIN sales ON sales.id = sale_id
       WHERE photo_key = embedding.photo_key AND ${IS_RENTAL}
       UNION
       SELECT item_name FROM project_purchases WHERE photo_key = embedding.photo_key
     ) AS names
     ORDER BY neighbor.number
     LIMIT $2`,
    [embeddingIds, limit],
  );
  return rows;
}
