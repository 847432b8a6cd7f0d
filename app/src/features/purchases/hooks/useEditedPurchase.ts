import { useState } from 'react';
import type { QueryClient } from '@tanstack/react-query';

import type { Purchase } from '@kulis/domain';
import { getListItems, type PagedList } from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import { type EditedRecord, useEditedRecord } from '@kulis/app/src/forms';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { applyPurchaseWrites } from '../pendingPurchases';

/** Returns null when no list on this phone has the purchase. */
export function useEditedPurchase(
  purchaseId: string | undefined,
  failedWriteId: string | undefined,
): EditedRecord<Purchase> | null {
  const { queryClient, writeQueue } = useUserServices();
  const [purchases] = useState(() =>
    applyPurchaseWrites(
      getCachedPurchases(queryClient),
      writeQueue.getWrites(),
    ),
  );
  return useEditedRecord(purchases, purchaseId, failedWriteId);
}

/** The copies from the most recently fetched list come last, so they replace older ones. */
function getCachedPurchases(queryClient: QueryClient): Purchase[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [QUERY_ROOTS.purchaseList] })
    .sort((left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt)
    .flatMap(({ state }) =>
      getListItems(state.data as PagedList<Purchase> | undefined),
    );
}
