import type { Query, QueryClient } from '@tanstack/react-query';

import type { CachePersister } from './CachePersister';

/** Start-up parses the whole cache, so these limits bound its duration. */
export const MAX_CACHE_BYTES = 8_000_000;
const MAX_QUERY_COUNT = 600;

/** Removes the least recently updated queries until the stored cache is within its limits. */
export function evictQueries(
  queryClient: QueryClient,
  cachePersister: CachePersister,
  isRetained: (query: Query) => boolean,
): void {
  const queryCache = queryClient.getQueryCache();
  const getByteCount = (query: Query): number =>
    cachePersister.getStoredByteCount(query.queryHash);
  const queries = queryCache
    .findAll({ predicate: query => !query.meta?.isTransient })
    .sort(
      (left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt,
    );
  let byteCount = queries.reduce((sum, query) => sum + getByteCount(query), 0);
  let queryCount = queries.length;

  for (const query of queries) {
    if (byteCount <= MAX_CACHE_BYTES && queryCount <= MAX_QUERY_COUNT) {
      return;
    }
    if (query.getObserversCount() === 0 && !isRetained(query)) {
      byteCount -= getByteCount(query);
      queryCount -= 1;
      queryCache.remove(query);
    }
  }
}
