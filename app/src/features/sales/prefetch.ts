import type { QueryClient } from '@tanstack/react-query';

import {
  canEditLines,
  getChargedRentalId,
  isActiveSale,
  isOutstanding,
  MAX_PAGE_SIZE,
  type Page,
  type SaleDetail,
  type SaleHeader,
} from '@kulis/domain';
import type { PrefetchRun } from '@kulis/app/src/sync/prefetch/PrefetchRun';

import { createSaleDetailQuery } from './queries';
import { getCachedSale, getCachedSaleDetails } from './saleCache';
import { getAllCachedSales } from './saleListItems';

const MAX_SALE_COUNT = 300;
const MAX_LINE_COUNT = 10_000;
const MAX_FIRM_COUNT = 20;

/** Fetches the active sales that have changed, up to the limits, and resolves to their headers. */
export async function prefetchActiveSales(
  run: PrefetchRun,
): Promise<SaleHeader[]> {
  const { api, queryClient } = run.services;
  const activeSales = await fetchActiveHeaders(run);
  const selectedSales = selectSalesToPrefetch(activeSales);
  for (const header of selectedSales) {
    await run.fetchUnlessCurrent(createSaleDetailQuery(api, header.id), () =>
      isCopyCurrent(getCachedSale(queryClient, header.id), header),
    );
  }
  // A sale that has been returned, cancelled or deleted must not stay open in the offline list.
  const activeIds = new Set(activeSales.map(sale => sale.id));
  const cachedCopies = [
    ...getCachedActiveSales(queryClient),
    ...getAllCachedSales(queryClient).values(),
  ];
  // An open charge is compared with the return check of its rental, which is usually not active.
  const rentalIds = selectedSales.flatMap(
    sale => getChargedRentalId(sale) ?? [],
  );
  for (const id of new Set([
    ...cachedCopies.filter(isActiveSale).map(sale => sale.id),
    ...rentalIds,
  ])) {
    if (!activeIds.has(id)) {
      await run.fetchUnlessCurrent(createSaleDetailQuery(api, id), () => false);
    }
  }
  return selectedSales;
}

/** A rename of the firm or the warehouse does not raise the version. */
function isCopyCurrent(copy: SaleDetail | null, header: SaleHeader): boolean {
  return (
    copy !== null &&
    copy.version >= header.version &&
    copy.firmName === header.firmName &&
    copy.warehouseName === header.warehouseName
  );
}

async function fetchActiveHeaders(run: PrefetchRun): Promise<SaleHeader[]> {
  const sales: SaleHeader[] = [];
  let cursor: string | null = null;
  do {
    await run.waitForIdleConnection();
    const page: Page<SaleHeader> = await run.services.api.getJson('/sales', {
      filter: 'active',
      limit: MAX_PAGE_SIZE,
      cursor,
    });
    sales.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return sales;
}

function getCachedActiveSales(queryClient: QueryClient): SaleDetail[] {
  return getCachedSaleDetails(queryClient).filter(isActiveSale);
}

export function listActiveSalePhotoKeys(queryClient: QueryClient): string[] {
  return selectSalesToPrefetch(getCachedActiveSales(queryClient))
    .flatMap(sale => [...sale.lines, ...(sale.returnCheck?.lines ?? [])])
    .flatMap(line => line.photoKey ?? []);
}

/** Goods that are out come first, then approved sales, then the most recently changed, up to the limits. */
function selectSalesToPrefetch<Sale extends SaleHeader>(sales: Sale[]): Sale[] {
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
