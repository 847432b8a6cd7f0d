import { z } from 'zod';

import {
  dateSchema,
  foldName,
  type IsoDate,
  parseSaleSearch,
  SALE_STATUSES,
  type SaleHeader,
  type SaleListQuery,
  type SaleSearch,
} from '@kulis/domain';

import type { Database } from '../../db/pool';
import { createValueBinder, type ValueBinder } from '../../db/queryValues';
import { buildFilterCondition } from './filterConditions';
import { selectCachedHeaders, selectHeaders } from './headerCache';
import { buildSearchCondition } from './searchConditions';

export const saleSortKeySchema = z.object({
  status: z.enum(SALE_STATUSES),
  deliveryDate: dateSchema,
  saleNumber: z.int32(),
});
type SaleSortKey = z.output<typeof saleSortKeySchema>;

export function getSaleSortKey(headerJson: Buffer): SaleSortKey {
  const { status, deliveryDate, saleNumber }: SaleHeader = JSON.parse(
    headerJson.toString(),
  );
  return { status, deliveryDate, saleNumber };
}

/**
 * Returns up to query.limit + 1 sales that sort after `after`, each as the JSON of a SaleHeader.
 * The sale whose number was searched sorts first.
 */
export async function selectSales(
  database: Database,
  query: SaleListQuery,
  after: SaleSortKey | undefined,
  today: IsoDate,
): Promise<Buffer[]> {
  const search = parseSaleSearch(query.search ?? '');
  const values: unknown[] = [];
  const bindValue = createValueBinder(values);
  const conditions = listFilterConditions(query, today, bindValue);
  if (after) {
    conditions.push(...listCursorConditions(after, search, bindValue));
  }
  // With the limit as a parameter, PostgreSQL would plan the prepared statement again for every request.
  const limit = `LIMIT ${query.limit + 1}`;
  if (query.search) {
    const { sql, isRare } = await buildSearchCondition(
      database,
      search,
      bindValue,
    );
    // Thousands of matches sort faster without their other columns. No index serves the order "sort_key + 0".
    const pageKeys = `SELECT ${isRare ? 'sort_key + 0' : 'sort_key'} AS key
      FROM sales WHERE ${joinConditions([...conditions, sql])} ORDER BY key ${limit}`;
    conditions.push(
      `sort_key = ANY (ARRAY(${pageKeys})) OR sale_number = ${bindValue(search.saleNumber)}`,
    );
  }
  const order = search.saleNumber
    ? `sale_number <> ${bindValue(search.saleNumber)}, sort_key`
    : 'sort_key';
  const clauses = `WHERE ${joinConditions(conditions)} ORDER BY ${order} ${limit}`;
  // A cache miss would run the search twice.
  if (query.search) {
    return selectHeaders(database, { clauses, values });
  }
  // The best plan for a condition depends on its value: a firm has 5 sales or 5,000.
  const statementName =
    conditions.length === 0 ? `selectSales ${limit}` : undefined;
  return selectCachedHeaders(database, { clauses, values }, statementName);
}

function listFilterConditions(
  query: SaleListQuery,
  today: IsoDate,
  bindValue: ValueBinder,
): string[] {
  const conditions: string[] = [];
  if (query.firmId) {
    conditions.push(`firm_id = ${bindValue(query.firmId)}`);
  }
  if (query.projectName) {
    conditions.push(
      `folded_project_name = ${bindValue(foldName(query.projectName))}`,
    );
  }
  if (query.warehouseId) {
    conditions.push(`warehouse_id = ${bindValue(query.warehouseId)}`);
  }
  if (query.status) {
    conditions.push(`status = ${bindValue(query.status)}`);
  }
  if (query.filter) {
    conditions.push(buildFilterCondition(query.filter, today, bindValue));
  }
  if (query.excludedStatuses) {
    conditions.push(`status <> ALL (${bindValue(query.excludedStatuses)})`);
  }
  return conditions;
}

function listCursorConditions(
  after: SaleSortKey,
  { saleNumber }: SaleSearch,
  bindValue: ValueBinder,
): string[] {
  // The sale with saleNumber led the first page whatever its sort_key, so every other sale follows it.
  const conditions = saleNumber
    ? [`sale_number <> ${bindValue(saleNumber)}`]
    : [];
  if (after.saleNumber !== saleNumber) {
    const sortValues = [after.status, after.deliveryDate, after.saleNumber];
    conditions.push(
      `sort_key > calculate_sale_sort_key(${sortValues.map(bindValue).join(', ')})`,
    );
  }
  return conditions;
}

function joinConditions(conditions: string[]): string {
  return conditions.map(condition => `(${condition})`).join(' AND ') || 'true';
}
