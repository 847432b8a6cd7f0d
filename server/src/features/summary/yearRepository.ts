import {
  APPROVED_STATUSES,
  subtractMoney,
  sumMoney,
  type YearSummary,
} from '@kulis/domain';

import { buildMonthCondition } from '../../db/monthCondition';
import type { Database } from '../../db/pool';

export async function getYearSummary(
  database: Database,
  year: string,
): Promise<YearSummary> {
  const { rows: months } = await database.query<YearSummary['months'][number]>(
    `SELECT to_char(first_day, 'YYYY-MM') AS month,
       (SELECT coalesce(sum(approved_amount), 0.00) FROM sales
        WHERE ${buildMonthCondition('delivery_date', 'first_day')} AND status = ANY ($2)) AS "salesTotal",
       (SELECT coalesce(sum(amount), 0.00) FROM expenses
        WHERE ${buildMonthCondition('date', 'first_day')}) AS "expenseTotal"
     FROM generate_series(1, 12) AS month_number, make_date($1, month_number, 1) AS first_day
     ORDER BY month_number`,
    [year, APPROVED_STATUSES],
  );
  const salesTotal = sumMoney(months.map(month => month.salesTotal));
  const expenseTotal = sumMoney(months.map(month => month.expenseTotal));
  const netAmount = subtractMoney(salesTotal, expenseTotal);
  return { year, salesTotal, expenseTotal, netAmount, months };
}
