import type { QueryClient } from '@tanstack/react-query';

import {
  compareSaleNumbers,
  type IsoDate,
  matchesSaleFilter,
  parseSaleSearch,
  SALE_STATUSES,
  type SaleHeader,
  type SaleSearch,
  type SaleState,
  type User,
} from '@kulis/domain';
import { getCachedListItems } from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import {
  getSyncState,
  type PendingWrite,
} from '@kulis/app/src/sync/pendingWrite';

import { EMPTY_SALE_PARTS, type SaleListItem } from './localSale';
import { applySaleWrites } from './pendingSale';
import type { SaleListFilters } from './queries';
import { getCachedSale, getCachedSaleDetails } from './saleCache';
import { buildSaleSearchText } from './saleSearchText';
import { groupSaleWrites } from './saleWrites';

/** Returns the newest cached copy of every sale on this phone, with its lines where they are cached. */
export function getAllCachedSales(
  queryClient: QueryClient,
): Map<string, SaleHeader> {
  const copies: SaleHeader[] = [
    ...getCachedSaleDetails(queryClient),
    ...getCachedListItems<SaleHeader>(queryClient, QUERY_ROOTS.saleList),
    ...getCachedListItems<SaleHeader>(
      queryClient,
      QUERY_ROOTS.awaitingInvoiceList,
    ),
  ];
  const sales = new Map<string, SaleHeader>();
  for (const copy of copies) {
    const knownCopy = sales.get(copy.id);
    if (!knownCopy || copy.version > knownCopy.version) {
      sales.set(copy.id, knownCopy ? { ...knownCopy, ...copy } : copy);
    }
  }
  return sales;
}

/**
 * Returns listedSales, and every other sale that has pending writes, with those writes applied. A write can
 * move a sale into or out of a list, so the caller filters and sorts the result.
 */
export function buildSaleListItems(
  listedSales: SaleHeader[],
  writes: PendingWrite[],
  queryClient: QueryClient,
  author: User,
): SaleListItem[] {
  const items = new Map<string, SaleListItem>(
    listedSales.map(sale => [sale.id, { ...sale, syncState: 'synced' }]),
  );
  const writesBySale = groupSaleWrites(writes);
  const cachedSales =
    writesBySale.size > 0 ? getAllCachedSales(queryClient) : undefined;

  for (const [saleId, saleWrites] of writesBySale) {
    // A newer header may count a pending line already; only the detail's totals agree with its lines.
    const { lineCount, quoteTotal } = getCachedSale(queryClient, saleId) ?? {};
    const header = cachedSales?.get(saleId);
    const sale = applySaleWrites(
      header
        ? {
            ...EMPTY_SALE_PARTS,
            ...header,
            lineCount: lineCount ?? header.lineCount,
            quoteTotal: quoteTotal ?? header.quoteTotal,
          }
        : null,
      saleWrites,
      author,
    );
    if (sale) {
      items.set(saleId, { ...sale, syncState: getSyncState(saleWrites) });
    } else {
      items.delete(saleId);
    }
  }
  return [...items.values()];
}

/** Returns the matching sales in list order. The server's matches stay, since their lines may not be cached. */
export function findMatchingSales(
  sales: SaleListItem[],
  search: string,
  serverMatchIds: Set<string>,
): SaleListItem[] {
  const saleSearch = parseSaleSearch(search);
  return sales
    .filter(
      sale =>
        !search ||
        serverMatchIds.has(sale.id) ||
        matchesSaleSearch(sale, buildSaleSearchText(sale), saleSearch),
    )
    .sort((left, right) => compareSearchResults(left, right, saleSearch));
}

/** searchText is the result of buildSaleSearchText for the sale. */
export function matchesSaleSearch(
  sale: Pick<SaleState, 'saleNumber'>,
  searchText: string,
  { saleNumber, substrings }: SaleSearch,
): boolean {
  return (
    sale.saleNumber === saleNumber ||
    (substrings?.every(substring => searchText.includes(substring)) ?? false)
  );
}

export function matchesSaleFilters(
  sale: SaleState,
  { warehouseId, filter }: SaleListFilters,
  today: IsoDate,
): boolean {
  if (warehouseId && sale.warehouseId !== warehouseId) {
    return false;
  }
  return !filter || matchesSaleFilter(sale, filter, today);
}

/** The server's order. A sale without a number is the newest. */
export function compareSales(left: SaleState, right: SaleState): number {
  return (
    SALE_STATUSES.indexOf(left.status) - SALE_STATUSES.indexOf(right.status) ||
    Date.parse(right.deliveryDate) - Date.parse(left.deliveryDate) ||
    compareSaleNumbers(right, left)
  );
}

/** Like compareSales, with the sale whose number was searched first. */
export function compareSearchResults(
  left: SaleState,
  right: SaleState,
  { saleNumber }: SaleSearch,
): number {
  return (
    Number(right.saleNumber === saleNumber) -
      Number(left.saleNumber === saleNumber) || compareSales(left, right)
  );
}
