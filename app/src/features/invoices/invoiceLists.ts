import {
  calculateInvoiceBalance,
  canTransition,
  compareNames,
  countDaysBetween,
  foldSearchText,
  getAwaitingSinceDate,
  getAwaitingSinceTimestamp,
  getMonth,
  type Invoice,
  type InvoiceBalance,
  type IsoDate,
  type IsoMonth,
  listCoveredSaleIds,
  listInvoiceNumberTerms,
  parseSaleSearch,
  type SaleState,
  type UnpaidInvoice,
  ZERO_MONEY,
} from '@kulis/domain';
import type { SaleListItem } from '@kulis/app/src/features/sales/localSale';
import { matchesSaleSearch } from '@kulis/app/src/features/sales/saleListItems';
import { groupItems } from '@kulis/app/src/utils/collections';

import type { LocalInvoice } from './pendingInvoices';
import type { InvoiceFilters } from './queries';

export type LocalUnpaidInvoice = LocalInvoice &
  UnpaidInvoice & { dueDate: IsoDate };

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

/** Returns null when the invoice is not tracked, or when this phone does not have its payments. */
export function findInvoiceBalance(
  invoice: LocalInvoice,
): InvoiceBalance | null {
  return invoice.dueDate && invoice.payments
    ? calculateInvoiceBalance(invoice)
    : null;
}

/** Returns the earliest due first. The name of a firm that is only on this phone stands in for its id. */
export function selectUnpaidInvoices(
  invoices: LocalInvoice[],
): LocalUnpaidInvoice[] {
  return invoices
    .flatMap(invoice => {
      const { dueDate, firmId, firmName } = invoice;
      const unpaidAmount =
        findInvoiceBalance(invoice)?.unpaidAmount ?? ZERO_MONEY;
      return dueDate && unpaidAmount !== ZERO_MONEY
        ? { ...invoice, dueDate, unpaidAmount, firmId: firmId ?? firmName }
        : [];
    })
    .sort(
      (left, right) => Date.parse(left.dueDate) - Date.parse(right.dueDate),
    );
}

/** The server's matches stay in a search, since it also knows the contact of each sale. */
export function findMatchingInvoices<Item extends LocalInvoice>(
  invoices: Item[],
  { firmId, search }: InvoiceFilters,
  serverMatches: { id: string }[] = [],
): Item[] {
  const firmInvoices = invoices.filter(
    invoice => !firmId || invoice.firmId === firmId,
  );
  if (!search) {
    return firmInvoices;
  }
  const serverMatchIds = new Set(serverMatches.map(({ id }) => id));
  const numberTerms = listInvoiceNumberTerms(search);
  const saleSearch = parseSaleSearch(search);
  return firmInvoices.filter(
    ({ id, invoiceNo, firmName, sales }) =>
      serverMatchIds.has(id) ||
      (numberTerms.length > 0 &&
        numberTerms.every(term => foldSearchText(invoiceNo).includes(term))) ||
      sales.some(sale => {
        const text = foldSearchText(
          `${sale.saleNumber ?? ''} ${firmName} ${sale.projectName}`,
        );
        return matchesSaleSearch(sale, ` ${text}`, saleSearch);
      }),
  );
}

/** Whether the invoice screen shows this user more than a row does. Otherwise a tap on the row skips it. */
export function hasInvoiceDetails(
  invoice: Invoice,
  isManager: boolean,
): boolean {
  return (
    listCoveredSaleIds(invoice).length > 1 ||
    (isManager && Boolean(invoice.dueDate))
  );
}
