import type { ReturnMatch, ReturnMatchRequest } from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import {
  type RecordQuery,
  TRANSIENT_QUERY_OPTIONS,
} from '@kulis/app/src/api/queryClient';

/** A photo is matched once, whatever is checked in later, so its proposals never move under the finger. */
export function createReturnMatchQuery(
  api: ApiClient,
  request: ReturnMatchRequest,
): RecordQuery<ReturnMatch> {
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['returnMatch', request.photoKey],
    queryFn: () =>
      api.sendJson({
        method: 'POST',
        path: '/suggest/return-match',
        body: request,
      }),
    staleTime: Infinity,
  };
}
