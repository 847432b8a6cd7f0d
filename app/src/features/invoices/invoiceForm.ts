import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import {
  createTypedAmountSchema,
  dueDateCheck,
  type FirmReference,
  formatAmount,
  hasFields,
  hasSameInvoiceNumber,
  type Invoice,
  type InvoiceCoverage,
  type InvoiceFields,
  invoiceFieldsSchema,
  type Language,
  pickInvoiceFields,
} from '@kulis/domain';
import {
  formatTypedVatRate,
  typedVatRateSchema,
} from '@kulis/app/src/features/companyProfile/companyProfileForm';
import type {
  CoveredSale,
  InvoiceOperation,
} from '@kulis/app/src/features/sales/operations';
import type { PickChanges } from '@kulis/app/src/forms';

import { omitSales, sumApprovedAmounts } from './coveredSales';

/** The ticks are kept as differences from baseSales, which can change while the form is open. */
interface SaleSelection {
  /** Each has the invoiceId that it had when it was ticked. */
  addedSales: CoveredSale[];
  removedSaleIds: string[];
}

export type InvoiceFormOutput = InvoiceFields &
  SaleSelection & {
    /** The name of a file picked in this form. It is not sent. */
    pdfName: string | null;
  };

/** amount and vatRate are the typed texts. */
export type InvoiceFormValues = InvoiceFormOutput & { vatRate: string };

export interface InvoiceTarget extends FirmReference {
  /** The invoice that the form corrects. */
  invoice: Invoice | null;
  /** The sales of that invoice, or those that the form was opened for. The write addresses the first ticked one. */
  baseSales: CoveredSale[];
  isDeletable?: boolean;
}

/** otherInvoices are the ones that the phone holds; the server checks the number against the rest. */
export function createInvoiceFormSchema(
  language: Language,
  otherInvoices: Invoice[],
): z.ZodType<InvoiceFormOutput, InvoiceFormValues> {
  return invoiceFieldsSchema
    .extend({
      amount: createTypedAmountSchema(language).pipe(
        invoiceFieldsSchema.shape.amount,
      ),
      vatRate: typedVatRateSchema,
      pdfName: z.string().nullable(),
      addedSales: z.custom<CoveredSale[]>(),
      removedSaleIds: z.array(z.string()),
    })
    .check(dueDateCheck)
    .refine(
      values =>
        !otherInvoices.some(invoice => hasSameInvoiceNumber(invoice, values)),
      { path: ['invoiceNo'], error: 'duplicate' },
    );
}

/** defaults are the values of a new invoice. */
export function getInvoiceValues(
  { invoice, baseSales }: InvoiceTarget,
  failedOperation: InvoiceOperation | undefined,
  defaults: Pick<Invoice, 'invoiceDate' | 'dueDate' | 'vatRate'>,
  language: Language,
): InvoiceFormValues {
  const emptyValues = {
    invoiceNo: '',
    amount: sumApprovedAmounts(baseSales),
    pdfKey: '',
    removedSaleIds: [],
  };
  const values = {
    ...emptyValues,
    ...(invoice ?? defaults),
    ...failedOperation?.body,
  };
  return {
    invoiceNo: values.invoiceNo,
    invoiceDate: values.invoiceDate,
    dueDate: values.dueDate ?? null,
    amount: formatAmount(values.amount, language),
    vatRate: formatTypedVatRate(values.vatRate, language),
    pdfKey: values.pdfKey,
    pdfName: null,
    addedSales: failedOperation?.addedSales ?? [],
    removedSaleIds: values.removedSaleIds,
  };
}

function listKeptSales(
  { baseSales }: InvoiceTarget,
  { removedSaleIds }: SaleSelection,
): CoveredSale[] {
  return baseSales.filter(sale => !removedSaleIds.includes(sale.id));
}

export function listSelectedSales(
  target: InvoiceTarget,
  selection: SaleSelection,
): CoveredSale[] {
  return [
    ...listKeptSales(target, selection),
    ...omitSales(selection.addedSales, target.baseSales),
  ];
}

/** Returns the selection that ticks exactly `sales`; null when that leaves no sale for the write to address. */
export function buildSelection(
  { invoice, baseSales }: InvoiceTarget,
  sales: CoveredSale[],
): SaleSelection | null {
  const addedSales = omitSales(sales, baseSales);
  const addressableCount = invoice
    ? sales.length - addedSales.length
    : sales.length;
  return addressableCount > 0
    ? {
        addedSales,
        removedSaleIds: omitSales(baseSales, sales).map(sale => sale.id),
      }
    : null;
}

/** isInterim is always set, because an Approved sale can go on rent while the write is queued. */
function buildCoverage(
  addressedSale: CoveredSale,
  addedSales: CoveredSale[],
): InvoiceCoverage {
  const entries = [addressedSale, ...addedSales].flatMap(({ id, invoiceId }) =>
    invoiceId ? [[id, invoiceId]] : [],
  );
  return {
    additionalSaleIds: addedSales.map(sale => sale.id),
    isInterim: true,
    expectedInvoiceIds: Object.fromEntries(entries),
  };
}

/** Returns null when a correction changes nothing. A failed creation never becomes a correction of someone else's invoice. */
export function buildInvoiceOperation(
  target: InvoiceTarget,
  values: InvoiceFormOutput,
  failedOperation: InvoiceOperation | undefined,
  pickChanges: PickChanges,
): InvoiceOperation | null {
  const { invoice, baseSales } = target;
  const fields = pickInvoiceFields(values);
  const [sale, ...otherSales] = listSelectedSales(target, values);
  const otherSaleIds = otherSales.map(({ id }) => id);
  if (!invoice || failedOperation?.type === 'createInvoice') {
    return {
      type: 'createInvoice',
      saleId: sale.id,
      invoiceId: failedOperation?.invoiceId ?? generateUuid(),
      otherSaleIds,
      addedSales: otherSales,
      body: { ...fields, ...buildCoverage(sale, otherSales) },
    };
  }
  const changes = pickChanges(fields);
  const addedSales = omitSales(otherSales, baseSales);
  const { removedSaleIds } = values;
  if (!hasFields(changes) && addedSales.length + removedSaleIds.length === 0) {
    return null;
  }
  const coverage = buildCoverage(
    { ...sale, invoiceId: invoice.id },
    addedSales,
  );
  return {
    type: 'updateInvoice',
    saleId: sale.id,
    invoiceId: invoice.id,
    otherSaleIds: [...otherSaleIds, ...removedSaleIds],
    addedSales,
    baseInvoice: invoice,
    body: { ...changes, ...coverage, removedSaleIds },
  };
}
