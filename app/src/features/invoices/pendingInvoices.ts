import {
  canDeleteInvoice,
  createPayment,
  type FirmReference,
  type Invoice,
  invoiceFieldsSchema,
  type InvoiceListItem,
  type Payment,
  pickFields,
  pickInvoiceFields,
  RequestError,
  type SaleState,
} from '@kulis/domain';
import type {
  CoveredSale,
  InvoiceOperation,
} from '@kulis/app/src/features/sales/operations';
import {
  getSyncState,
  type OperationOfType,
  type PendingWrite,
  type SyncState,
} from '@kulis/app/src/sync/pendingWrite';
import { groupItems, removeById } from '@kulis/app/src/utils/collections';

import {
  type CoverageFields,
  getCoverageFields,
  listCoveredSales,
  listSourceInvoiceIds,
  omitSales,
  pickCoveredSale,
} from './coveredSales';

/** payments is undefined for staff, and for a copy that comes from a sale. */
type InvoiceState = Invoice &
  FirmReference & { sales: CoveredSale[]; payments?: Payment[] };
type InvoiceIndex = Map<string, InvoiceState>;

/** An invoice with its pending writes applied. */
export type LocalInvoice = InvoiceState &
  CoverageFields & { syncState: SyncState };

/** Returns the invoice of a write to an invoice or a payment. */
export function getWrittenInvoiceId({
  operation,
}: PendingWrite): string | undefined {
  return 'invoiceId' in operation ? operation.invoiceId : undefined;
}

/**
 * Returns the invoices as they will be once `writes` are sent. pendingSales holds the sales that have writes,
 * with those applied. A failed write has no effect, except that an invoice whose creation failed stays visible.
 */
export function applyInvoiceWrites(
  serverInvoices: InvoiceListItem[],
  writes: PendingWrite[],
  pendingSales: SaleState[],
): LocalInvoice[] {
  const salesById = new Map(pendingSales.map(sale => [sale.id, sale]));
  const invoices: InvoiceIndex = new Map(
    serverInvoices.map(item => [
      item.id,
      { ...item, firmId: item.firmId ?? null, sales: listCoveredSales(item) },
    ]),
  );
  const approvedAmounts = new Map<string, string>();

  for (const write of writes) {
    const { operation, failure } = write;
    const invoice = invoices.get(getWrittenInvoiceId(write) ?? '');
    if (operation.type === 'createInvoice') {
      const sale = salesById.get(operation.saleId);
      if (sale && !invoice) {
        applyCreation(invoices, operation, sale, Boolean(failure));
      }
    } else if (operation.type === 'saveApproval' && !failure) {
      approvedAmounts.set(operation.saleId, operation.body.approvedAmount);
    } else if (invoice && !failure) {
      applyChange(invoices, invoice, write);
    }
  }

  const writesByInvoiceId = groupItems(
    writes,
    write => getWrittenInvoiceId(write) ?? '',
  );
  return [...invoices.values()]
    .filter(invoice => invoice.sales.length > 0)
    .map(invoice => {
      const sales = invoice.sales.map(sale => ({
        ...sale,
        approvedAmount: approvedAmounts.get(sale.id) ?? sale.approvedAmount,
      }));
      return {
        ...invoice,
        ...getCoverageFields(invoice.saleId, sales),
        syncState: getSyncState(writesByInvoiceId.get(invoice.id) ?? []),
      };
    });
}

/** A rejected invoice has no payments, so it takes none and is not counted as unpaid. */
function applyCreation(
  invoices: InvoiceIndex,
  operation: OperationOfType<'createInvoice'>,
  sale: SaleState,
  isRejected: boolean,
): void {
  const { invoiceId: id, saleId, body, addedSales = [] } = operation;
  const fields = pickInvoiceFields(body);
  const { firmId, firmName } = sale;
  const sales = [pickCoveredSale(sale), ...addedSales];
  const payments = isRejected ? undefined : [];
  invoices.set(id, {
    ...fields,
    id,
    saleId,
    firmId,
    firmName,
    sales,
    payments,
  });
  if (!isRejected) {
    removeMovedSales(invoices, operation, sales);
  }
}

function applyChange(
  invoices: InvoiceIndex,
  invoice: InvoiceState,
  { operation }: PendingWrite,
): void {
  const { id, payments } = invoice;
  if (operation.type === 'updateInvoice') {
    const { body, addedSales = [] } = operation;
    const keptSales = omitSales(invoice.sales, addedSales).filter(
      sale => !body.removedSaleIds?.includes(sale.id),
    );
    invoices.set(id, {
      ...invoice,
      ...pickFields(body, invoiceFieldsSchema.keyof().options),
      sales: [...keptSales, ...addedSales],
    });
    removeMovedSales(invoices, operation, addedSales);
  } else if (
    operation.type === 'deleteInvoice' &&
    canDeleteInvoice(invoice.sales, payments)
  ) {
    invoices.delete(id);
  } else if (operation.type === 'addPayment' && payments) {
    invoices.set(id, {
      ...invoice,
      payments: [...payments, ...predictNewPayments(invoice, operation)],
    });
  } else if (operation.type === 'deletePayment' && payments) {
    invoices.set(id, {
      ...invoice,
      payments: removeById(payments, operation.paymentId),
    });
  }
}

function removeMovedSales(
  invoices: InvoiceIndex,
  operation: InvoiceOperation,
  movedSales: CoveredSale[],
): void {
  for (const id of listSourceInvoiceIds(operation)) {
    const source = invoices.get(id);
    if (source) {
      invoices.set(id, {
        ...source,
        sales: omitSales(source.sales, movedSales),
      });
    }
  }
}

/** Returns none when the server has the payment already or will reject it. */
function predictNewPayments(
  invoice: InvoiceState,
  { paymentId: id, body }: OperationOfType<'addPayment'>,
): Payment[] {
  if (invoice.payments?.some(payment => payment.id === id)) {
    return [];
  }
  try {
    return [createPayment(invoice, { ...body, id })];
  } catch (error) {
    if (error instanceof RequestError) {
      return [];
    }
    throw error;
  }
}
