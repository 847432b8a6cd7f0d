import { applyRecordChanges } from '../common/recordChanges';
import { RequestError } from '../common/requestError';
import { assertManager } from '../sales/salePermissions';
import type { SaleDetail, SaleState } from '../sales/sales';
import { applyStatus, type WriteOrigin } from '../sales/saleTransitions';
import type { Invoice, InvoiceChanges } from './invoices';

export function applyInvoice<Sale extends SaleState>(
  sale: Sale,
  input: Omit<Invoice, 'saleId'>,
  { user }: WriteOrigin,
): Sale & { invoice: Invoice } {
  assertManager(user);
  return {
    ...applyStatus(sale, 'Invoiced'),
    invoice: { ...input, saleId: sale.id },
  };
}

/** Returns sale.invoice itself when nothing changes. */
export function applyInvoiceChanges(
  sale: Pick<SaleDetail, 'id' | 'invoice'>,
  changes: InvoiceChanges,
  { user }: WriteOrigin,
): Invoice {
  assertManager(user);
  if (!sale.invoice) {
    throw new RequestError('not_found', `Sale ${sale.id} has no invoice`);
  }
  return applyRecordChanges(sale.invoice, changes);
}
