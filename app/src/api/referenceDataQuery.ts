import type { ReferenceData } from '@kulis/domain';

import type { ApiClient } from './ApiClient';
import type { RecordQuery } from './queryClient';
import { QUERY_ROOTS } from './queryKeys';

export function createReferenceDataQuery(
  api: ApiClient,
): RecordQuery<ReferenceData> {
  return {
    queryKey: [QUERY_ROOTS.referenceData],
    queryFn: () => api.getJson('/reference-data'),
  };
}
