import { z } from 'zod';

import {
  companyProfileSchema,
  ERROR_STATUSES,
  expectedValuesSchema,
  expenseSchema,
  FIELD_ERROR_DESCRIPTIONS,
  firmSchema,
  invoiceListItemSchema,
  invoiceWriteResponseSchema,
  itemSchema,
  paymentSchema,
  purchaseSchema,
  returnLineSchema,
  saleDetailSchema,
  saleHeaderSchema,
  saleLineSchema,
  saleWriteResponseSchema,
  sessionSchema,
  warehouseSchema,
} from '@kulis/domain';

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES)),
  message: z.string(),
  fieldErrors: z
    .record(z.string(), z.enum(Object.keys(FIELD_ERROR_DESCRIPTIONS)))
    .optional(),
  conflictingLines: z.array(returnLineSchema).optional(),
  conflictingSaleIds: z.array(z.uuid()).optional(),
  currentValues: expectedValuesSchema,
  existingId: z.uuid().optional(),
});

// Invoice and ReturnCheck stay inline: the generator writes a nullable reference as an allOf that rejects null.
const COMPONENT_SCHEMAS: Record<string, z.ZodType> = {
  CompanyProfile: companyProfileSchema,
  Error: errorBodySchema,
  Expense: expenseSchema,
  Firm: firmSchema,
  InvoiceListItem: invoiceListItemSchema,
  InvoiceWriteResponse: invoiceWriteResponseSchema,
  Item: itemSchema,
  Payment: paymentSchema,
  Purchase: purchaseSchema,
  ReturnLine: returnLineSchema,
  SaleDetail: saleDetailSchema,
  SaleHeader: saleHeaderSchema,
  SaleLine: saleLineSchema,
  SaleWriteResponse: saleWriteResponseSchema,
  Session: sessionSchema,
  Warehouse: warehouseSchema,
};

/** Gives the shared schemas an id, so that the document references them instead of repeating them. */
export function registerComponentSchemas(): z.ZodType[] {
  for (const [id, schema] of Object.entries(COMPONENT_SCHEMAS)) {
    z.globalRegistry.add(schema, { id });
  }
  return Object.values(COMPONENT_SCHEMAS);
}
