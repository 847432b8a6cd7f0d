import type { Pool } from 'pg';

import { foldName } from '@kulis/domain';

import { buildExampleCondition } from '../items/sqlFragments';
import {
  EMBEDDING_COLUMNS,
  type PhotoEmbedding,
} from './embeddings/repository';
import { IS_KNOWN } from './knownItemRepository';
import { IS_RETURN_VIEW } from './rentalRepository';

/** A photo of an item, from a line, a return or a purchase. */
export interface Example extends PhotoEmbedding {
  itemId: string;
  /** The item's current name. */
  itemName: string;
  isRetired: boolean;
  /** For a return photo, the photo of its line if there is one; otherwise photoKey. */
  linePhotoKey: string;
}

interface LabelName {
  itemName: string;
  isKnownItem: boolean;
}

/**
 * Returns the first examples in the order of embeddingIds; photos without an item are skipped.
 * Items are read on every lookup, so a rename or a deletion applies at once on every server.
 */
export async function selectExamples(
  pool: Pool,
  embeddingIds: number[],
  limit: number,
): Promise<Example[]> {
  // With plain joins, a photo that many rows share makes PostgreSQL read every item for each neighbour.
  const { rows } = await pool.query<Example>(
    `SELECT ${EMBEDDING_COLUMNS}, item.*
     FROM unnest($1::integer[]) WITH ORDINALITY AS neighbor (id, number)
     JOIN photo_embeddings USING (id)
     CROSS JOIN LATERAL (
       SELECT DISTINCT ON (items.id) items.id AS "itemId", item_name AS "itemName", NOT ${IS_KNOWN} AS "isRetired",
         line_photo_key AS "linePhotoKey"
       FROM (
         SELECT folded_item_name, photo_key FROM sale_lines
         WHERE photo_key = photo_embeddings.photo_key AND rental_number IS NOT NULL
         UNION
         SELECT folded_item_name, coalesce(sale_lines.photo_key, return_lines.photo_key)
         FROM return_lines JOIN sale_lines ON sale_lines.id = sale_line_id
         WHERE return_lines.photo_key = photo_embeddings.photo_key AND ${IS_RETURN_VIEW}
         UNION
         SELECT folded_item_name, photo_key FROM project_purchases WHERE photo_key = photo_embeddings.photo_key
         LIMIT $2
       ) AS sources (folded_name, line_photo_key)
       CROSS JOIN LATERAL (
         SELECT * FROM items WHERE id = (SELECT item_id FROM item_names WHERE folded_name = sources.folded_name) LIMIT 1
       ) AS items
       WHERE ${buildExampleCondition('photo_embeddings.photo_key')}
     ) AS item
     ORDER BY neighbor.number
     LIMIT $2`,
    [embeddingIds, limit],
  );
  return rows;
}

/** Replaces each classifier label that names an item with the item's current name, and omits retired items. */
export async function selectLabelNames(
  pool: Pool,
  labels: string[],
): Promise<LabelName[]> {
  const { rows } = await pool.query<LabelName>(
    `SELECT CASE WHEN is_name_fixed THEN item_name ELSE label END AS "itemName", ${IS_KNOWN} IS TRUE AS "isKnownItem"
     FROM unnest($1::text[], $2::text[]) WITH ORDINALITY AS labels (label, folded_name, number)
     LEFT JOIN item_names USING (folded_name)
     LEFT JOIN items ON items.id = item_id
     WHERE is_retired IS NOT TRUE
     ORDER BY number`,
    [labels, labels.map(foldName)],
  );
  return rows;
}
