import { z } from 'zod';

import { idSchema, languageSchema } from '../common/fields';
import { saleLineSchema } from '../sales/saleLines';
import { saleHeaderSchema } from '../sales/sales';

/** The last unit price of an item, with the sale that it came from. */
export const lastPriceSchema = z.object({
  unitPrice: z.string(),
  firmId: z.uuid(),
  firmName: z.string(),
  saleNumber: z.int(),
  deliveryDate: z.iso.date(),
  /** A copy that release 1.0.0 cached on a phone lacks it. */
  returnDueDate: z.iso.date().nullish(),
});
export type LastPrice = z.output<typeof lastPriceSchema>;

const itemSuggestionSchema = z.object({
  itemName: z.string(),
  /** Absent for a service and for a classifier label that is not an item. */
  itemId: z.uuid().optional(),
  /** Whether the photo probably shows this item, or only resembles it. Absent for a new name. */
  isLikelyMatch: z.boolean().optional(),
  /** An earlier photo with this name; null for a classifier label. */
  examplePhotoKey: z.uuid().nullable(),
  lastPrice: lastPriceSchema.nullable(),
  /** Whether the last line with this name is a service. Absent means false. */
  isService: z.boolean().optional(),
  /** The last one that was entered for this name. */
  replacementValue: z.string().nullish(),
  /** Of a known item that has been rented: the last sale with this name. */
  lastSaleNumber: z.int().optional(),
  // As in an Item, but absent when empty.
  aliases: z.array(z.string()).optional(),
  ownedQuantity: z.int().optional(),
  listPrice: z.string().optional(),
});
export type ItemSuggestion = z.output<typeof itemSuggestionSchema>;

/** What a name remembers besides its price. It is the same for every firm. */
export type ItemDetails = Pick<
  ItemSuggestion,
  'isService' | 'replacementValue'
>;

export const itemNameRequestSchema = z.object({
  photoKey: idSchema,
  language: languageSchema.default('en'),
  /** The firm whose last price is preferred. */
  firmId: idSchema.optional(),
});
export type ItemNameRequest = z.output<typeof itemNameRequestSchema>;

export const itemNameResponseSchema = z.object({
  suggestedNames: z.array(z.string()),
  /** The same names in the same order, with their photos and prices. */
  suggestions: z.array(itemSuggestionSchema),
});
export type ItemNameResponse = z.output<typeof itemNameResponseSchema>;

export const knownItemsQuerySchema = z.object({ firmId: idSchema.optional() });

/** Earlier item names for completion on the phone, most recently used first. */
export const knownItemsSchema = z.object({
  items: z.array(itemSuggestionSchema),
});
export type KnownItems = z.output<typeof knownItemsSchema>;

export const returnMatchRequestSchema = z.object({
  photoKey: idSchema,
  saleId: idSchema,
  /** Other sales whose lines are candidates too, such as the project's open deliveries. An unknown id is ignored. */
  additionalSaleIds: z.array(idSchema).optional(),
  /** Lines that the phone has checked in but not yet saved; they rank after the lines still out. */
  checkedSaleLineIds: z.array(idSchema).optional(),
});
export type ReturnMatchRequest = z.output<typeof returnMatchRequestSchema>;

export const returnMatchSchema = z.object({
  saleLineId: z.uuid().nullable(),
  candidateSaleLineIds: z.array(z.uuid()),
  isConfidentMatch: z.boolean(),
  /** True when the photo resembles no line; the candidates are then only the least unlike. Absent means false. */
  isUnmatched: z.boolean().optional(),
});
export type ReturnMatch = z.output<typeof returnMatchSchema>;

export const photoSearchRequestSchema = z.object({ photoKey: idSchema });

/**
 * From the strongest evidence to the weakest: the line's photo was recognised; the line has the name of a
 * recognised photo; the line's photo is only similar.
 */
export const MATCH_KINDS = ['bestMatch', 'sameName', 'lookAlike'] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

const rentalMatchSchema = z.object({
  sale: saleHeaderSchema,
  line: saleLineSchema,
  matchKind: z.enum(MATCH_KINDS),
  isOutstanding: z.boolean(),
  missingQty: z.int(),
});
export type RentalMatch = z.output<typeof rentalMatchSchema>;

export const photoSearchResultSchema = z.object({
  /** In the order of MATCH_KINDS. */
  matches: z.array(rentalMatchSchema),
});
export type PhotoSearchResult = z.output<typeof photoSearchResultSchema>;
