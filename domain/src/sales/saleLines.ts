import { z } from 'zod';

import {
  areDistinct,
  idSchema,
  nameSchema,
  optionalNameSchema,
  optionalNoteSchema,
  quantitySchema,
  unitPriceSchema,
} from '../common/fields';
import { MAX_LINES_PER_SALE, MAX_SUGGESTION_COUNT } from '../common/limits';
import { expectedValuesSchema } from '../common/recordChanges';

/** A repair and a replacement have different prices, so they are charged on separate lines. */
export const CHARGED_CONDITIONS = ['damaged', 'missing'] as const;
export type ChargedCondition = (typeof CHARGED_CONDITIONS)[number];

export const saleLineSchema = z.object({
  id: z.uuid(),
  saleId: z.uuid(),
  position: z.int(),
  itemName: z.string(),
  quantity: z.int(),
  unitPrice: z.string(),
  photoKey: z.uuid().nullable(),
  suggestedNames: z.array(z.string()),
  // A copy that release 1.0.0 cached on a phone lacks the fields below.
  /** A service, such as transport, is priced but never handed over or returned. */
  isService: z.boolean().optional(),
  groupName: z.string().nullish(),
  note: z.string().nullish(),
  /** The price of replacing one unit. */
  replacementValue: z.string().nullish(),
  /** The quantity, unless the loading list records fewer units; 0 for a service. */
  dispatchedQuantity: z.int().optional(),
  /** On a DamageCharge: the parent's line whose units this line bills. */
  chargedSaleLineId: z.uuid().nullish(),
  chargedCondition: z.enum(CHARGED_CONDITIONS).nullish(),
});
export type SaleLine = z.output<typeof saleLineSchema>;

export const saleLineFieldsSchema = z.object({
  itemName: nameSchema,
  quantity: quantitySchema,
  unitPrice: unitPriceSchema,
  photoKey: idSchema.nullish(),
  isService: z.boolean('invalid').optional(),
  groupName: optionalNameSchema,
  note: optionalNoteSchema,
  replacementValue: unitPriceSchema.nullish(),
});

export type SaleLineFields = z.output<typeof saleLineFieldsSchema>;

/** Returns what a user enters on a line, which is what a copy of the line takes. */
export function getEnteredLineFields(line: SaleLineFields): SaleLineFields {
  return {
    itemName: line.itemName,
    quantity: line.quantity,
    unitPrice: line.unitPrice,
    photoKey: line.photoKey,
    isService: line.isService,
    groupName: line.groupName,
    note: line.note,
    replacementValue: line.replacementValue,
  };
}

export const saleLineInputSchema = saleLineFieldsSchema
  .extend({
    id: idSchema.optional(),
    suggestedNames: z.array(nameSchema).max(MAX_SUGGESTION_COUNT).optional(),
    chargedSaleLineId: idSchema.nullish(),
    chargedCondition: z.enum(CHARGED_CONDITIONS, 'invalid').nullish(),
  })
  .refine(line => !line.chargedSaleLineId || line.chargedCondition, {
    path: ['chargedCondition'],
    error: 'required',
  })
  .refine(line => !line.chargedCondition || line.chargedSaleLineId, {
    path: ['chargedSaleLineId'],
    error: 'required',
  });
export type SaleLineInput = z.output<typeof saleLineInputSchema>;

export const saleLineChangesSchema = saleLineFieldsSchema
  .partial()
  .extend({ expectedValues: expectedValuesSchema });
export type SaleLineChanges = z.output<typeof saleLineChangesSchema>;

export const lineOrderInputSchema = z.object({
  saleLineIds: z
    .array(idSchema)
    .max(MAX_LINES_PER_SALE, 'too_many_lines')
    .refine(areDistinct, 'duplicate'),
});
export type LineOrderInput = z.output<typeof lineOrderInputSchema>;

/** Sorts lines by saleLineIds. Unlisted lines keep their order at the end; unknown ids are ignored. */
export function applyLineOrder<Line extends { id: string }>(
  lines: Line[],
  saleLineIds: string[],
): Line[] {
  const linesById = new Map(lines.map(line => [line.id, line]));
  const listedIds = new Set(saleLineIds);
  return [
    ...saleLineIds.flatMap(id => linesById.get(id) ?? []),
    ...lines.filter(line => !listedIds.has(line.id)),
  ];
}
