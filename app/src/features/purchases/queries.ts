import type { QueryClient } from '@tanstack/react-query';

import {
  MAX_PAGE_SIZE,
  type Purchase,
  type PurchaseListQuery,
} from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import {
  createListQuery,
  getListItems,
  type ListQuery,
  type PagedList,
} from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

export type PurchaseListFilters = Pick<
  PurchaseListQuery,
  'search' | 'saleId' | 'projectName'
>;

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

/** The copies from the most recently fetched list come last, so they replace older ones. */
export function getCachedPurchases(queryClient: QueryClient): Purchase[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [QUERY_ROOTS.purchaseList] })
    .sort((left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt)
    .flatMap(({ state }) =>
      getListItems(state.data as PagedList<Purchase> | undefined),
    );
}
