import {
  COUNTED_SALE_FILTERS,
  type IsoDate,
  type SaleCounts,
} from '@kulis/domain';

import type { Database } from '../../db/pool';
import { createValueBinder } from '../../db/queryValues';
import { buildFilterCondition, IS_ACTIVE } from './filterConditions';

export async function countSalesByFilter(
  database: Database,
  warehouseId: string | undefined,
  today: IsoDate,
): Promise<SaleCounts> {
  const values: unknown[] = [warehouseId];
  const bindValue = createValueBinder(values);
  const counts = COUNTED_SALE_FILTERS.map(
    filter =>
      `count(*) FILTER (WHERE ${buildFilterCondition(filter, today, bindValue)})::integer AS "${filter}"`,
  );
  const { rows } = await database.query<SaleCounts>(
    `SELECT ${counts.join(', ')} FROM sales WHERE (${IS_ACTIVE}) AND ($1::uuid IS NULL OR warehouse_id = $1)`,
    values,
  );
  return rows[0];
}
