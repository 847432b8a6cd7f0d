import { z } from 'zod';

import {
  createErrorParameters,
  haveDistinctLineIds,
  idSchema,
  occurredAtSchema,
  optionalNoteSchema,
} from '../common/fields';
import {
  MAX_LINES_PER_SALE,
  MAX_QUANTITY,
  MAX_RETURN_PHOTO_COUNT,
} from '../common/limits';

export const RETURN_CONDITIONS = ['ok', 'damaged', 'missing'] as const;
export type ReturnCondition = (typeof RETURN_CONDITIONS)[number];

export const returnLineSchema = z.object({
  saleLineId: z.uuid(),
  returnedQty: z.int(),
  damagedQty: z.int(),
  missingQty: z.int(),
  /** Null while the rest of the line is still out. */
  condition: z.enum(RETURN_CONDITIONS).nullable(),
  note: z.string().nullable(),
  photoKey: z.uuid().nullable(),
  /** The photos after photoKey; null when there are none. A copy that release 1.0.0 stored lacks it. */
  additionalPhotoKeys: z.array(z.uuid()).nullish(),
  version: z.int(),
});
export type ReturnLine = z.output<typeof returnLineSchema>;

export const returnCheckSchema = z.object({
  complete: z.boolean(),
  checkedBy: z.uuid(),
  checkedByName: z.string(),
  checkedAt: z.iso.datetime(),
  /** Only the lines that have been saved. */
  lines: z.array(returnLineSchema),
});
export type ReturnCheck = z.output<typeof returnCheckSchema>;

export const returnLineInputSchema = z.object({
  saleLineId: idSchema,
  returnedQty: z
    .int(createErrorParameters('invalid'))
    .min(0)
    .max(MAX_QUANTITY, 'returned_exceeds_sent'),
  damagedQty: z
    .int('invalid_damaged_quantity')
    .min(0)
    .max(MAX_QUANTITY)
    .optional(),
  condition: z
    .enum(RETURN_CONDITIONS, createErrorParameters('invalid'))
    .nullable(),
  note: optionalNoteSchema,
  photoKey: idSchema.nullish(),
  additionalPhotoKeys: z
    .array(idSchema)
    .max(MAX_RETURN_PHOTO_COUNT - 1, 'too_many_return_photos')
    .nullish(),
  /** What the author saw as having gone out. The loading list may have been corrected since. */
  seenDispatchedQuantity: z.int().min(1).max(MAX_QUANTITY).optional(),
  expectedVersion: z.int32().min(0).default(0),
});
export type ReturnLineInput = z.output<typeof returnLineInputSchema>;

export const returnCheckInputSchema = z.object({
  occurredAt: occurredAtSchema,
  lines: z
    .array(returnLineInputSchema)
    .min(1, 'required')
    .max(MAX_LINES_PER_SALE, 'too_many_lines')
    .refine(haveDistinctLineIds, 'duplicate'),
});
export type ReturnCheckInput = z.output<typeof returnCheckInputSchema>;
