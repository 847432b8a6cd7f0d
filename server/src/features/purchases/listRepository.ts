import { z } from 'zod';

import { foldName, type Purchase, type PurchaseListQuery } from '@kulis/domain';

import type { Database } from '../../db/pool';
import { buildLikePatterns } from '../../db/search';
import { PURCHASE_COLUMNS } from './repository';

/** The expression of the index project_purchases_search. */
const SEARCH_TEXT = "(project_search_text || ' ' || item_search_text)";

/** The sequence numbers of the project's latest purchase and of the purchase itself. */
export const purchaseSortKeySchema = z.object({
  latestNumber: z.int32(),
  sequenceNumber: z.int32(),
});
type PurchaseSortKey = z.output<typeof purchaseSortKeySchema>;

type PurchaseRow = Purchase & { sortKey: PurchaseSortKey };

/**
 * Returns up to query.limit + 1 purchases that sort after `after`. The purchases of a project are adjacent,
 * newest first, and the project with the latest purchase comes first.
 */
export async function selectPurchases(
  database: Database,
  query: PurchaseListQuery,
  after: PurchaseSortKey | undefined,
): Promise<PurchaseRow[]> {
  // LIKE ALL implies LIKE ANY, but only LIKE ANY can use the trigram index.
  const { rows } = await database.query<PurchaseRow>(
    `WITH projects AS (
       SELECT folded_project_name, sequence_number AS latest_number
       FROM project_purchases AS latest
       WHERE NOT EXISTS (
         SELECT FROM project_purchases
         WHERE folded_project_name = latest.folded_project_name AND sequence_number > latest.sequence_number)
     )
     SELECT ${PURCHASE_COLUMNS},
       json_build_object('latestNumber', latest_number, 'sequenceNumber', sequence_number) AS "sortKey"
     FROM projects
     JOIN project_purchases USING (folded_project_name)
     WHERE (cardinality($1::text[]) = 0 OR ${SEARCH_TEXT} LIKE ANY ($1) AND ${SEARCH_TEXT} LIKE ALL ($1))
       AND ($2::uuid IS NULL OR sale_id = $2)
       AND ($3::uuid IS NULL OR warehouse_id = $3)
       AND ($4::integer IS NULL OR latest_number <= $4 AND (latest_number, sequence_number) < ($4, $5))
       AND ($7::text IS NULL OR folded_project_name = $7)
     ORDER BY latest_number DESC, sequence_number DESC
     LIMIT $6`,
    [
      buildLikePatterns(query.search),
      query.saleId,
      query.warehouseId,
      after?.latestNumber,
      after?.sequenceNumber,
      query.limit + 1,
      query.projectName ? foldName(query.projectName) : null,
    ],
  );
  return rows;
}
