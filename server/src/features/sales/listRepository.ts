import { z } from 'zod';

import {
  dateSchema,
  type IsoDate,
  SALE_STATUSES,
  type SaleHeader,
  type SaleListQuery,
} from '@kulis/domain';

import type { Database } from '../../db/pool';
import { SALE_HEADER_COLUMNS } from './repository';
import {
  buildCandidateCondition,
  buildMatchCondition,
  resolveSearchTerms,
  type ValueBinder,
} from './searchConditions';

// The SQL forms of isOutstanding and isActiveSale.
// PostgreSQL uses the index sales_active only for expressions that match its definition.
const IS_OUTSTANDING = 'dispatched_at IS NOT NULL AND returned_at IS NULL';
const IS_ACTIVE = `
  status IN ('Draft', 'QuoteSent', 'Approved')
  OR (${IS_OUTSTANDING})
  OR (status = 'Invoiced' AND dispatched_at IS NULL AND follow_up_kind IS DISTINCT FROM 'DamageCharge')`;

const MAX_SCANNED_ROW_COUNT = 1000;

export const saleSortKeySchema = z.object({
  status: z.enum(SALE_STATUSES),
  deliveryDate: dateSchema,
  saleNumber: z.int32(),
});
type SaleSortKey = z.output<typeof saleSortKeySchema>;

export function getSaleSortKey({
  status,
  deliveryDate,
  saleNumber,
}: SaleHeader): SaleSortKey {
  return { status, deliveryDate, saleNumber };
}

/** Returns up to query.limit + 1 sales that sort after `after`. */
export async function selectSales(
  database: Database,
  query: SaleListQuery,
  after: SaleSortKey | undefined,
  today: IsoDate,
): Promise<SaleHeader[]> {
  const terms = await resolveSearchTerms(database, query.search);
  const values: unknown[] = [query.limit + 1];
  const bindValue: ValueBinder = value => `$${values.push(value)}`;
  const filter = buildFilterCondition(query, after, today, bindValue);
  const search = joinConditions(
    terms.map(term => buildMatchCondition(term, bindValue)),
  );

  async function selectHeaders(clauses: string): Promise<SaleHeader[]> {
    const { rows } = await database.query<SaleHeader>(
      `SELECT ${SALE_HEADER_COLUMNS} ${clauses} LIMIT $1`,
      values,
    );
    return rows;
  }

  if (terms.length === 0) {
    return selectHeaders(`FROM sales WHERE ${filter} ORDER BY sort_key`);
  }
  // A common term fills the page from the first rows in list order.
  const firstMatches = await selectHeaders(
    `FROM (SELECT * FROM sales WHERE ${filter} ORDER BY sort_key LIMIT ${MAX_SCANNED_ROW_COUNT}) AS sales
     WHERE ${search} ORDER BY sort_key`,
  );
  if (firstMatches.length > query.limit) {
    return firstMatches;
  }
  const candidates = joinConditions(
    terms.map(term => buildCandidateCondition(term, bindValue)),
  );
  // Other terms need the search index. Without "+ 0" the planner assumes that matches are spread evenly,
  // and reads most of the table in list order to find an old project.
  return selectHeaders(
    `FROM sales WHERE ${filter} AND ${candidates} AND ${search} ORDER BY sort_key + 0`,
  );
}

function buildFilterCondition(
  query: SaleListQuery,
  after: SaleSortKey | undefined,
  today: IsoDate,
  bindValue: ValueBinder,
): string {
  const conditions: string[] = [];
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
  return joinConditions(conditions);
}

function joinConditions(conditions: string[]): string {
  return conditions.map(condition => `(${condition})`).join(' AND ') || 'true';
}
