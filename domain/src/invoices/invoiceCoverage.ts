import { RequestError } from '../common/requestError';
import { type SaleState } from '../sales/sales';
import { hasInvoice, isUninvoiced } from '../sales/saleStatus';
import type { InvoiceCoverage } from './invoices';
import type { Payment } from './payments';

/** A sale leaves another invoice only if expectedInvoiceIds is absent or names that invoice. */
function canCoverSale(
  sale: SaleState,
  { isInterim, expectedInvoiceIds }: InvoiceCoverage,
): boolean {
  if (sale.status === 'OnRent' && !isInterim) {
    return false;
  }
  if (!hasInvoice(sale)) {
    return isUninvoiced(sale);
  }
  return (
    !expectedInvoiceIds ||
    (expectedInvoiceIds[sale.id] ?? null) === sale.invoiceId
  );
}

/** Puts the sale on the invoice. An OnRent sale keeps its status until its return check is complete. */
export function applyInvoiceCoverage<Sale extends SaleState>(
  sale: Sale,
  invoiceId: string,
  coverage: InvoiceCoverage,
): Sale {
  if (sale.invoiceId === invoiceId) {
    return sale;
  }
  if (!canCoverSale(sale, coverage)) {
    throw createCoverageError([sale], coverage);
  }
  const status = sale.status === 'OnRent' ? sale.status : 'Invoiced';
  return { ...sale, status, invoiceId };
}

/** Takes the sale off the invoice. No status follows Invoiced, so only an OnRent sale can be left without one. */
export function applyInvoiceRemoval<Sale extends SaleState>(
  sale: Sale,
  invoiceId: string,
): Sale {
  if (sale.invoiceId !== invoiceId) {
    return sale;
  }
  if (sale.status !== 'OnRent') {
    throw new RequestError(
      'invalid_status',
      `Sale ${sale.id} is Invoiced and can only move to another invoice`,
      { conflictingSaleIds: [sale.id] },
    );
  }
  return { ...sale, invoiceId: null };
}

/** Only an interim invoice can be deleted, since an Invoiced sale cannot be left without one. */
export function canDeleteInvoice(
  sales: Pick<SaleState, 'status'>[],
  payments: Payment[] = [],
): boolean {
  return payments.length === 0 && sales.every(sale => sale.status === 'OnRent');
}

/** Checks all the sales that join an invoice of firmId at once, so that the rejection names every obstacle. */
export function assertSalesCoverable(
  sales: SaleState[],
  firmId: string,
  coverage: InvoiceCoverage,
): void {
  const conflictingSaleIds = sales
    .filter(sale => sale.firmId !== firmId)
    .map(sale => sale.id);
  if (conflictingSaleIds.length > 0) {
    throw new RequestError(
      'firm_mismatch',
      `The firmId of sales ${conflictingSaleIds.join(', ')} is not ${firmId}`,
      { conflictingSaleIds },
    );
  }
  const rejectedSales = sales.filter(sale => !canCoverSale(sale, coverage));
  if (rejectedSales.length > 0) {
    throw createCoverageError(rejectedSales, coverage);
  }
}

/** An invoice has one firm, so it follows a sale's new firm only when it covers no other sale. */
export function assertFirmChangeable(
  invoice: { saleIds?: string[] } | null,
): void {
  if ((invoice?.saleIds?.length ?? 0) > 1) {
    throw new RequestError(
      'firm_mismatch',
      'firmId cannot change while the sale shares its invoice',
    );
  }
}

function createCoverageError(
  sales: SaleState[],
  { additionalSaleIds = [] }: InvoiceCoverage,
): RequestError {
  const descriptions = sales.map(
    ({ id, status, invoiceId }) =>
      `${id} (status ${status}, invoiceId ${invoiceId})`,
  );
  return new RequestError(
    'invalid_status',
    `Cannot invoice sales ${descriptions.join(', ')}: a sale must be Approved, Returned, or OnRent with isInterim, and have no unexpected invoice`,
    additionalSaleIds.length > 0
      ? { conflictingSaleIds: sales.map(sale => sale.id) }
      : {},
  );
}
