import { z } from 'zod';

import {
  getBusinessDate,
  type IsoDate,
  type IsoTimestamp,
} from '../common/dates';
import {
  dateSchema,
  idSchema,
  nameSchema,
  positiveAmountSchema,
} from '../common/fields';
import { expectedValuesSchema } from '../common/recordChanges';
import { foldName } from '../common/text';
import type { SaleHeader } from '../sales/sales';

export const invoiceSchema = z.object({
  id: z.uuid(),
  saleId: z.uuid(),
  invoiceNo: z.string(),
  invoiceDate: z.iso.date(),
  amount: z.string(),
  pdfKey: z.uuid(),
});
export type Invoice = z.output<typeof invoiceSchema>;

export const invoiceListItemSchema = invoiceSchema.extend({
  saleNumber: z.int(),
  firmName: z.string(),
  projectName: z.string(),
  approvedAmount: z.string(),
});
export type InvoiceListItem = z.output<typeof invoiceListItemSchema>;

export const invoiceFieldsSchema = z.object({
  invoiceNo: nameSchema,
  invoiceDate: dateSchema,
  amount: positiveAmountSchema,
  pdfKey: idSchema,
});

export const invoiceInputSchema = invoiceFieldsSchema.extend({
  id: idSchema.optional(),
});
export type InvoiceInput = z.output<typeof invoiceInputSchema>;

export const invoiceChangesSchema = invoiceFieldsSchema
  .partial()
  .extend({ expectedValues: expectedValuesSchema });
export type InvoiceChanges = z.output<typeof invoiceChangesSchema>;

type SaleTimestamps = Pick<
  SaleHeader,
  'returnedAt' | 'approvedAt' | 'createdAt'
>;

/** A sale enters the Awaiting list when it is approved, and again when its goods are back. */
export function getAwaitingSinceTimestamp(sale: SaleTimestamps): IsoTimestamp {
  return sale.returnedAt ?? sale.approvedAt ?? sale.createdAt;
}

/** Returns the date since which an Approved or Returned sale has waited for its invoice. */
export function getAwaitingSinceDate(
  sale: SaleTimestamps,
  timeZone: string,
): IsoDate {
  return getBusinessDate(new Date(getAwaitingSinceTimestamp(sale)), timeZone);
}

type InvoiceNumber = Pick<Invoice, 'invoiceNo' | 'invoiceDate'>;

/** The rule of the unique index invoices_number_per_year. */
export function hasSameInvoiceNumber(
  first: InvoiceNumber,
  second: InvoiceNumber,
): boolean {
  return (
    first.invoiceDate.slice(0, 4) === second.invoiceDate.slice(0, 4) &&
    foldName(first.invoiceNo) === foldName(second.invoiceNo)
  );
}
