import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import {
  createTypedAmountSchema,
  formatAmount,
  hasFields,
  hasSameInvoiceNumber,
  type Invoice,
  type InvoiceChanges,
  invoiceFieldsSchema,
  type IsoDate,
  type Language,
} from '@kulis/domain';
import type { InvoiceOperation } from '@kulis/app/src/features/sales/operations';
import type { PickChanges } from '@kulis/app/src/forms';

import type { InvoiceSaleFields } from './pendingInvoices';

/** amount is the typed text in the form, and Money after parsing. */
export type InvoiceFormValues = z.output<typeof invoiceFieldsSchema> & {
  /** The name of a file picked in this form. It is not sent. */
  pdfName: string | null;
};

/** The sale that the form invoices, with its invoice if the form corrects one. */
export interface InvoiceTarget extends InvoiceSaleFields {
  saleId: string;
  invoice: Invoice | null;
}

/** otherInvoices are the ones that the phone holds; the server checks the number against the rest. */
export function createInvoiceFormSchema(
  language: Language,
  otherInvoices: Invoice[],
): z.ZodType<InvoiceFormValues, InvoiceFormValues> {
  return invoiceFieldsSchema
    .extend({
      amount: createTypedAmountSchema(language).pipe(
        invoiceFieldsSchema.shape.amount,
      ),
      pdfName: z.string().nullable(),
    })
    .refine(
      values =>
        !otherInvoices.some(invoice => hasSameInvoiceNumber(invoice, values)),
      { path: ['invoiceNo'], error: 'duplicate' },
    );
}

export function getInvoiceValues(
  target: InvoiceTarget,
  failedChanges: InvoiceChanges | undefined,
  today: IsoDate,
  language: Language,
): InvoiceFormValues {
  const {
    invoiceNo = '',
    invoiceDate = today,
    amount = target.approvedAmount,
    pdfKey = '',
  } = { ...target.invoice, ...failedChanges };
  return {
    invoiceNo,
    invoiceDate,
    amount: formatAmount(amount, language),
    pdfKey,
    pdfName: null,
  };
}

/** Returns null when a correction changes nothing. A failed creation never becomes a correction of someone else's invoice. */
export function buildInvoiceOperation(
  { saleId, invoice }: InvoiceTarget,
  { invoiceNo, invoiceDate, amount, pdfKey }: InvoiceFormValues,
  failedOperation: InvoiceOperation | undefined,
  pickChanges: PickChanges,
): InvoiceOperation | null {
  const fields = { invoiceNo, invoiceDate, amount, pdfKey };
  if (!invoice || failedOperation?.type === 'createInvoice') {
    const invoiceId = failedOperation?.invoiceId ?? generateUuid();
    return { type: 'createInvoice', saleId, invoiceId, body: fields };
  }
  const body = pickChanges(fields);
  return hasFields(body)
    ? { type: 'updateInvoice', saleId, invoiceId: invoice.id, body }
    : null;
}
