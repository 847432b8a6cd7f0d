import type { CompanyProfile } from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import type { RecordQuery } from '@kulis/app/src/api/queryClient';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

export function createCompanyProfileQuery(
  api: ApiClient,
): RecordQuery<CompanyProfile> {
  return {
    queryKey: [QUERY_ROOTS.companyProfile],
    queryFn: () => api.getJson('/company-profile'),
  };
}
