import type { Purchase, PurchaseListQuery } from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import { createListQuery, type ListQuery } from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

export type PurchaseListFilters = Pick<PurchaseListQuery, 'search' | 'saleId'>;

export function createPurchaseListQuery(
  api: ApiClient,
  filters: PurchaseListFilters = {},
): ListQuery<Purchase> {
  return createListQuery(
    api,
    QUERY_ROOTS.purchaseList,
    '/project-purchases',
    filters,
  );
}
