import { z } from 'zod';

import {
  idSchema,
  nameSchema,
  optionalNameSchema,
  optionalNoteSchema,
  shortTextSchema,
} from '../common/fields';
import { pageQuerySchema } from '../common/pagination';
import { expectedValuesSchema } from '../common/recordChanges';

export const warehouseSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  isArchived: z.boolean(),
});
export type Warehouse = z.output<typeof warehouseSchema>;

export const warehouseFieldsSchema = z.object({ name: nameSchema });

export const warehouseInputSchema = warehouseFieldsSchema.extend({
  id: idSchema.optional(),
});
export type WarehouseInput = z.output<typeof warehouseInputSchema>;

export const warehouseChangesSchema = warehouseFieldsSchema
  .extend({ isArchived: z.boolean() })
  .partial()
  .extend({ expectedValues: expectedValuesSchema });
export type WarehouseChanges = z.output<typeof warehouseChangesSchema>;

export const firmSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  taxOffice: z.string().nullable(),
  taxNo: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  billingAddress: z.string().nullable(),
  isArchived: z.boolean(),
});
export type Firm = z.output<typeof firmSchema>;

export const firmFieldsSchema = z.object({
  name: nameSchema,
  taxOffice: optionalNameSchema,
  taxNo: optionalNameSchema,
  phone: optionalNameSchema,
  email: optionalNameSchema.refine(
    email => !email || z.regexes.unicodeEmail.test(email),
    'invalid_email',
  ),
  billingAddress: optionalNoteSchema,
});

export const firmInputSchema = firmFieldsSchema.extend({
  id: idSchema.optional(),
});
export type FirmInput = z.output<typeof firmInputSchema>;

export const firmChangesSchema = firmFieldsSchema
  .extend({ isArchived: z.boolean() })
  .partial()
  .extend({ expectedValues: expectedValuesSchema });
export type FirmChanges = z.output<typeof firmChangesSchema>;

export const firmListQuerySchema = pageQuerySchema.extend({
  search: shortTextSchema.optional(),
});
export type FirmListQuery = z.output<typeof firmListQuerySchema>;

const namedReferenceSchema = z.object({ id: z.uuid(), name: z.string() });
export type NamedReference = z.output<typeof namedReferenceSchema>;

/** Staff call the firm, so they get its phone, if it has one. */
const listedFirmSchema = namedReferenceSchema.extend({
  phone: z.string().nullish(),
});

const mergedFirmSchema = namedReferenceSchema.extend({
  targetFirmId: z.uuid(),
});
export type MergedFirm = z.output<typeof mergedFirmSchema>;

/** What every user's pickers need. The archived records are listed apart, so that a field can mark them. */
export const referenceDataSchema = z.object({
  firms: z.array(listedFirmSchema),
  warehouses: z.array(namedReferenceSchema),
  archivedFirms: z.array(listedFirmSchema),
  archivedWarehouses: z.array(namedReferenceSchema),
  /** The ids and names that now stand for another firm. A copy that an earlier release cached lacks it. */
  mergedFirms: z.array(mergedFirmSchema).optional(),
  businessTimeZone: z.string(),
  /** The company profile's VAT percentage. While it is set, amount labels say that they exclude VAT. */
  vatRate: z.string().nullable(),
  /** The company profile's terms, which a signer is shown. A copy that release 1.0.0 cached lacks them. */
  terms: z.string().nullish(),
});
export type ReferenceData = z.output<typeof referenceDataSchema>;
