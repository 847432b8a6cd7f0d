import { z } from 'zod';

import {
  dateSchema,
  type IsoDate,
  SALE_STATUSES,
  type SaleHeader,
  type SaleListQuery,
} from '@kulis/domain';

import type { Database } from '../../db/pool';
import { buildLikePatterns } from '../../db/search';
import { SALE_HEADER_COLUMNS } from './repository';

// PostgreSQL uses the indexes sales_search and sales_active only for expressions that match their definitions.
const SEARCH_TEXT =
  "search_text || ' #' || sale_number::text || ' ' || item_search_text";
const IS_OUTSTANDING = 'dispatched_at IS NOT NULL AND returned_at IS NULL';
const IS_ACTIVE = `
  status IN ('Draft', 'QuoteSent', 'Approved')
  OR (${IS_OUTSTANDING})
  OR (status = 'Invoiced' AND dispatched_at IS NULL AND follow_up_kind IS DISTINCT FROM 'DamageCharge')`;

export const saleSortKeySchema = z.object({
  status: z.enum(SALE_STATUSES),
  deliveryDate: dateSchema,
  saleNumber: z.int32(),
});
type SaleSortKey = z.output<typeof saleSortKeySchema>;

interface SearchTerm {
  pattern: string;
  /** The firms whose name matches pattern. */
  firmIds: string[];
}

export function getSaleSortKey({
  status,
  deliveryDate,
  saleNumber,
}: SaleHeader): SaleSortKey {
  return { status, deliveryDate, saleNumber };
}

/**
 * Returns up to query.limit + 1 sales that sort after `after`. The statement is unnamed so that it is planned
 * for its values: a common term is found fastest in list order, and a rare one through the trigram index.
 */
export async function selectSales(
  database: Database,
  query: SaleListQuery,
  after: SaleSortKey | undefined,
  today: IsoDate,
): Promise<SaleHeader[]> {
  const values: unknown[] = [];
  const bindValue = (value: unknown): string => `$${values.push(value)}`;
  const conditions = ['true'];

  if (query.warehouseId) {
    conditions.push(`warehouse_id = ${bindValue(query.warehouseId)}`);
  }
  if (query.status) {
    conditions.push(`status = ${bindValue(query.status)}`);
  }
  if (query.filter) {
    conditions.push(query.filter === 'active' ? IS_ACTIVE : IS_OUTSTANDING);
  }
  if (query.filter === 'overdue') {
    conditions.push(`return_due_date < ${bindValue(today)}`);
  }
  if (after) {
    const sortValues = [after.status, after.deliveryDate, after.saleNumber];
    conditions.push(
      `sort_key > calculate_sale_sort_key(${sortValues.map(bindValue).join(', ')})`,
    );
  }
  for (const { pattern, firmIds } of await resolveSearchTerms(
    database,
    query.search,
  )) {
    conditions.push(
      `${SEARCH_TEXT} LIKE ${bindValue(pattern)} OR firm_id = ANY (${bindValue(firmIds)})`,
    );
  }

  const { rows } = await database.query<SaleHeader>(
    `SELECT ${SALE_HEADER_COLUMNS}
     FROM sales
     WHERE ${conditions.map(condition => `(${condition})`).join(' AND ')}
     ORDER BY sort_key
     LIMIT ${bindValue(query.limit + 1)}`,
    values,
  );
  return rows;
}

/** Firm names are matched apart from the sale's own text, so renaming a firm rewrites no sale. */
async function resolveSearchTerms(
  database: Database,
  search: string | undefined,
): Promise<SearchTerm[]> {
  const patterns = buildLikePatterns(search);
  if (patterns.length === 0) {
    return [];
  }
  const { rows } = await database.query<SearchTerm>({
    name: 'resolveSearchTerms',
    text: `SELECT DISTINCT pattern, ARRAY(SELECT id FROM firms WHERE search_text LIKE pattern) AS "firmIds"
           FROM unnest($1::text[]) AS pattern`,
    values: [patterns],
  });
  return rows;
}
