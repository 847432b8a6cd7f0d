import { z } from 'zod';

import type { IsoDate } from '../common/dates';
import {
  dateSchema,
  decimalSchema,
  idSchema,
  nameSchema,
  occurredAtSchema,
  optionalNameSchema,
  optionalNoteSchema,
  positiveAmountSchema,
  shortTextSchema,
} from '../common/fields';
import { MAX_LINES_PER_SALE } from '../common/limits';
import { pageQuerySchema } from '../common/pagination';
import { expectedValuesSchema } from '../common/recordChanges';
import { SALE_FILTERS } from './saleFilters';
import { saleLineInputSchema } from './saleLines';
import { FOLLOW_UP_KINDS } from './sales';
import { SALE_STATUSES } from './saleStatus';

export function hasValidRentalPeriod(sale: {
  deliveryDate: IsoDate;
  returnDueDate?: IsoDate | null;
}): boolean {
  return !sale.returnDueDate || sale.returnDueDate >= sale.deliveryDate;
}

export const saleFieldsSchema = z.object({
  firmId: idSchema.optional(),
  /** Used when firmId is absent. Reuses the firm of that name if one exists. */
  newFirmName: nameSchema.optional(),
  projectName: nameSchema,
  contactName: optionalNameSchema,
  deliveryAddress: optionalNoteSchema,
  deliveryDate: dateSchema,
  returnDueDate: dateSchema.nullish(),
  warehouseId: idSchema,
  offeredAmount: positiveAmountSchema.nullish(),
  depositAmount: positiveAmountSchema.nullish(),
});

export type SaleFields = z.output<typeof saleFieldsSchema>;

export const saleInputSchema = saleFieldsSchema
  .extend({
    id: idSchema.optional(),
    occurredAt: occurredAtSchema,
    /** A sale that had projectName on the author's phone. The new sale follows a rename of its project. */
    projectSaleId: idSchema.optional(),
    followUp: z
      .object({ parentSaleId: idSchema, kind: z.enum(FOLLOW_UP_KINDS) })
      .optional(),
    lines: z
      .array(saleLineInputSchema)
      .max(MAX_LINES_PER_SALE, 'too_many_lines')
      .optional(),
  })
  .refine(
    input => input.firmId !== undefined || input.newFirmName !== undefined,
    {
      path: ['firmId'],
      error: 'required',
      // By default zod skips a refinement once any field is invalid.
      when: ({ issues }) => issues.every(issue => issue.path?.length),
    },
  )
  .refine(hasValidRentalPeriod, {
    path: ['returnDueDate'],
    error: 'return_before_delivery',
  });
export type SaleInput = z.output<typeof saleInputSchema>;

export const saleChangesSchema = saleFieldsSchema.partial().extend({
  depositReturnedDate: dateSchema.nullish(),
  expectedValues: expectedValuesSchema,
});
export type SaleChanges = z.output<typeof saleChangesSchema>;

export const saleListQuerySchema = pageQuerySchema.extend({
  search: shortTextSchema.optional(),
  firmId: idSchema.optional(),
  /** Compared by foldName. With firmId it selects one project. */
  projectName: shortTextSchema.optional(),
  warehouseId: idSchema.optional(),
  status: z.enum(SALE_STATUSES).optional(),
  /** Separated by commas. */
  excludedStatuses: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(z.enum(SALE_STATUSES)))
    .optional(),
  filter: z.enum(SALE_FILTERS).optional(),
});
export type SaleListQuery = z.output<typeof saleListQuerySchema>;

export const markSentInputSchema = z.object({
  occurredAt: occurredAtSchema,
  expectedQuoteTotal: decimalSchema.optional(),
});
export type MarkSentInput = z.output<typeof markSentInputSchema>;

export const dispatchInputSchema = z.object({ occurredAt: occurredAtSchema });
export type DispatchInput = z.output<typeof dispatchInputSchema>;

export const saleDeletionQuerySchema = z.object({
  expectedLineCount: z.coerce.number().int().min(0).optional(),
  expectedQuoteTotal: decimalSchema.optional(),
  /** Whether the sale had a quoteSentAt. */
  expectedQuoteSent: z.stringbool().optional(),
  expectedContentChecksum: z.coerce.number().int().optional(),
});
export type SaleDeletionQuery = z.output<typeof saleDeletionQuerySchema>;

export const cancelInputSchema = z.object({
  occurredAt: occurredAtSchema,
  expectedStatus: z.enum(SALE_STATUSES).optional(),
  wasDispatched: z.boolean().optional(),
});
export type CancelInput = z.output<typeof cancelInputSchema>;

export const approvalInputSchema = z.object({
  occurredAt: occurredAtSchema,
  approvedAmount: positiveAmountSchema,
  expectedQuoteTotal: decimalSchema.optional(),
  expectedOfferedAmount: decimalSchema.nullish(),
  expectedApprovedAmount: decimalSchema.optional(),
});
export type ApprovalInput = z.output<typeof approvalInputSchema>;
