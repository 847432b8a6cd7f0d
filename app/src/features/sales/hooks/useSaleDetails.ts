import { useMemo } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useQueries, type UseQueryOptions } from '@tanstack/react-query';

import type { SaleDetail, SaleState, User } from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import type { LocalSale } from '../localSale';
import { applySaleWrites } from '../pendingSale';
import { createSaleDetailQuery } from '../queries';
import { groupSaleWrites } from '../saleWrites';

/** A sale without a version counts as newer than its cached copy. */
type SaleReference = Pick<SaleState, 'id' | 'saleNumber'> & {
  version?: number;
};

export interface SaleWithWrites {
  sale: LocalSale;
  /** The sale's unsent writes. */
  writes: PendingWrite[];
}

export interface SaleDetails {
  /** An entry keeps its identity until its sale or writes change, and the array until an entry does. */
  details: SaleWithWrites[];
  /** How many of the sales are left out, because their lines are not on this phone. */
  unloadedCount: number;
  /** Whether one of those is being fetched. */
  isLoading: boolean;
  fetchUnloaded(): Promise<unknown>;
}

export const getSaleWithWrites = weakMapMemoize(
  (
    user: User,
    serverSale: SaleDetail | null,
    ...writes: PendingWrite[]
  ): SaleWithWrites | null => {
    const sale = applySaleWrites(serverSale, writes, user);
    return sale && { sale, writes };
  },
);

const getExistingDetails = weakMapMemoize(
  (...details: (SaleWithWrites | null)[]) =>
    details.filter(detail => detail !== null),
);

/** Fetches the sale only while its cached copy is older than header, so that 40 deliveries are not 40 requests. */
function createOutdatedSaleQuery(
  api: ApiClient,
  header: SaleReference,
): UseQueryOptions<SaleDetail | null> {
  return {
    ...createSaleDetailQuery(api, header.id),
    staleTime: 0,
    enabled: ({ state }) =>
      header.saleNumber !== null &&
      (!state.data || state.data.version < (header.version ?? Infinity)),
  };
}

/** Returns these sales with their lines and pending writes, in the same order. Memoise `headers`. */
export function useSaleDetails(headers: SaleReference[]): SaleDetails {
  const { api } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const writesBySaleId = useMemo(() => groupSaleWrites(writes), [writes]);
  const queries = useMemo(
    () => headers.map(header => createOutdatedSaleQuery(api, header)),
    [api, headers],
  );
  const results = useQueries({ queries, subscribed: useIsFocused() });
  const details = headers.map(({ id }, index) =>
    getSaleWithWrites(
      user,
      results[index].data ?? null,
      ...(writesBySaleId.get(id) ?? []),
    ),
  );
  const unloadedResults = results.filter(
    (result, index) => !details[index] && result.data === undefined,
  );
  return {
    details: getExistingDetails(...details),
    unloadedCount: unloadedResults.length,
    isLoading: unloadedResults.some(result => result.isFetching),
    fetchUnloaded: () =>
      Promise.all(unloadedResults.map(result => result.refetch())),
  };
}
