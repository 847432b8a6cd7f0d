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
  shortTextSchema,
} from '../common/fields';
import { MAX_SALES_PER_INVOICE_WRITE } from '../common/limits';
import { pageQuerySchema } from '../common/pagination';
import { expectedValuesSchema } from '../common/recordChanges';
import { splitSearchTerms } from '../common/search';
import { foldName } from '../common/text';
import { companyProfileFieldsSchema } from '../companyProfile/companyProfile';
import type { SaleHeader } from '../sales/sales';
import { parseSaleSearch } from '../sales/saleSearch';
import { SALE_STATUSES } from '../sales/saleStatus';
import { paymentSchema } from './payments';

/** A copy that release 1.0.0 cached on a phone lacks the optional fields. */
export const invoiceSchema = z.object({
  id: z.uuid(),
  /** The covered sale that the invoice is listed under. */
  saleId: z.uuid(),
  /** Every covered sale, in the order of the ids. */
  saleIds: z.array(z.uuid()).optional(),
  invoiceNo: z.string(),
  invoiceDate: z.iso.date(),
  /** Null when payments are not tracked. */
  dueDate: z.iso.date().nullish(),
  /** Excludes VAT. */
  amount: z.string(),
  vatRate: z.string().nullish(),
  pdfKey: z.uuid(),
});
export type Invoice = z.output<typeof invoiceSchema>;

export function listCoveredSaleIds({
  saleId,
  saleIds = [saleId],
}: Pick<Invoice, 'saleId' | 'saleIds'>): string[] {
  return saleIds;
}

/** The optional fields are unknown for an invoice that release 1.0.0 cached on a phone. */
const coveredSaleSchema = z.object({
  id: z.uuid(),
  saleNumber: z.int(),
  status: z.enum(SALE_STATUSES),
  projectName: z.string(),
  deliveryDate: z.iso.date().optional(),
  approvedAmount: z.string(),
  vatRate: z.string().nullish(),
});

export const invoiceListItemSchema = invoiceSchema.extend({
  saleNumber: z.int(),
  firmId: z.uuid().optional(),
  firmName: z.string(),
  projectName: z.string(),
  /** The sum over the covered sales. */
  approvedAmount: z.string(),
  /** In the order of their numbers. */
  sales: z.array(coveredSaleSchema).optional(),
  /** Oldest first. Only managers get it. */
  payments: z.array(paymentSchema).optional(),
});
export type InvoiceListItem = z.output<typeof invoiceListItemSchema>;

export const invoiceListQuerySchema = pageQuerySchema.extend({
  firmId: idSchema.optional(),
  /** Matches the invoice number, or the number, firm, project or contact of a covered sale. */
  search: shortTextSchema.optional(),
  /** Only for managers. */
  filter: z.enum(['unpaid']).optional(),
});
export type InvoiceListQuery = z.output<typeof invoiceListQuerySchema>;

export const awaitingListQuerySchema = pageQuerySchema.extend({
  firmId: idSchema.optional(),
  /** Lists every sale for which isUninvoiced holds. */
  includeOnRent: z.stringbool().optional(),
});
export type AwaitingListQuery = z.output<typeof awaitingListQuerySchema>;

export const invoiceFieldsSchema = z.object({
  invoiceNo: nameSchema,
  invoiceDate: dateSchema,
  dueDate: dateSchema.nullish(),
  amount: positiveAmountSchema,
  /** Defaults to the rate of the covered sales. */
  vatRate: companyProfileFieldsSchema.shape.vatRate,
  pdfKey: idSchema,
});

export type InvoiceFields = z.output<typeof invoiceFieldsSchema>;

export function pickInvoiceFields(values: InvoiceFields): InvoiceFields {
  const { invoiceNo, invoiceDate, dueDate, amount, vatRate, pdfKey } = values;
  return { invoiceNo, invoiceDate, dueDate, amount, vatRate, pdfKey };
}

type InvoiceDates = Pick<Invoice, 'invoiceDate' | 'dueDate'>;

export function hasValidDueDate({
  invoiceDate,
  dueDate,
}: InvoiceDates): boolean {
  return !dueDate || dueDate >= invoiceDate;
}

export const dueDateCheck = z.refine<InvoiceDates>(hasValidDueDate, {
  path: ['dueDate'],
  error: 'due_before_invoice',
});

const saleIdsSchema = z
  .array(idSchema)
  .max(MAX_SALES_PER_INVOICE_WRITE, 'too_many_sales')
  .optional();

const invoiceCoverageSchema = z.object({
  /** The sales to cover besides the addressed one and those that the invoice has already. */
  additionalSaleIds: saleIdsSchema,
  /** Allows OnRent sales. */
  isInterim: z.boolean().optional(),
  /** The invoice that the author saw on each sale, by sale id. A sale without an entry was seen without one. */
  expectedInvoiceIds: z.record(idSchema, idSchema).optional(),
});
export type InvoiceCoverage = z.output<typeof invoiceCoverageSchema>;

export const invoiceInputSchema = invoiceFieldsSchema
  .extend({ ...invoiceCoverageSchema.shape, id: idSchema.optional() })
  .check(dueDateCheck);
export type InvoiceInput = z.output<typeof invoiceInputSchema>;

export const invoiceChangesSchema = invoiceFieldsSchema.partial().extend({
  ...invoiceCoverageSchema.shape,
  /** OnRent sales to take off the invoice, other than the addressed one. */
  removedSaleIds: saleIdsSchema,
  expectedValues: expectedValuesSchema,
});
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

/** Returns the terms that a matching invoice number contains. "#3" has none, because it names a sale. */
export function listInvoiceNumberTerms(search: string): string[] {
  return parseSaleSearch(search).substrings ? splitSearchTerms(search) : [];
}
