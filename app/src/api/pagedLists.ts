import type {
  InfiniteData,
  QueryClient,
  QueryKey,
  UseInfiniteQueryOptions,
} from '@tanstack/react-query';

import type { Page } from '@kulis/domain';

import { removeById, upsertById } from '../utils/collections';
import type { ApiClient } from './ApiClient';
import type { ApiRequest } from './HttpClient';
import { TRANSIENT_QUERY_OPTIONS } from './queryClient';

type ListParameters = NonNullable<ApiRequest['query']>;
type ListKey = [root: string, parameters: ListParameters];
type Cursor = string | null;

export type PagedList<Item> = InfiniteData<Page<Item>>;
export type ListQuery<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  PagedList<Item>,
  QueryKey,
  Cursor
>;

/** The results of a search are not persisted. */
export function createListQuery<Item>(
  api: ApiClient,
  root: string,
  path: string,
  parameters: ListParameters = {},
): ListQuery<Item> {
  return {
    queryKey: [root, parameters],
    queryFn: ({ pageParam }) =>
      api.getJson(path, { ...parameters, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...(parameters.search ? TRANSIENT_QUERY_OPTIONS : {}),
  };
}

/** An item that moved between two page requests, or that a write inserted, can be in two pages. */
export function getListItems<Item extends { id: string }>(
  list: PagedList<Item> | undefined,
): Item[] {
  const items = list?.pages.flatMap(page => page.items) ?? [];
  return [...new Map(items.map(item => [item.id, item])).values()];
}

/** Returns the items of every cached list under root, with repeats. */
export function getCachedListItems<Item extends { id: string }>(
  queryClient: QueryClient,
  root: string,
): Item[] {
  return queryClient
    .getQueriesData<PagedList<Item>>({ queryKey: [root] })
    .flatMap(([, list]) => getListItems(list));
}

/**
 * Replaces the item in every cached list under root, and adds it to each list without a search that lacks it.
 * Screens filter and sort the items, as they must for pending writes too.
 */
export function upsertListItem<Item extends { id: string }>(
  queryClient: QueryClient,
  root: string,
  newItem: Item,
): void {
  for (const [queryKey, list] of queryClient.getQueriesData<PagedList<Item>>({
    queryKey: [root],
  })) {
    const [, parameters] = queryKey as ListKey;
    const pageIndex =
      list?.pages.findIndex(page =>
        page.items.some(item => item.id === newItem.id),
      ) ?? -1;
    if (!list || (pageIndex < 0 && parameters.search)) {
      continue;
    }
    const pages = list.pages.map((page, index) =>
      index === Math.max(pageIndex, 0)
        ? { ...page, items: upsertById(page.items, newItem) }
        : page,
    );
    queryClient.setQueryData(queryKey, { ...list, pages });
  }
}

export function removeListItem(
  queryClient: QueryClient,
  root: string,
  itemId: string,
): void {
  queryClient.setQueriesData<PagedList<{ id: string }>>(
    { queryKey: [root] },
    list => {
      if (
        !list?.pages.some(page => page.items.some(item => item.id === itemId))
      ) {
        return undefined;
      }
      return {
        ...list,
        pages: list.pages.map(page => ({
          ...page,
          items: removeById(page.items, itemId),
        })),
      };
    },
  );
}

/** item is null after a deletion. */
export function storeListItem(
  queryClient: QueryClient,
  root: string,
  itemId: string,
  item: { id: string } | null,
): void {
  if (item) {
    upsertListItem(queryClient, root, item);
  } else {
    removeListItem(queryClient, root, itemId);
  }
}
