import { useMemo } from 'react';

import { normalizeName } from '@kulis/domain';
import { type QueryStatus, useListQuery } from '@kulis/app/src/api/queryHooks';
import { useDebouncedValue } from '@kulis/app/src/hooks/useDebouncedValue';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import { fillFirmName } from '../linkedSale';
import { applyPurchaseWrites, type LocalPurchase } from '../pendingPurchases';
import { matchesPurchaseFilters } from '../purchaseList';
import { createPurchaseListQuery, type PurchaseListFilters } from '../queries';

/** Filters the loaded list on the phone, and asks the server only while that list has more pages. The caller filters by projectName. */
export function usePurchaseList({
  search: typedSearch = '',
  saleId,
  projectName,
}: PurchaseListFilters): { purchases: LocalPurchase[]; query: QueryStatus } {
  const services = useUserServices();
  const { api } = services;
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const search = useDebouncedValue(normalizeName(typedSearch)) || undefined;
  const fullList = useListQuery(createPurchaseListQuery(api));
  const serverFilters = fullList.query.hasNextPage
    ? { search, saleId, projectName }
    : {};
  const filteredList = useListQuery(
    createPurchaseListQuery(api, serverFilters),
  );
  const { items } = filteredList.query.data ? filteredList : fullList;

  const purchases = useMemo(
    () =>
      applyPurchaseWrites(items, writes)
        .filter(purchase =>
          matchesPurchaseFilters(purchase, { search, saleId }),
        )
        .map(purchase => fillFirmName(services, user, purchase)),
    [items, writes, search, saleId, services, user],
  );
  return { purchases, query: filteredList.query };
}
