import { compareMoney } from '../common/money';
import {
  applyRecordChanges,
  pickChangedFields,
  pickFields,
} from '../common/recordChanges';
import { createValidationError, RequestError } from '../common/requestError';
import { assertManager } from '../sales/salePermissions';
import type { SaleDetail, SaleState } from '../sales/sales';
import type { WriteOrigin } from '../sales/saleTransitions';
import {
  hasValidDueDate,
  type Invoice,
  type InvoiceChanges,
  type InvoiceCoverage,
  invoiceFieldsSchema,
  type InvoiceInput,
  listCoveredSaleIds,
} from './invoices';
import { calculateInvoiceBalance, type PayableInvoice } from './payments';

/** Returns the invoice that input creates for sale. applyInvoiceCoverage gives its effect on each covered sale. */
export function createInvoiceRecord(
  sale: Pick<SaleState, 'id' | 'vatRate'>,
  input: InvoiceInput & { id: string },
  { user }: Pick<WriteOrigin, 'user'>,
): Invoice {
  assertManager(user);
  const { id, invoiceNo, invoiceDate, amount, pdfKey } = input;
  const { dueDate = null, vatRate = sale.vatRate } = input;
  return {
    id,
    saleId: sale.id,
    saleIds: changeSaleIds([sale.id], input),
    invoiceNo,
    invoiceDate,
    dueDate,
    amount,
    vatRate,
    pdfKey,
  };
}

/** Unlike a correction, a new invoice never takes a sale from another one without naming that invoice. */
export function getCreationCoverage(input: InvoiceInput): InvoiceCoverage {
  return { ...input, expectedInvoiceIds: input.expectedInvoiceIds ?? {} };
}

/** An invoice has one rate, so sales that were approved at different ones need it stated. */
export function assertVatRateKnown(
  sales: Pick<SaleState, 'vatRate'>[],
  { vatRate }: InvoiceInput,
): void {
  if (
    vatRate === undefined &&
    new Set(sales.map(sale => sale.vatRate)).size > 1
  ) {
    throw createValidationError({ vatRate: 'mixed_vat_rates' });
  }
}

/** Corrects the invoice of the sale that the request addresses. Returns sale.invoice itself when nothing changes. */
export function applyInvoiceChanges(
  { id: saleId, invoice }: Pick<SaleDetail, 'id' | 'invoice'>,
  changes: InvoiceChanges,
  { user }: Pick<WriteOrigin, 'user'>,
): Invoice {
  assertManager(user);
  if (!invoice) {
    throw new RequestError('not_found', `Sale ${saleId} has no invoice`);
  }
  const expectedInvoiceId = changes.expectedInvoiceIds?.[saleId] ?? invoice.id;
  if (expectedInvoiceId !== invoice.id) {
    throw new RequestError(
      'invalid_status',
      `Sale ${saleId} has moved from invoice ${expectedInvoiceId} to ${invoice.id}`,
      { conflictingSaleIds: [saleId] },
    );
  }
  if (changes.removedSaleIds?.includes(saleId)) {
    throw createValidationError({ removedSaleIds: 'invalid' });
  }
  const oldSaleIds = listCoveredSaleIds(invoice);
  const saleIds = changeSaleIds(oldSaleIds, changes);
  const values = {
    ...pickFields(changes, invoiceFieldsSchema.keyof().options),
    expectedValues: changes.expectedValues,
    ...pickChangedFields({ saleIds: oldSaleIds }, { saleIds }),
    saleId: saleIds.includes(invoice.saleId) ? invoice.saleId : saleId,
  };
  const changedInvoice = applyRecordChanges(invoice, values);
  if (!hasValidDueDate(changedInvoice)) {
    throw createValidationError({ dueDate: 'due_before_invoice' });
  }
  return changedInvoice;
}

/** A correction can neither hide recorded payments nor turn them into an overpayment. */
export function assertPaymentsFit(invoice: PayableInvoice): void {
  if (invoice.payments?.length && !invoice.dueDate) {
    throw createValidationError({ dueDate: 'required_by_payments' });
  }
  const { paidAmount, grossAmount } = calculateInvoiceBalance(invoice);
  if (compareMoney(paidAmount, grossAmount) > 0) {
    throw createValidationError({ amount: 'below_payments' });
  }
}

function changeSaleIds(
  saleIds: string[],
  { additionalSaleIds = [], removedSaleIds = [] }: InvoiceChanges,
): string[] {
  return [...new Set([...saleIds, ...additionalSaleIds])]
    .filter(saleId => !removedSaleIds.includes(saleId))
    .sort();
}
