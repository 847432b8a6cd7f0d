import type { z } from 'zod';

import {
  createTypedAmountSchema,
  type Expense,
  expenseFieldsSchema,
  foldName,
  formatAmount,
  getMonth,
  hasFields,
  type IsoDate,
  type IsoMonth,
  type Language,
  matchesSearch,
} from '@kulis/domain';
import type { PickChanges } from '@kulis/app/src/forms';
import type { EditedRecord } from '@kulis/app/src/forms/useEditedRecord';

import type { ExpenseOperation } from './writeHandlers';

/** amount is the typed text in the form, and Money once parsed. */
export type ExpenseFormValues = z.output<typeof expenseFieldsSchema>;

export function createExpenseFormSchema(
  language: Language,
): z.ZodType<ExpenseFormValues, ExpenseFormValues> {
  return expenseFieldsSchema.extend({
    amount: createTypedAmountSchema(language).pipe(
      expenseFieldsSchema.shape.amount,
    ),
  });
}

/** The date is in the month that the user is looking at, so that the saved expense appears there. */
export function createEmptyExpenseValues(
  month: IsoMonth,
  today: IsoDate,
  warehouseId: string,
): ExpenseFormValues {
  const date = getMonth(today) === month ? today : `${month}-01`;
  return { amount: '', category: '', date, warehouseId, note: '' };
}

export function getExpenseValues(
  expense: Expense,
  language: Language,
): ExpenseFormValues {
  const { amount, category, date, warehouseId, note } = expense;
  return {
    amount: formatAmount(amount, language),
    category,
    date,
    warehouseId,
    note: note ?? '',
  };
}

/** Returns null when nothing has changed. */
export function buildExpenseOperation(
  fields: ExpenseFormValues,
  {
    id: expenseId,
    baseRecord,
  }: Pick<EditedRecord<Expense>, 'id' | 'baseRecord'>,
  warehouseName: string,
  pickChanges: PickChanges,
): ExpenseOperation | null {
  if (!baseRecord) {
    return { type: 'createExpense', expenseId, body: fields, warehouseName };
  }
  const body = pickChanges(fields);
  return hasFields(body)
    ? { type: 'updateExpense', expenseId, body, warehouseName }
    : null;
}

/** Lists each category once, in its first spelling. typedText narrows the list until it equals a category. */
export function listCategoryOptions(
  categories: string[],
  typedText: string,
): string[] {
  const categoriesByFoldedName = new Map<string, string>();
  for (const category of categories) {
    if (!categoriesByFoldedName.has(foldName(category))) {
      categoriesByFoldedName.set(foldName(category), category);
    }
  }
  const options = [...categoriesByFoldedName.values()];
  return categoriesByFoldedName.has(foldName(typedText))
    ? options
    : options.filter(category => matchesSearch(category, typedText));
}
