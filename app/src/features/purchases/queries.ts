import {
  MAX_PAGE_SIZE,
  type Purchase,
  type PurchaseListQuery,
} from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import { createListQuery, type ListQuery } from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

export type PurchaseListFilters = Pick<PurchaseListQuery, 'search' | 'saleId'>;

/** Pages are large, because an offline search covers only the loaded ones. */
export function createPurchaseListQuery(
  api: ApiClient,
  filters: PurchaseListFilters = {},
): ListQuery<Purchase> {
  return createListQuery(api, QUERY_ROOTS.purchaseList, '/project-purchases', {
    ...filters,
    limit: MAX_PAGE_SIZE,
  });
}
