import type { ReferenceData } from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import type { RecordQuery } from '@kulis/app/src/api/queryClient';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

export function createReferenceDataQuery(
  api: ApiClient,
): RecordQuery<ReferenceData> {
  return {
    queryKey: [QUERY_ROOTS.referenceData],
    queryFn: () => api.getJson('/reference-data'),
  };
}
