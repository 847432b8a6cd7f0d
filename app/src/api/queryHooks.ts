import { useMemo } from 'react';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getListItems, type ListQuery } from './pagedLists';
import type { RecordQuery } from './queryClient';

/** The part of a query result that the shared loading, error and refresh components read. */
export interface QueryStatus {
  data: unknown;
  error: Error | null;
  isFetching: boolean;
  refetch(): Promise<unknown>;
  isFetchedAfterMount?: boolean;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): Promise<unknown>;
}

/** Whether the server has answered since the screen opened. */
export function hasCurrentData(query: QueryStatus): boolean {
  return Boolean(query.isFetchedAfterMount) && !query.error;
}

// A screen subscribes only while it is focused, so coming back to it refetches stale data.

export function useScreenQuery<Data>(
  query: RecordQuery<Data> & { enabled?: boolean },
): UseQueryResult<Data> {
  return useQuery({ ...query, subscribed: useIsFocused() });
}

export function useListQuery<Item extends { id: string }>(
  listQuery: ListQuery<Item>,
): { items: Item[]; query: QueryStatus } {
  const query = useInfiniteQuery({ ...listQuery, subscribed: useIsFocused() });
  const items = useMemo(() => getListItems(query.data), [query.data]);
  return { items, query };
}
