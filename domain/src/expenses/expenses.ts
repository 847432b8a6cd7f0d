import { z } from 'zod';

import {
  dateSchema,
  idSchema,
  monthSchema,
  nameSchema,
  optionalNoteSchema,
  positiveAmountSchema,
} from '../common/fields';
import { pageQuerySchema } from '../common/pagination';
import { expectedValuesSchema } from '../common/recordChanges';

export const expenseSchema = z.object({
  id: z.uuid(),
  warehouseId: z.uuid(),
  warehouseName: z.string(),
  date: z.iso.date(),
  category: z.string(),
  amount: z.string(),
  note: z.string().nullable(),
});
export type Expense = z.output<typeof expenseSchema>;

export const expenseFieldsSchema = z.object({
  warehouseId: idSchema,
  date: dateSchema,
  category: nameSchema,
  amount: positiveAmountSchema,
  note: optionalNoteSchema,
});

export const expenseInputSchema = expenseFieldsSchema.extend({
  id: idSchema.optional(),
});
export type ExpenseInput = z.output<typeof expenseInputSchema>;

export const expenseChangesSchema = expenseFieldsSchema
  .partial()
  .extend({ expectedValues: expectedValuesSchema });
export type ExpenseChanges = z.output<typeof expenseChangesSchema>;

export const expenseListQuerySchema = pageQuerySchema.extend({
  month: monthSchema.optional(),
});
export type ExpenseListQuery = z.output<typeof expenseListQuerySchema>;

/** Earlier categories, most used first. */
export const expenseCategoriesSchema = z.object({
  categories: z.array(z.string()),
});
export type ExpenseCategories = z.output<typeof expenseCategoriesSchema>;
