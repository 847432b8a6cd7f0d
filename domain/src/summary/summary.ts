import { z } from 'zod';

import { monthSchema } from '../common/fields';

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
