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
  const { rows } = await database.query<SaleHeader>(
    `SELECT ${SALE_HEADER_COLUMNS}
     FROM sales
     JOIN firms ON firms.id = sales.firm_id
     WHERE concat(firms.search_text, ' ', sales.search_text, ' #', sale_number) LIKE ALL ($1)
       AND ($2::uuid IS NULL OR warehouse_id = $2)
       AND ($3::sale_status IS NULL OR status = $3)
       AND CASE $4::text
         WHEN 'outstanding' THEN dispatched_at IS NOT NULL AND returned_at IS NULL
         WHEN 'overdue' THEN dispatched_at IS NOT NULL AND returned_at IS NULL AND return_due_date < $5
         WHEN 'active' THEN returned_at IS NULL AND (
           status <= 'OnRent' OR dispatched_at IS NOT NULL
           OR status = 'Invoiced' AND follow_up_kind IS DISTINCT FROM 'DamageCharge')
         ELSE true
       END
       AND ($6::sale_status IS NULL OR status > $6 OR status = $6 AND (delivery_date, sale_number) < ($7, $8))
     ORDER BY status, delivery_date DESC, sale_number DESC
     LIMIT $9`,
    [
      buildLikePatterns(query.search),
      query.warehouseId,
      query.status,
      query.filter,
      today,
      after?.status,
      after?.deliveryDate,
      after?.saleNumber,
      query.limit + 1,
    ],
  );
  return rows;
}
