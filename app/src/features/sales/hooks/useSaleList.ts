import { useEffect, useMemo } from 'react';

import { normalizeName } from '@kulis/domain';
import { type QueryStatus, useListQuery } from '@kulis/app/src/api/queryHooks';
import { useDebouncedValue } from '@kulis/app/src/hooks/useDebouncedValue';
import { useToday } from '@kulis/app/src/hooks/useToday';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import type { SaleListItem } from '../localSale';
import { createSaleListQuery, type SaleListFilters } from '../queries';
import {
  buildSaleListItems,
  findMatchingSales,
  getAllCachedSales,
  matchesSaleFilters,
} from '../saleListItems';
import { precomputeSearchTexts } from '../saleSearchText';

export interface SaleListState {
  sales: SaleListItem[];
  query: QueryStatus;
  /** The search that `sales` match. It lags behind the typed one. */
  appliedSearch: string;
}

/** Until the server answers a search or filter, and when it cannot, the sales on this phone are searched. */
export function useSaleList({
  search: typedSearch = '',
  warehouseId,
  filter,
  excludedStatuses,
}: SaleListFilters): SaleListState {
  const { api, queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const today = useToday();
  const search = useDebouncedValue(normalizeName(typedSearch)) || undefined;
  const { items, query } = useListQuery(
    createSaleListQuery(api, { search, warehouseId, filter, excludedStatuses }),
  );
  const hasServerResult = query.data !== undefined && !query.error;

  useEffect(
    () => precomputeSearchTexts([...getAllCachedSales(queryClient).values()]),
    [queryClient],
  );

  const sales = useMemo(() => {
    const listedSales = hasServerResult
      ? items
      : [...getAllCachedSales(queryClient).values()];
    return findMatchingSales(
      buildSaleListItems(listedSales, writes, queryClient, user).filter(sale =>
        matchesSaleFilters(sale, { warehouseId, filter }, today),
      ),
      search ?? '',
      new Set(items.map(sale => sale.id)),
    );
  }, [
    items,
    hasServerResult,
    writes,
    queryClient,
    user,
    search,
    warehouseId,
    filter,
    today,
  ]);

  return { sales, query, appliedSearch: search ?? '' };
}
