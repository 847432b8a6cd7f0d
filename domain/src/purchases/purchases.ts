import { z } from 'zod';

import {
  idSchema,
  nameSchema,
  optionalNoteSchema,
  quantitySchema,
  shortTextSchema,
} from '../common/fields';
import { pageQuerySchema } from '../common/pagination';
import { expectedValuesSchema } from '../common/recordChanges';

export const purchaseSchema = z.object({
  id: z.uuid(),
  saleId: z.uuid().nullable(),
  projectName: z.string(),
  /** The firm of the linked sale; null without one. */
  firmName: z.string().nullable(),
  itemName: z.string(),
  quantity: z.int(),
  warehouseId: z.uuid(),
  warehouseName: z.string(),
  photoKey: z.uuid(),
  note: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type Purchase = z.output<typeof purchaseSchema>;

export const purchaseFieldsSchema = z.object({
  saleId: idSchema.nullish(),
  /** A purchase linked to a sale takes the project name of that sale. */
  projectName: nameSchema.optional(),
  itemName: nameSchema,
  quantity: quantitySchema,
  warehouseId: idSchema,
  photoKey: idSchema,
  note: optionalNoteSchema,
});

export const purchaseInputSchema = purchaseFieldsSchema
  .extend({ id: idSchema.optional() })
  .refine(input => Boolean(input.saleId ?? input.projectName), {
    path: ['projectName'],
    error: 'required',
  });
export type PurchaseInput = z.output<typeof purchaseInputSchema>;

export const purchaseChangesSchema = purchaseFieldsSchema
  .partial()
  .extend({ expectedValues: expectedValuesSchema });
export type PurchaseChanges = z.output<typeof purchaseChangesSchema>;

export const purchaseListQuerySchema = pageQuerySchema.extend({
  search: shortTextSchema.optional(),
  /** Compared by foldName. */
  projectName: shortTextSchema.optional(),
  saleId: idSchema.optional(),
  warehouseId: idSchema.optional(),
});
export type PurchaseListQuery = z.output<typeof purchaseListQuerySchema>;
