import type { Firm, Warehouse } from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import { createCompleteListQuery } from '@kulis/app/src/api/completeLists';
import type { ListQuery } from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

export function createWarehouseListQuery(api: ApiClient): ListQuery<Warehouse> {
  return createCompleteListQuery(api, QUERY_ROOTS.warehouseList, '/warehouses');
}

export function createFirmListQuery(api: ApiClient): ListQuery<Firm> {
  return createCompleteListQuery(api, QUERY_ROOTS.firmList, '/firms');
}
