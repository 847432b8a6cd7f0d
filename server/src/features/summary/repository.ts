import {
  APPROVED_STATUSES,
  type IsoMonth,
  subtractMoney,
  type Summary,
  sumMoney,
} from '@kulis/domain';

import { buildMonthCondition } from '../../db/monthCondition';
import type { Database } from '../../db/pool';

const TOP_FIRM_COUNT = 5;

/** One statement, so the warehouse rows and the top firms come from the same snapshot. */
export async function getSummary(
  database: Database,
  month: IsoMonth,
): Promise<Summary> {
  // Amounts are cast to text because a numeric inside JSON would be parsed as a float.
  const { rows } = await database.query<
    Pick<Summary, 'warehouses' | 'topFirms'>
  >({
    name: 'getSummary',
    text: `WITH month_sales AS (
       SELECT warehouse_id, firm_id, approved_amount
       FROM sales
       WHERE ${buildMonthCondition('delivery_date', '$1')} AND status = ANY ($2)
     ), month_expenses AS MATERIALIZED (
       SELECT warehouse_id, amount FROM expenses WHERE ${buildMonthCondition('date', '$1')}
     ), warehouse_totals AS MATERIALIZED (
       SELECT id, name, is_archived,
         (SELECT coalesce(sum(approved_amount), 0.00) FROM month_sales WHERE warehouse_id = warehouses.id) AS sales_total,
         (SELECT coalesce(sum(amount), 0.00) FROM month_expenses WHERE warehouse_id = warehouses.id) AS expense_total
       FROM warehouses
     ), top_firms AS (
       SELECT id, name, sales_total
       FROM (
         SELECT firm_id AS id, sum(approved_amount) AS sales_total
         FROM month_sales
         GROUP BY firm_id
         ORDER BY sales_total DESC
         FETCH FIRST ${TOP_FIRM_COUNT} ROWS WITH TIES
       ) AS firm_totals
       JOIN firms USING (id)
       ORDER BY sales_total DESC, name
       LIMIT ${TOP_FIRM_COUNT}
     )
     SELECT
       (SELECT coalesce(json_agg(json_build_object(
          'id', id, 'name', name, 'salesTotal', sales_total::text, 'expenseTotal', expense_total::text,
          'netAmount', (sales_total - expense_total)::text) ORDER BY name), '[]')
        FROM warehouse_totals
        WHERE NOT is_archived OR sales_total > 0 OR expense_total > 0) AS warehouses,
       (SELECT coalesce(json_agg(json_build_object(
          'id', id, 'name', name, 'salesTotal', sales_total::text) ORDER BY sales_total DESC, name), '[]')
        FROM top_firms) AS "topFirms"`,
    values: [`${month}-01`, APPROVED_STATUSES],
  });
  const { warehouses, topFirms } = rows[0];
  const salesTotal = sumMoney(warehouses.map(row => row.salesTotal));
  const expenseTotal = sumMoney(warehouses.map(row => row.expenseTotal));
  const netAmount = subtractMoney(salesTotal, expenseTotal);
  return { month, salesTotal, expenseTotal, netAmount, warehouses, topFirms };
}
