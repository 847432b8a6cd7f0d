import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import {
  compareNames,
  MANAGER_ITEM_SORTS,
  normalizeName,
  sumQuantities,
} from '@kulis/domain';
import { type QueryStatus, useListQuery } from '@kulis/app/src/api/queryHooks';
import { getCachedItems } from '@kulis/app/src/features/items/itemCache';
import {
  getKnownSales,
  getLocalBookings,
} from '@kulis/app/src/features/items/knownSales';
import {
  listFoldedNames,
  type LocalItem,
} from '@kulis/app/src/features/items/localItem';
import {
  createItemListQuery,
  type ItemListFilters,
} from '@kulis/app/src/features/items/queries';
import { useDebouncedValue } from '@kulis/app/src/hooks/useDebouncedValue';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { useIsOnline, usePendingWrites } from '@kulis/app/src/store/hooks';
import { getFoldedName } from '@kulis/app/src/utils/foldCache';

import {
  indexUncachedItems,
  searchItems,
  selectUnsentLines,
} from '../localCatalog';

export interface ItemListState {
  items: LocalItem[];
  query: QueryStatus;
  /** Whether `items` are only those on this phone. */
  isLocal: boolean;
  getOutstandingQuantity(item: LocalItem): number;
}

const sortByName = lruMemoize(
  (items: LocalItem[]) =>
    [...items].sort((left, right) =>
      compareNames(left.itemName, right.itemName),
    ),
  shallowEqual,
);

/** Until the server answers, and when it cannot, the items on this phone are listed. */
export function useItemList({
  search: typedSearch = '',
  sort,
  isRetired = false,
}: ItemListFilters): ItemListState {
  const { api, queryClient } = useUserServices();
  const writes = usePendingWrites();
  const isOnline = useIsOnline();
  const search = useDebouncedValue(normalizeName(typedSearch));
  const { items: serverItems, query } = useListQuery(
    createItemListQuery(api, { search: search || undefined, sort, isRetired }),
  );
  const knownSales = getKnownSales(queryClient, writes, useCurrentUser());
  const cachedItems = getCachedItems(queryClient, writes);
  // Only the server can rank by earnings or by use.
  const isServerRanked = MANAGER_ITEM_SORTS.includes(sort);
  const isLocal = !isServerRanked && (!isOnline || query.error !== null);
  const listedItems = serverItems.flatMap(
    item => cachedItems.itemsByName.get(getFoldedName(item.itemName)) ?? [],
  );

  function listCandidates(): LocalItem[] {
    if (isServerRanked) {
      return listedItems;
    }
    const sales = isLocal
      ? knownSales.sales
      : selectUnsentLines(knownSales.sales, writes);
    const uncachedItems = [
      ...indexUncachedItems(sales, writes, cachedItems).values(),
    ];
    const otherItems = isLocal || !query.data ? cachedItems.items : [];
    return searchItems(
      [...uncachedItems, ...listedItems, ...otherItems],
      search,
    );
  }

  function getOutstandingQuantity(item: LocalItem): number {
    if (!isLocal && item.outstandingQuantity !== undefined) {
      return item.outstandingQuantity;
    }
    const bookings = getLocalBookings(knownSales);
    return sumQuantities(
      listFoldedNames(item)
        .flatMap(name => bookings.get(name) ?? [])
        .filter(booking => booking.isOutstanding),
    );
  }

  const items = [...new Set(listCandidates())].filter(
    item => item.isRetired === isRetired,
  );
  return {
    items: sort === 'name' ? sortByName(items) : items,
    query,
    isLocal,
    getOutstandingQuantity,
  };
}
