import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import type { Query, QueryClient } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';

import type { Item, KnownItems } from '@kulis/domain';
import { getListItems, type PagedList } from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import { createLocalItem, indexItemsByName, type LocalItem } from './localItem';
import { applyItemOperation, listPendingItemOperations } from './pendingItems';
import type { ItemOperation } from './writeHandlers';

const ALL_KNOWN_ITEMS_KEY = [QUERY_ROOTS.knownItems, null];
const ITEM_ROOTS: unknown[] = [
  QUERY_ROOTS.itemList,
  QUERY_ROOTS.itemDetail,
  QUERY_ROOTS.editedItem,
];
const MAX_PREFETCHED_COVER_COUNT = 300;

type ItemResponse = KnownItems | PagedList<Item> | Item;

export interface CachedItems {
  /** The known items lead, the most recently entered first. */
  items: LocalItem[];
  /** By folded name, aliases included. */
  itemsByName: Map<string, LocalItem>;
}

const listResponseItems = weakMapMemoize(
  (response: ItemResponse): LocalItem[] => {
    if ('pages' in response) {
      return getListItems(response);
    }
    return 'items' in response
      ? response.items.filter(item => item.itemId).map(createLocalItem)
      : [response];
  },
);

function listQueryItems({ state }: Query): LocalItem[] {
  return listResponseItems(state.data as ItemResponse);
}

function hasItems({ queryKey: [root, firmId], state }: Query): boolean {
  return (
    Boolean(state.data) &&
    (ITEM_ROOTS.includes(root) ||
      (root === QUERY_ROOTS.knownItems && firmId === null))
  );
}

/** copyLists has the oldest response first. */
const combineCopies = lruMemoize(
  (
    knownItems: KnownItems | undefined,
    copyLists: LocalItem[][],
    operations: ItemOperation[],
  ): CachedItems => {
    const itemsById = new Map(
      (knownItems ? listResponseItems(knownItems) : []).map(item => [
        item.id,
        item,
      ]),
    );
    for (const copy of copyLists.flat()) {
      // A known item has no earnings and no usage, so those of an older copy stay.
      const olderCopy = itemsById.get(copy.id) ?? copy;
      itemsById.set(
        copy.id,
        olderCopy === copy ? copy : { ...olderCopy, ...copy },
      );
    }
    for (const operation of operations) {
      const item = itemsById.get(operation.itemId);
      if (item) {
        itemsById.set(item.id, applyItemOperation(item, operation));
      }
    }
    const itemsByName = indexItemsByName([...itemsById.values()]);
    return { items: [...new Set(itemsByName.values())], itemsByName };
  },
  shallowEqual,
);

/** Returns the newest cached copy of every item, with its pending writes applied. */
export function getCachedItems(
  queryClient: QueryClient,
  writes: PendingWrite[],
): CachedItems {
  return combineCopies(
    queryClient.getQueryData(ALL_KNOWN_ITEMS_KEY),
    queryClient
      .getQueryCache()
      .findAll({ predicate: hasItems })
      .sort(
        (left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt,
      )
      .map(listQueryItems),
    listPendingItemOperations(writes),
  );
}

export function listRecentCoverPhotoKeys(queryClient: QueryClient): string[] {
  const { items = [] } =
    queryClient.getQueryData<KnownItems>(ALL_KNOWN_ITEMS_KEY) ?? {};
  return items
    .flatMap(item => item.examplePhotoKey ?? [])
    .slice(0, MAX_PREFETCHED_COVER_COUNT);
}

export function removeQueriesWithEarnings(queryClient: QueryClient): void {
  queryClient.removeQueries({
    predicate: query =>
      hasItems(query) && listQueryItems(query).some(item => item.earnedAmount),
  });
}
