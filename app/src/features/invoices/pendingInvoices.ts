import {
  type Invoice,
  type InvoiceListItem,
  type Money,
  type SaleState,
  ZERO_MONEY,
} from '@kulis/domain';
import {
  getSyncState,
  groupWrites,
  type PendingWrite,
  type SyncState,
} from '@kulis/app/src/sync/pendingWrite';

/** What the invoice screens show of a sale. */
export interface InvoiceSaleFields extends Pick<
  SaleState,
  'saleNumber' | 'firmName' | 'projectName'
> {
  approvedAmount: Money;
}

/** An invoice with its pending writes applied. */
export type LocalInvoice = Invoice &
  InvoiceSaleFields & { syncState: SyncState };

export function getInvoiceSaleFields(
  sale: Pick<SaleState, keyof InvoiceSaleFields>,
): InvoiceSaleFields {
  const { saleNumber, firmName, projectName, approvedAmount } = sale;
  return {
    saleNumber,
    firmName,
    projectName,
    approvedAmount: approvedAmount ?? ZERO_MONEY,
  };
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
  const saleFieldsById = new Map(
    pendingSales.map(sale => [sale.id, getInvoiceSaleFields(sale)]),
  );
  const invoices = new Map<string, Invoice & InvoiceSaleFields>(
    serverInvoices.map(invoice => [invoice.id, invoice]),
  );

  for (const { operation, entityId, partitionKey, failure } of writes) {
    const invoice = invoices.get(entityId);
    const saleFields = saleFieldsById.get(partitionKey);
    if (operation.type === 'createInvoice' && !invoice && saleFields) {
      invoices.set(entityId, {
        ...operation.body,
        ...saleFields,
        id: entityId,
        saleId: operation.saleId,
      });
    } else if (operation.type === 'updateInvoice' && invoice && !failure) {
      invoices.set(entityId, { ...invoice, ...operation.body });
    }
  }

  const writesByEntityId = groupWrites(writes, 'entityId');
  const approvedAmounts = getPendingApprovedAmounts(writes);
  return [...invoices.values()].map(invoice => ({
    ...invoice,
    approvedAmount:
      approvedAmounts.get(invoice.saleId) ?? invoice.approvedAmount,
    syncState: getSyncState(writesByEntityId.get(invoice.id) ?? []),
  }));
}

function getPendingApprovedAmounts(writes: PendingWrite[]): Map<string, Money> {
  const amountsBySaleId = new Map<string, Money>();
  for (const { operation, failure } of writes) {
    if (operation.type === 'saveApproval' && !failure) {
      amountsBySaleId.set(operation.saleId, operation.body.approvedAmount);
    }
  }
  return amountsBySaleId;
}
