import { z } from 'zod';

import { invoiceFieldsSchema } from '../invoices/invoices';
import { saleFieldsSchema } from './saleInputs';
import { saleLineFieldsSchema } from './saleLines';

/** App 1.0.0 crashes on any other type, so a deleted follow-up is a SaleUpdated event that removes a saleNumber. */
export const SALE_EVENT_TYPES = [
  'SaleCreated',
  'SaleUpdated',
  'LineAdded',
  'LineUpdated',
  'LineDeleted',
  'LinesReordered',
  'QuoteExported',
  'MarkedSent',
  'Approved',
  'ApprovalCorrected',
  'Dispatched',
  'ReturnChecked',
  'InvoiceCreated',
  'InvoiceCorrected',
  'FollowUpCreated',
  'Cancelled',
] as const;
export type SaleEventType = (typeof SALE_EVENT_TYPES)[number];

/** Every field that a user enters, with names in place of ids, and the results that an event reports. */
export const HISTORY_FIELDS = [
  'status',
  'firmName',
  'warehouseName',
  ...saleFieldsSchema.keyof().exclude(['firmId', 'newFirmName', 'warehouseId'])
    .options,
  'depositReturnedDate',
  'quoteTotal',
  'approvedAmount',
  ...saleLineFieldsSchema.keyof().options,
  'revision',
  'dispatchedQty',
  'returnedQty',
  'damagedQty',
  'missingQty',
  ...invoiceFieldsSchema.keyof().options,
  'coveredSales',
  'followUpKind',
  'saleNumber',
  'wasDispatched',
  'notePhotoCount',
  'signerName',
] as const;
export type HistoryField = (typeof HISTORY_FIELDS)[number];

const fieldChangeSchema = z.object({
  field: z.enum(HISTORY_FIELDS),
  oldValue: z.string().nullable(),
  newValue: z.string().nullable(),
  /** Set when the field belongs to a sale line or a return line. */
  itemName: z.string().optional(),
});
export type FieldChange = z.output<typeof fieldChangeSchema>;

export const saleEventSchema = z.object({
  id: z.string(),
  type: z.enum(SALE_EVENT_TYPES),
  /** Null for the scheduled dispatch job. */
  actorName: z.string().nullable(),
  occurredAt: z.iso.datetime(),
  changes: z.array(fieldChangeSchema),
});
export type SaleEvent = z.output<typeof saleEventSchema>;
