import { type Expense, getMonth, type IsoMonth } from '@kulis/domain';
import {
  applyRecordWrites,
  type LocalRecord,
} from '@kulis/app/src/sync/pendingRecords';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

export type LocalExpense = LocalRecord<Expense>;

export function applyExpenseWrites(
  expenses: Expense[],
  writes: PendingWrite[],
): LocalExpense[] {
  const expenseWrites = writes.filter(
    write => write.partitionType === 'expense',
  );
  return applyRecordWrites(expenses, expenseWrites, applyExpenseWrite);
}

/** Returns the expenses of the month, newest date first. */
export function selectMonthExpenses(
  expenses: LocalExpense[],
  month: IsoMonth,
): LocalExpense[] {
  return expenses
    .filter(expense => getMonth(expense.date) === month)
    .sort((left, right) => Date.parse(right.date) - Date.parse(left.date));
}

function applyExpenseWrite(
  expense: Expense | undefined,
  { operation }: PendingWrite,
): Expense | undefined {
  if (operation.type === 'createExpense') {
    const { expenseId: id, body, warehouseName } = operation;
    return { note: null, ...body, id, warehouseName };
  }
  return expense && operation.type === 'updateExpense'
    ? { ...expense, ...operation.body, warehouseName: operation.warehouseName }
    : undefined;
}
