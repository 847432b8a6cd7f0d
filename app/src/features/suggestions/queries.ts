import type { KnownItems } from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import type { RecordQuery } from '@kulis/app/src/api/queryClient';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

/** With firmId, the items that this firm has rented, at its prices; without, every item at its latest price. */
export function createKnownItemsQuery(
  api: ApiClient,
  firmId?: string,
): RecordQuery<KnownItems> {
  return {
    queryKey: [QUERY_ROOTS.knownItems, firmId ?? null],
    queryFn: () => api.getJson('/known-items', { firmId }),
  };
}
