import type {
  ItemNameRequest,
  ItemNameResponse,
  KnownItems,
} from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import {
  type RecordQuery,
  TRANSIENT_QUERY_OPTIONS,
} from '@kulis/app/src/api/queryClient';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

/** With firmId, the items that this firm has rented, at its prices; without, every item at its latest price. */
export function createKnownItemsQuery(
  api: ApiClient,
  firmId?: string,
): RecordQuery<KnownItems> {
  return {
    queryKey: [QUERY_ROOTS.knownItems, firmId ?? null],
    queryFn: () => api.getJson('/known-items', { firmId }),
    // The response is large, and useKnownItems adds the lines that this phone has edited since.
    staleTime: 5 * 60_000,
  };
}

export function createItemSuggestionsQuery(
  api: ApiClient,
  request: ItemNameRequest,
): RecordQuery<ItemNameResponse> {
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['itemSuggestions', request],
    queryFn: () =>
      api.sendJson({
        method: 'POST',
        path: '/suggest/item-name',
        body: request,
      }),
    // A refetch could reorder the names while the user reaches for one.
    staleTime: Infinity,
  };
}
