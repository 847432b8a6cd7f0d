import type { InvoiceBalance } from '@kulis/domain';
import { useCurrentUser } from '@kulis/app/src/services/contexts';

import { findInvoiceBalance } from '../invoiceLists';
import type { LocalInvoice } from '../pendingInvoices';

/** Returns null for staff, also while a screen still holds what they fetched as a manager. */
export function useInvoiceBalance(
  invoice: LocalInvoice,
): InvoiceBalance | null {
  return useCurrentUser().isManager ? findInvoiceBalance(invoice) : null;
}
