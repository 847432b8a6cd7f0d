import type { IsoMonth, Summary } from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import type { RecordQuery } from '@kulis/app/src/api/queryClient';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

export function createSummaryQuery(
  api: ApiClient,
  month: IsoMonth,
): RecordQuery<Summary> {
  return {
    queryKey: [QUERY_ROOTS.summary, { month }],
    queryFn: () => api.getJson('/summary', { month }),
  };
}
