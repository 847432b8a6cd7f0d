import type { QueryClient } from '@tanstack/react-query';

import {
  canDispatch,
  canEditLines,
  isOutstanding,
  type SaleDetail,
  type SaleHeader,
} from '@kulis/domain';

import { QUERY_ROOTS } from '../../api/queryKeys';

const MAX_SALE_COUNT = 300;
const MAX_LINE_COUNT = 10_000;
const MAX_FIRM_COUNT = 20;

/** Mirrors the server's filter "active". */
function isActiveSale(sale: SaleHeader): boolean {
  return (
    canEditLines(sale.status) ||
    sale.status === 'Approved' ||
    canDispatch(sale) ||
    isOutstanding(sale)
  );
}

export function getCachedActiveSales(queryClient: QueryClient): SaleDetail[] {
  return queryClient
    .getQueriesData<SaleDetail | null>({ queryKey: [QUERY_ROOTS.saleDetail] })
    .flatMap(([, sale]) => sale ?? [])
    .filter(isActiveSale);
}

/** Returns the photos whose thumbnails are kept on the phone, most important first. */
export function listPrefetchedPhotoKeys(queryClient: QueryClient): string[] {
  return selectSalesToPrefetch(getCachedActiveSales(queryClient))
    .flatMap(sale => [...sale.lines, ...(sale.returnCheck?.lines ?? [])])
    .flatMap(line => line.photoKey ?? []);
}

/** Goods that are out come first, then approved sales, then the most recently changed, up to the limits. */
export function selectSalesToPrefetch<Sale extends SaleHeader>(
  sales: Sale[],
): Sale[] {
  const sortedSales = [...sales].sort(
    (left, right) =>
      Number(isOutstanding(right)) - Number(isOutstanding(left)) ||
      Number(canEditLines(left.status)) - Number(canEditLines(right.status)) ||
      Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
  );
  let lineCount = 0;
  return sortedSales.slice(0, MAX_SALE_COUNT).filter(sale => {
    lineCount += sale.lineCount;
    return lineCount <= MAX_LINE_COUNT;
  });
}

/** Returns the firms whose prices are needed to add lines to these sales. */
export function selectFirmIdsToPrefetch(sales: SaleHeader[]): string[] {
  const firmIds = sales
    .filter(sale => canEditLines(sale.status))
    .map(sale => sale.firmId);
  return [...new Set(firmIds)].slice(0, MAX_FIRM_COUNT);
}
