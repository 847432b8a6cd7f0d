import type { Pool } from 'pg';

import type { ReturnMatchRequest } from '@kulis/domain';

import {
  buildExampleCondition,
  buildLatestLinesQuery,
} from '../items/sqlFragments';

/** Bounds the embeddings that one match reads. */
const MAX_CANDIDATE_COUNT = 5000;
const EARLIER_LINES_PER_ITEM = 20;

/** Whether return_lines.photo_key shows the whole object. The photo of a damaged one is often a close-up. */
export const IS_RETURN_VIEW = '(returned_qty > 0 AND damaged_qty = 0)';

export interface CandidateLine {
  id: string;
  saleId: string;
  /** Null for a name that was first used after the last refreshItems. */
  itemId: string | null;
  photoKey: string | null;
  /** photoKey, and the return photo of a partly returned line. */
  viewKeys: string[];
  /** False while any unit is outstanding or missing, since a missing unit can still be returned. */
  isCheckedIn: boolean;
}

interface EarlierLine {
  saleId: string;
  itemId: string;
  photoKey: string;
  /** photoKey and the return photo, except those that a manager removed from the item. */
  viewKeys: string[];
}

/**
 * Returns the outstanding lines first, then in the order of the request's sales, which also breaks a tie between equal photos.
 * The return photo of a checked-in line is omitted: taken minutes ago, it would outscore an identical outstanding item.
 */
export async function selectCandidateLines(
  pool: Pool,
  {
    saleId,
    additionalSaleIds = [],
    checkedSaleLineIds = [],
  }: ReturnMatchRequest,
): Promise<CandidateLine[]> {
  const { rows } = await pool.query<CandidateLine>(
    `SELECT id, requested.sale_id AS "saleId", sale_lines.photo_key AS "photoKey", is_checked_in AS "isCheckedIn",
       (SELECT item_id FROM item_names WHERE folded_name = folded_item_name) AS "itemId",
       array_remove(
         ARRAY[sale_lines.photo_key, CASE WHEN ${IS_RETURN_VIEW} AND NOT is_checked_in THEN return_lines.photo_key END], NULL
       ) AS "viewKeys"
     FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (sale_id, number)
     JOIN sale_lines USING (sale_id)
     LEFT JOIN return_lines ON sale_line_id = id
     CROSS JOIN LATERAL (
       SELECT coalesce(returned_qty, 0) = get_dispatched_quantity(sale_lines) OR id = ANY($2) AS is_checked_in
     ) AS state
     WHERE get_dispatched_quantity(sale_lines) > 0
     ORDER BY is_checked_in, requested.number, position
     LIMIT ${MAX_CANDIDATE_COUNT}`,
    [[...new Set([saleId, ...additionalSaleIds])], checkedSaleLineIds],
  );
  return rows;
}

/** Returns the latest photographed lines of each item. */
export async function selectEarlierLines(
  pool: Pool,
  itemIds: string[],
  excludedSaleIds: string[],
): Promise<EarlierLine[]> {
  const latestLines = buildLatestLinesQuery(
    'sale_lines.id, sale_id, photo_key',
    'photo_key IS NOT NULL AND sale_id <> ALL($2)',
    EARLIER_LINES_PER_ITEM,
  );
  const { rows } = await pool.query<EarlierLine>(
    `SELECT line.sale_id AS "saleId", items.id AS "itemId", line.photo_key AS "photoKey", ARRAY(
       SELECT view_key FROM (
         SELECT line.photo_key
         UNION SELECT photo_key FROM return_lines WHERE sale_line_id = line.id AND ${IS_RETURN_VIEW}
       ) AS views (view_key)
       WHERE ${buildExampleCondition('view_key')}
     ) AS "viewKeys"
     FROM items, LATERAL (${latestLines}) AS line
     WHERE items.id = ANY($1)`,
    [itemIds, excludedSaleIds],
  );
  return rows;
}
