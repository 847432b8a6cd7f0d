import {
  canTransition,
  compareNames,
  countDaysBetween,
  getAwaitingSinceDate,
  getAwaitingSinceTimestamp,
  getMonth,
  type IsoDate,
  type IsoMonth,
  type SaleState,
} from '@kulis/domain';
import type { SaleListItem } from '@kulis/app/src/features/sales/localSale';
import { groupItems } from '@kulis/app/src/utils/collections';

import type { LocalInvoice } from './pendingInvoices';

/** Returns the sales that can be invoiced, oldest first. */
export function selectAwaitingSales(sales: SaleListItem[]): SaleListItem[] {
  return sales
    .filter(sale => canTransition(sale.status, 'Invoiced'))
    .sort(
      (left, right) =>
        Date.parse(getAwaitingSinceTimestamp(left)) -
        Date.parse(getAwaitingSinceTimestamp(right)),
    );
}

/** Returns 0 when the phone's clock is behind the server's. */
export function countWaitingDays(
  sale: SaleState,
  today: IsoDate,
  timeZone: string,
): number {
  return Math.max(
    0,
    countDaysBetween(getAwaitingSinceDate(sale, timeZone), today),
  );
}

/** Months and their invoices are ordered newest first. */
export function groupInvoicesByMonth(
  invoices: LocalInvoice[],
): Map<IsoMonth, LocalInvoice[]> {
  const sortedInvoices = [...invoices].sort(
    (left, right) =>
      Date.parse(right.invoiceDate) - Date.parse(left.invoiceDate) ||
      compareNames(right.invoiceNo, left.invoiceNo),
  );
  return groupItems(sortedInvoices, invoice => getMonth(invoice.invoiceDate));
}
