/** Returns the condition that dateColumn lies in the month that starts on firstDay. Both are SQL expressions. */
export function buildMonthCondition(
  dateColumn: string,
  firstDay: string,
): string {
  return `${dateColumn} >= ${firstDay}::date AND ${dateColumn} < ${firstDay} + interval '1 month'`;
}
