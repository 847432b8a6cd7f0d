import {
  type QueryStatus,
  useScreenQuery,
} from '@kulis/app/src/api/queryHooks';
import { getCachedItems } from '@kulis/app/src/features/items/itemCache';
import {
  getKnownSales,
  NEVER_FETCHED_MS,
} from '@kulis/app/src/features/items/knownSales';
import type { LocalItem } from '@kulis/app/src/features/items/localItem';
import { listPendingItemOperations } from '@kulis/app/src/features/items/pendingItems';
import {
  createItemDetailQuery,
  createItemStocksQuery,
} from '@kulis/app/src/features/items/queries';
import type { TabStackParams } from '@kulis/app/src/navigation/tabStackRoutes';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';
import { getSyncState, type SyncState } from '@kulis/app/src/sync/pendingWrite';
import { getFoldedName } from '@kulis/app/src/utils/foldCache';

import { buildItemHistory, type ItemHistory } from '../itemHistory';
import { indexUncachedItems } from '../localCatalog';

export interface ItemWithHistory extends LocalItem, ItemHistory {
  syncState: SyncState;
}

/** item is undefined while this phone knows nothing of it. After a merge it is the item that remains. */
export function useItem(reference: TabStackParams['ItemDetail']): {
  item: ItemWithHistory | undefined;
  query: QueryStatus;
} {
  const { api, queryClient } = useUserServices();
  const writes = usePendingWrites();
  const knownSales = getKnownSales(queryClient, writes, useCurrentUser());
  const cachedItems = getCachedItems(queryClient, writes);
  const foldedName = getFoldedName(reference.itemName);
  const cachedItem =
    cachedItems.items.find(({ id }) => id === reference.itemId) ??
    cachedItems.itemsByName.get(foldedName);
  const knownId = cachedItem?.id ?? reference.itemId;
  // A line knows its item only by name, and this response has the id.
  const stocksQuery = useScreenQuery({
    ...createItemStocksQuery(api, [reference.itemName]),
    enabled: !knownId,
  });
  const itemId = knownId ?? stocksQuery.data?.items.at(0)?.id;
  const detailQuery = useScreenQuery({
    ...createItemDetailQuery(api, itemId),
    enabled: itemId !== undefined,
  });
  const { data: detail, dataUpdatedAt } = detailQuery;
  const query = itemId ? detailQuery : stocksQuery;
  const item =
    cachedItem ??
    indexUncachedItems(knownSales.sales, writes, cachedItems).get(foldedName);
  if (!item) {
    const isUnknown = !itemId && stocksQuery.data !== undefined;
    return { item, query: isUnknown ? { ...query, data: null } : query };
  }

  const itemWrites = writes.filter(write => write.partitionKey === item.id);
  const operations = listPendingItemOperations(itemWrites);
  // The detail lacks the sales of an item that has been merged into it since.
  const isDetailComplete =
    detail && detail.aliases.length >= item.aliases.length;
  const history = buildItemHistory(
    item,
    detail ?? undefined,
    knownSales,
    isDetailComplete ? dataUpdatedAt : NEVER_FETCHED_MS,
  );
  const removedPhotoKeys = operations.flatMap(operation =>
    operation.type === 'removeItemPhoto' ? operation.photoKey : [],
  );
  return {
    item: {
      ...item,
      ...history,
      photoKeys: history.photoKeys.filter(
        key => !removedPhotoKeys.includes(key),
      ),
      syncState: getSyncState(itemWrites),
    },
    query,
  };
}
