import type { QueryClient } from '@tanstack/react-query';

import { QUERY_ROOTS } from '../api/queryKeys';
import type { Unsubscribe } from '../device/deviceServices';
import { removeQueriesWithPayments } from '../features/invoices/invoiceCache';
import { removeQueriesWithEarnings } from '../features/items/itemCache';
import type { AppStore } from '../store/store';
import type { CacheMaintainer } from '../sync/prefetch/CacheMaintainer';

const MANAGER_QUERY_ROOTS = [
  QUERY_ROOTS.summary,
  QUERY_ROOTS.expenseList,
  QUERY_ROOTS.expenseCategories,
  QUERY_ROOTS.warehouseList,
  QUERY_ROOTS.firmList,
  QUERY_ROOTS.companyProfile,
];

/** Keeps a manager's data in the cache only while the user is one. */
export function trackRole(
  store: AppStore,
  queryClient: QueryClient,
  cacheMaintainer: CacheMaintainer,
): Unsubscribe {
  let wasManager = store.getState().session.user?.isManager;
  // The role may have been revoked while the user was signed out.
  if (wasManager === false) {
    removeManagerQueries(queryClient);
  }
  return store.subscribe(() => {
    const { user } = store.getState().session;
    if (!user || user.isManager === wasManager) {
      return;
    }
    wasManager = user.isManager;
    if (user.isManager) {
      void cacheMaintainer.updateCache();
    } else {
      removeManagerQueries(queryClient);
    }
  });
}

function removeManagerQueries(queryClient: QueryClient): void {
  for (const root of MANAGER_QUERY_ROOTS) {
    queryClient.removeQueries({ queryKey: [root] });
  }
  removeQueriesWithPayments(queryClient);
  removeQueriesWithEarnings(queryClient);
}
