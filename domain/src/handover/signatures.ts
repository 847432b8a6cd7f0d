import { z } from 'zod';

import {
  createErrorParameters,
  dateSchema,
  decimalSchema,
  haveDistinctLineIds,
  idSchema,
  nameSchema,
  occurredAtSchema,
  optionalNameSchema,
  optionalNoteSchema,
  shortTextSchema,
} from '../common/fields';
import { MAX_LINES_PER_SALE, MAX_QUANTITY } from '../common/limits';
import { saleLineFieldsSchema } from '../sales/saleLines';

/** The coordinate system of a signature's path. */
export const SIGNATURE_CANVAS = { width: 900, height: 540, strokeWidth: 7 };
/** About 2,500 points, or 40 seconds of drawing. */
export const MAX_SIGNATURE_PATH_LENGTH = 20_000;

/** An SVG path of straight segments, such as "M10 20L30 45L60 20". A single dot is not a signature. */
export const signaturePathSchema = z
  .string(createErrorParameters('invalid'))
  .max(MAX_SIGNATURE_PATH_LENGTH, { abort: true })
  .regex(/^(M\d{1,3} \d{1,3}(L\d{1,3} \d{1,3})+)+$/, { abort: true })
  .refine(path => new Set(path.slice(1).split(/[ML]/)).size > 1, 'required');

const handoverLineSchema = saleLineFieldsSchema
  .pick({
    quantity: true,
    photoKey: true,
    groupName: true,
    note: true,
    replacementValue: true,
  })
  .extend({
    saleLineId: idSchema,
    /** Within the line's own sale. */
    lineNumber: z.int().min(1).max(MAX_LINES_PER_SALE),
    itemName: shortTextSchema,
    /** The line's units that were signed for before. `quantity` comes on top of them. */
    previousQuantity: z.int().min(0).max(MAX_QUANTITY).default(0),
    /** Set on a line of an AddItems sale. Its saleNumber is null while that sale is only on a phone. */
    addedSale: z
      .object({ id: idSchema, saleNumber: z.int().min(1).nullable() })
      .nullish(),
  });
export type HandoverLine = z.output<typeof handoverLineSchema>;

/** Everything that the signer is shown. It is stored as it is, and never compared with the sale. */
const handoverContentSchema = z.object({
  lines: z
    .array(handoverLineSchema)
    .min(1, 'required')
    .refine(haveDistinctLineIds, 'duplicate'),
  firmName: optionalNameSchema,
  deliveryDate: dateSchema,
  returnDueDate: dateSchema.nullable().default(null),
  depositAmount: decimalSchema.nullish(),
  terms: optionalNoteSchema,
});
export type HandoverContent = z.output<typeof handoverContentSchema>;

export const signatureInputSchema = z.object({
  id: idSchema.optional(),
  occurredAt: occurredAtSchema,
  signerName: nameSchema,
  path: signaturePathSchema,
  content: handoverContentSchema,
});
export type SignatureInput = z.output<typeof signatureInputSchema>;

/** Of the content, a sale's detail has only what tells the signed units from the others. */
export const signatureSchema = z.object({
  id: z.uuid(),
  signerName: z.string(),
  path: z.string(),
  signedAt: z.iso.datetime(),
  /** The user whose phone took the signature. */
  authorName: z.string(),
  lines: z.array(
    z.object({
      saleLineId: z.uuid(),
      quantity: z.int(),
      previousQuantity: z.int(),
    }),
  ),
});
export type Signature = z.output<typeof signatureSchema>;

export type SignedHandover = Omit<Signature, 'lines'> & HandoverContent;
