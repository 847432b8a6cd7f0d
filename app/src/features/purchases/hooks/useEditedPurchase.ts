import type { Purchase } from '@kulis/domain';
import { useListQuery } from '@kulis/app/src/api/queryHooks';
import { type EditedRecord, useEditedRecord } from '@kulis/app/src/forms';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import { applyPurchaseWrites } from '../pendingPurchases';
import { createPurchaseListQuery, getCachedPurchases } from '../queries';

/** Returns null when no list on this phone has the purchase. */
export function useEditedPurchase(
  purchaseId: string | undefined,
): EditedRecord<Purchase> | null {
  const { api, queryClient } = useUserServices();
  const writes = usePendingWrites();
  // Refetches the list, and renders again when it arrives.
  useListQuery({
    ...createPurchaseListQuery(api),
    enabled: purchaseId !== undefined,
  });
  const purchases = applyPurchaseWrites(
    getCachedPurchases(queryClient).filter(({ id }) => id === purchaseId),
    writes,
  );
  return useEditedRecord(purchases, purchaseId, [
    'createPurchase',
    'updatePurchase',
  ]);
}
