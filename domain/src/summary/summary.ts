import { z } from 'zod';

import { createErrorParameters, monthSchema } from '../common/fields';

export const summaryQuerySchema = z.object({ month: monthSchema });

const totalsSchema = z.object({
  salesTotal: z.string(),
  expenseTotal: z.string(),
  netAmount: z.string(),
});

export const summarySchema = totalsSchema.extend({
  month: z.string(),
  warehouses: z.array(totalsSchema.extend({ id: z.uuid(), name: z.string() })),
  topFirms: z.array(
    z.object({ id: z.uuid(), name: z.string(), salesTotal: z.string() }),
  ),
});
export type Summary = z.output<typeof summarySchema>;

export const yearSummaryQuerySchema = z.object({
  year: z.string(createErrorParameters('invalid')).regex(/^20\d\d$/),
});

export const yearSummarySchema = totalsSchema.extend({
  year: z.string(),
  /** January to December. */
  months: z.array(
    totalsSchema.omit({ netAmount: true }).extend({ month: z.string() }),
  ),
});
export type YearSummary = z.output<typeof yearSummarySchema>;
