import type { Firm, ReferenceData, Warehouse } from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import { createCompleteListQuery } from '@kulis/app/src/api/completeLists';
import type { ListQuery } from '@kulis/app/src/api/pagedLists';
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

export function createWarehouseListQuery(api: ApiClient): ListQuery<Warehouse> {
  return createCompleteListQuery(api, QUERY_ROOTS.warehouseList, '/warehouses');
}

export function createFirmListQuery(api: ApiClient): ListQuery<Firm> {
  return createCompleteListQuery(api, QUERY_ROOTS.firmList, '/firms');
}
