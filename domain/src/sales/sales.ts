import { z } from 'zod';

import { signatureSchema } from '../handover/signatures';
import { invoiceSchema } from '../invoices/invoices';
import { returnCheckSchema } from '../returns/returns';
import { saleNoteSchema } from '../saleNotes/saleNotes';
import { saleLineSchema } from './saleLines';
import { SALE_STATUSES } from './saleStatus';

export const FOLLOW_UP_KINDS = [
  'RentAgain',
  'AddItems',
  'DamageCharge',
  'Extension',
  'Postponement',
] as const;
export type FollowUpKind = (typeof FOLLOW_UP_KINDS)[number];

export const saleHeaderSchema = z.object({
  id: z.uuid(),
  saleNumber: z.int(),
  /** Grows with every write to the sale, its lines, return check or invoice, and every change to followUpSales. */
  version: z.int(),
  status: z.enum(SALE_STATUSES),
  firmId: z.uuid(),
  firmName: z.string(),
  warehouseId: z.uuid(),
  warehouseName: z.string(),
  projectName: z.string(),
  contactName: z.string().nullable(),
  deliveryAddress: z.string().nullable(),
  deliveryDate: z.iso.date(),
  returnDueDate: z.iso.date().nullable(),
  /** The due date before the first extension, which ends the period that approvedAmount pays for. */
  originalDueDate: z.iso.date().nullish(),
  lineCount: z.int(),
  /** How many of the lines are services. A copy that release 1.0.0 cached on a phone lacks it. */
  serviceLineCount: z.int().optional(),
  /** How many approved units the loading list leaves in the warehouse. */
  undispatchedUnitCount: z.int().optional(),
  /** The photo of the first line that has one. */
  coverPhotoKey: z.uuid().nullable(),
  quoteTotal: z.string(),
  approvedAmount: z.string().nullable(),
  /** The company's VAT rate at approval. Null before approval, and when the company had no rate. */
  vatRate: z.string().nullable(),
  // A copy that release 1.0.0 cached on a phone lacks the offer and the deposit.
  /** The price offered in place of quoteTotal. Null while quoteTotal differs from that of lastOffer. */
  offeredAmount: z.string().nullish(),
  /** The offer as it was entered, with the total that it was made for. */
  lastOffer: z
    .object({ offeredAmount: z.string(), quoteTotal: z.string() })
    .nullish(),
  depositAmount: z.string().nullish(),
  depositReturnedDate: z.iso.date().nullish(),
  currency: z.literal('TRY'),
  parentSaleId: z.uuid().nullable(),
  followUpKind: z.enum(FOLLOW_UP_KINDS).nullable(),
  /** When the quote was last exported or marked sent before approval. */
  quoteSentAt: z.iso.datetime().nullable(),
  /** Whether the lines, or a field that the quote prints, changed after quoteSentAt and before approval. */
  isQuoteOutdated: z.boolean(),
  approvedAt: z.iso.datetime().nullable(),
  dispatchedAt: z.iso.datetime().nullable(),
  /** When the return check became complete. */
  returnedAt: z.iso.datetime().nullable(),
  /** Set on an Invoiced sale, and on an OnRent one with an interim invoice. A copy that release 1.0.0 cached lacks it. */
  invoiceId: z.uuid().nullish(),
  createdBy: z.uuid(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type SaleHeader = z.output<typeof saleHeaderSchema>;

/** A header as the rules see it. saleNumber and firmId are null while a new sale or a new firm is only on a phone. */
export type SaleState = Omit<
  SaleHeader,
  'saleNumber' | 'firmId' | 'vatRate'
> & {
  saleNumber: number | null;
  firmId: string | null;
  /** Undefined on a phone while the approval is pending, and in a copy that release 1.0.0 cached. */
  vatRate?: string | null;
};

/** A sale follows companyVatRate until its approval fixes the rate. */
export function getSaleVatRate(
  { approvedAt, vatRate }: Pick<SaleState, 'approvedAt' | 'vatRate'>,
  companyVatRate: string | null,
): string | null {
  return approvedAt && vatRate !== undefined ? vatRate : companyVatRate;
}

const linkedSaleSchema = saleHeaderSchema.pick({
  id: true,
  saleNumber: true,
  status: true,
  followUpKind: true,
  quoteTotal: true,
  offeredAmount: true,
  approvedAmount: true,
});
export type LinkedSale = z.output<typeof linkedSaleSchema>;

export const saleDetailSchema = saleHeaderSchema.extend({
  lines: z.array(saleLineSchema),
  returnCheck: returnCheckSchema.nullable(),
  invoice: invoiceSchema.nullable(),
  parentSale: linkedSaleSchema.nullable(),
  followUpSales: z.array(linkedSaleSchema),
  /** Oldest first. Absent when there are none. */
  notes: z.array(saleNoteSchema).optional(),
  /** In the order of their arrival. Absent when there are none. */
  signatures: z.array(signatureSchema).optional(),
});
export type SaleDetail = z.output<typeof saleDetailSchema>;

/** A detail as the rules see it. */
export type SaleWithParts = SaleState & Omit<SaleDetail, keyof SaleHeader>;

/** The header after a write, with the part that the write changed. */
export const saleWriteResponseSchema = saleHeaderSchema.extend({
  line: saleLineSchema.optional(),
  returnCheck: returnCheckSchema.optional(),
  note: saleNoteSchema.optional(),
  signature: signatureSchema.optional(),
  invoice: invoiceSchema.optional(),
});
export type SaleWriteResponse = z.output<typeof saleWriteResponseSchema>;

/** The header of each sale that a write created or changed. */
export const multiSaleResponseSchema = z.object({
  sales: z.array(saleHeaderSchema),
});
export type MultiSaleResponse = z.output<typeof multiSaleResponseSchema>;

export const invoiceWriteResponseSchema = saleHeaderSchema.extend({
  invoice: invoiceSchema,
  /** The other sales of this invoice and of those that it took a sale from. A response that release 1.0.0 recorded lacks it. */
  otherSales: z.array(saleHeaderSchema).optional(),
});
export type InvoiceWriteResponse = z.output<typeof invoiceWriteResponseSchema>;
