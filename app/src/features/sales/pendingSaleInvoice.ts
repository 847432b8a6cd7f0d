import {
  applyInvoiceChanges,
  applyInvoiceCoverage,
  applyInvoiceRemoval,
  createInvoiceRecord,
  getCreationCoverage,
  type WriteOrigin,
} from '@kulis/domain';
import type { OperationOfType } from '@kulis/app/src/sync/pendingWrite';

import type { LocalSale } from './localSale';

// In each function, sale is the operation's own or one of its otherSaleIds.

export function applyInvoiceCreation(
  sale: LocalSale,
  { saleId, invoiceId, body }: OperationOfType<'createInvoice'>,
  origin: WriteOrigin,
): LocalSale {
  if (sale.invoice?.id === invoiceId) {
    return sale;
  }
  return {
    ...applyInvoiceCoverage(sale, invoiceId, getCreationCoverage(body)),
    invoice: createInvoiceRecord(
      { id: saleId, vatRate: sale.vatRate },
      { ...body, id: invoiceId },
      origin,
    ),
  };
}

export function applyInvoiceCorrection(
  sale: LocalSale,
  { saleId, invoiceId, body, baseInvoice }: OperationOfType<'updateInvoice'>,
  origin: WriteOrigin,
): LocalSale {
  const isAdded =
    sale.invoice?.id !== invoiceId && body.additionalSaleIds?.includes(sale.id);
  if (body.removedSaleIds?.includes(sale.id)) {
    return removeSaleInvoice(sale, invoiceId);
  }
  const invoice = isAdded ? (baseInvoice ?? null) : sale.invoice;
  return {
    ...(isAdded ? applyInvoiceCoverage(sale, invoiceId, body) : sale),
    invoice: applyInvoiceChanges({ id: saleId, invoice }, body, origin),
  };
}

export function removeSaleInvoice(
  sale: LocalSale,
  invoiceId: string,
): LocalSale {
  const releasedSale = applyInvoiceRemoval(sale, invoiceId);
  return releasedSale === sale ? sale : { ...releasedSale, invoice: null };
}
