import type { ApiClient } from '../../api/ApiClient';
import type { ListQuery } from '../../api/pagedLists';
import type { RecordQuery } from '../../api/queryClient';
import { createSaleListQuery } from '../../features/sales/queries';

export type PrefetchQuery = RecordQuery<unknown> | ListQuery<unknown>;

/** Returns the queries that the user's tabs open with. */
export function listTabQueries(api: ApiClient): PrefetchQuery[] {
  return [createSaleListQuery(api, {})] as PrefetchQuery[];
}
