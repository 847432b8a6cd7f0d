import { lruMemoize } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';

import {
  type Booking,
  canEditLines,
  indexBookings,
  isActiveSale,
  type SaleDetail,
  type User,
} from '@kulis/domain';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import { getSaleWithWrites } from '@kulis/app/src/features/sales/hooks/useSaleDetails';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { groupSaleWrites } from '@kulis/app/src/features/sales/saleWrites';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { getFoldedName } from '@kulis/app/src/utils/foldCache';

/** Ranks a response below every sale on this phone. */
export const NEVER_FETCHED_MS = -Infinity;

/** The sales whose lines are on this phone, with their pending writes applied. */
export interface KnownSales {
  sales: LocalSale[];
  /** When each was cached, by sale id. Infinity for one with pending writes. */
  updateTimesMs: Map<string, number>;
}

export function getKnownSales(
  queryClient: QueryClient,
  writes: PendingWrite[],
  user: User,
): KnownSales {
  const writesBySaleId = groupSaleWrites(writes);
  const statesBySaleId = new Map(
    queryClient
      .getQueryCache()
      .findAll({ queryKey: [QUERY_ROOTS.saleDetail] })
      .map(({ queryKey, state }) => [queryKey[1] as string, state]),
  );
  const knownSales: KnownSales = { sales: [], updateTimesMs: new Map() };
  for (const saleId of new Set([
    ...statesBySaleId.keys(),
    ...writesBySaleId.keys(),
  ])) {
    const { data = null, dataUpdatedAt = 0 } = statesBySaleId.get(saleId) ?? {};
    const saleWrites = writesBySaleId.get(saleId) ?? [];
    const sale = getSaleWithWrites(
      user,
      data as SaleDetail | null,
      ...saleWrites,
    )?.sale;
    if (sale) {
      const isPending = saleWrites.some(write => !write.failure);
      knownSales.sales.push(sale);
      knownSales.updateTimesMs.set(
        saleId,
        isPending ? Infinity : dataUpdatedAt,
      );
    }
  }
  return knownSales;
}

/** Takes each sale's rows from the newer source: a response that was fetched at fetchedAtMs, or this phone's copy of the sale. */
export function mergeSaleRows<Row extends { saleId: string }>(
  serverRows: Row[],
  localRows: Row[],
  { updateTimesMs }: KnownSales,
  fetchedAtMs: number,
): Row[] {
  const isLocalNewer = ({ saleId }: Row): boolean =>
    (updateTimesMs.get(saleId) ?? NEVER_FETCHED_MS) > fetchedAtMs;
  return [
    ...localRows.filter(isLocalNewer),
    ...serverRows.filter(row => !isLocalNewer(row)),
  ];
}

const indexMemoizedBookings = lruMemoize(
  (sales: LocalSale[]) => indexBookings(sales, getFoldedName),
  shallowEqual,
);

/** Returns the bookings by folded name. Quotes are left out first, so that editing one does not rebuild the index. */
export function getLocalBookings({
  sales,
}: KnownSales): Map<string, Booking[]> {
  return indexMemoizedBookings(
    sales.filter(sale => isActiveSale(sale) && !canEditLines(sale.status)),
  );
}
