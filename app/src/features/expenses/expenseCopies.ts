import { v5 as deriveUuid } from 'uuid';

import {
  addDays,
  addMonths,
  type Expense,
  foldName,
  foldSearchText,
  type IsoDate,
  type IsoMonth,
} from '@kulis/domain';

/** The folded words for rent and wages. "Kiralama", the hire of something, is not one. */
const RECURRING_CATEGORY =
  /\b(rent|wages?|salary|salaries|payroll|kira(si|lar|lari)?|aidat\w*|maas\w*|ucretler|personel|sgk)\b/;

export interface ExpenseCopy {
  /** The new expense. */
  expense: Expense;
  /** True for rent and wages, unless the month has that category in that warehouse already. */
  isProposed: boolean;
}

/** Returns a copy in `month` of each of lastExpenses that monthExpenses does not contain yet, proposed ones first. */
export function listExpenseCopies(
  lastExpenses: Expense[],
  monthExpenses: Expense[],
  month: IsoMonth,
): ExpenseCopy[] {
  const copies = lastExpenses.map(expense => ({
    ...expense,
    // Every phone derives the same id, so the server stores a copy only once.
    id: deriveUuid(`${expense.id}/${month}`, deriveUuid.URL),
    date: moveDateToMonth(expense.date, month),
  }));
  const existingIds = new Set(monthExpenses.map(expense => expense.id));
  const existingCategories = new Set(monthExpenses.map(getCategoryKey));
  return copies
    .filter(expense => !existingIds.has(expense.id))
    .map(expense => ({
      expense,
      isProposed:
        RECURRING_CATEGORY.test(foldSearchText(expense.category)) &&
        !existingCategories.has(getCategoryKey(expense)),
    }))
    .sort((left, right) => Number(right.isProposed) - Number(left.isProposed));
}

function getCategoryKey({ warehouseId, category }: Expense): string {
  return `${warehouseId}/${foldName(category)}`;
}

/** A day that the month lacks becomes its last day. */
function moveDateToMonth(date: IsoDate, month: IsoMonth): IsoDate {
  const movedDate = month + date.slice(month.length);
  const lastDate = addDays(`${addMonths(month, 1)}-01`, -1);
  return movedDate < lastDate ? movedDate : lastDate;
}
