import type {
  AvailabilityResponse,
  Item,
  ItemDetail,
  ItemSort,
} from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import { createListQuery, type ListQuery } from '@kulis/app/src/api/pagedLists';
import {
  type RecordQuery,
  TRANSIENT_QUERY_OPTIONS,
} from '@kulis/app/src/api/queryClient';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

// A write to a sale does not invalidate these queries, because the picker would refetch its pages after every tap.
// Instead they are refetched whenever their screen gains focus.

export interface ItemListFilters {
  search?: string;
  sort: ItemSort;
  isRetired?: boolean;
}

export function createItemListQuery(
  api: ApiClient,
  { search, sort, isRetired = false }: ItemListFilters,
): ListQuery<Item> {
  return {
    ...createListQuery<Item>(api, QUERY_ROOTS.itemList, '/items', {
      search,
      sort,
      isRetired: String(isRetired),
    }),
    staleTime: 0,
  };
}

/** The data is null when the item's last line is gone, and the remaining item after a merge. */
export function createItemDetailQuery(
  api: ApiClient,
  itemId: string | undefined,
): RecordQuery<ItemDetail | null> {
  return {
    queryKey: [QUERY_ROOTS.itemDetail, itemId],
    queryFn: () => api.findJson(`/items/${itemId}`),
    staleTime: 0,
  };
}

export interface ItemStocks extends AvailabilityResponse {
  /** By the phone's clock, like a query's dataUpdatedAt, which placeholder data lacks. */
  requestedAtMs: number;
}

export function createItemStocksQuery(
  api: ApiClient,
  itemNames: string[],
): RecordQuery<ItemStocks> {
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [QUERY_ROOTS.itemStocks, itemNames],
    async queryFn() {
      const requestedAtMs = Date.now();
      const { items }: AvailabilityResponse = await api.sendJson({
        method: 'POST',
        path: '/items/availability',
        body: { itemNames },
      });
      return { items, requestedAtMs };
    },
  };
}
