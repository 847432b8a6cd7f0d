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
import { buildFilterCondition } from './filterConditions';
import { SALE_HEADER_COLUMNS } from './repository';
import { buildSearchCondition, type ValueBinder } from './searchConditions';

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

/** Returns up to query.limit + 1 sales that sort after `after`. The sale whose number was searched sorts first. */
export async function selectSales(
  database: Database,
  query: SaleListQuery,
  after: SaleSortKey | undefined,
  today: IsoDate,
): Promise<SaleHeader[]> {
  const search = parseSaleSearch(query.search ?? '');
  const values: unknown[] = [query.limit + 1];
  const bindValue: ValueBinder = value => `$${values.push(value)}`;
  const conditions = listFilterConditions(query, today, bindValue);
  if (query.search) {
    conditions.push(await buildSearchCondition(database, search, bindValue));
  }
  if (after) {
    conditions.push(...listCursorConditions(after, search, bindValue));
  }
  const order = search.saleNumber
    ? `sale_number <> ${bindValue(search.saleNumber)}, sort_key`
    : 'sort_key';
  const { rows } = await database.query<SaleHeader>(
    `SELECT ${SALE_HEADER_COLUMNS} FROM sales WHERE ${joinConditions(conditions)} ORDER BY ${order} LIMIT $1`,
    values,
  );
  return rows;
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
