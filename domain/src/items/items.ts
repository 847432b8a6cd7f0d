import { z } from 'zod';

import { idSchema, nameSchema, shortTextSchema } from '../common/fields';
import { MAX_LINES_PER_SALE, MAX_OWNED_QUANTITY } from '../common/limits';
import { pageQuerySchema } from '../common/pagination';
import { expectedValuesSchema } from '../common/recordChanges';
import { foldName } from '../common/text';
import { lastPriceSchema } from '../suggestions/suggestions';
import { bookingSchema } from './bookings';

export const itemSchema = z.object({
  id: z.uuid(),
  itemName: z.string(),
  /** The folded names that lead to this item since a rename or a merge. */
  aliases: z.array(z.string()),
  /** Null until a manager or an import states it. */
  ownedQuantity: z.int().nullable(),
  outstandingQuantity: z.int(),
  coverPhotoKey: z.uuid().nullable(),
  /** Null when listPrice is newer than every priced sale. */
  lastPrice: lastPriceSchema.nullable(),
  /** The imported price, which applies while there is no lastPrice. */
  listPrice: z.string().nullable(),
  replacementValue: z.string().nullable(),
  /** When it last came back. Null while units are outstanding, and when none was ever dispatched. */
  lastUsedAt: z.iso.datetime().nullable(),
  isRetired: z.boolean(),
  /** Its share of the approved amounts. Only managers get it. */
  earnedAmount: z.string().optional(),
});
export type Item = z.output<typeof itemSchema>;

const itemLossSchema = bookingSchema
  .pick({ saleId: true, firmName: true, projectName: true, deliveryDate: true })
  .extend({
    saleNumber: z.int(),
    saleLineId: z.uuid(),
    damagedQty: z.int(),
    missingQty: z.int(),
    note: z.string().nullable(),
    photoKey: z.uuid().nullable(),
  });
export type ItemLoss = z.output<typeof itemLossSchema>;

export const itemDetailSchema = itemSchema.extend({
  /** The latest photos of its lines, returns and purchases. */
  photoKeys: z.array(z.uuid()),
  /** Every booking: the outstanding ones by due date, then the others by delivery date. */
  bookings: z.array(bookingSchema),
  /** The latest prices, newest first. */
  prices: z.array(lastPriceSchema.extend({ saleId: z.uuid() })),
  /** The latest losses, newest first. The two totals also count the earlier ones. */
  losses: z.array(itemLossSchema),
  damagedQuantity: z.int(),
  missingQuantity: z.int(),
});
export type ItemDetail = z.output<typeof itemDetailSchema>;

export const ITEM_SORTS = ['name', 'recent', 'earnings', 'unused'] as const;
export type ItemSort = (typeof ITEM_SORTS)[number];
export const MANAGER_ITEM_SORTS: ItemSort[] = ['earnings', 'unused'];

export const itemListQuerySchema = pageQuerySchema.extend({
  search: shortTextSchema.optional(),
  sort: z.enum(ITEM_SORTS).default('name'),
  /** True lists the retired items instead of the others. */
  isRetired: z.stringbool().default(false),
});
export type ItemListQuery = z.output<typeof itemListQuerySchema>;

export const ownedQuantitySchema = z
  .int('invalid_owned_quantity')
  .min(0)
  .max(MAX_OWNED_QUANTITY);

export const itemChangesSchema = z.object({
  itemName: nameSchema.optional(),
  ownedQuantity: ownedQuantitySchema.nullish(),
  isRetired: z.boolean('invalid').optional(),
  expectedValues: expectedValuesSchema,
});
export type ItemChanges = z.output<typeof itemChangesSchema>;

export const itemMergeInputSchema = z.object({
  targetItemId: idSchema,
  /** Of the item that is merged away. */
  expectedValues: expectedValuesSchema,
});
export type ItemMergeInput = z.output<typeof itemMergeInputSchema>;

export const availabilityRequestSchema = z.object({
  itemNames: z.array(shortTextSchema).max(MAX_LINES_PER_SALE, 'too_many_lines'),
});

const itemStockSchema = itemDetailSchema.pick({
  id: true,
  itemName: true,
  aliases: true,
  ownedQuantity: true,
  isRetired: true,
  bookings: true,
});
export type ItemStock = z.output<typeof itemStockSchema>;

export const availabilityResponseSchema = z.object({
  /** Each item that one of the names leads to, once. */
  items: z.array(itemStockSchema),
});
export type AvailabilityResponse = z.output<typeof availabilityResponseSchema>;

/** A line belongs to the item when its folded name is one of these. */
export function listItemNames(item: {
  itemName: string;
  aliases?: string[];
}): string[] {
  return [foldName(item.itemName), ...(item.aliases ?? [])];
}
