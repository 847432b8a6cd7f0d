import { useState } from 'react';

import type { Purchase } from '@kulis/domain';
import { type EditedRecord, useEditedRecord } from '@kulis/app/src/forms';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { applyPurchaseWrites } from '../pendingPurchases';
import { getCachedPurchases } from '../queries';

/** Returns null when no list on this phone has the purchase. */
export function useEditedPurchase(
  purchaseId: string | undefined,
): EditedRecord<Purchase> | null {
  const { queryClient, writeQueue } = useUserServices();
  const [purchases] = useState(() =>
    applyPurchaseWrites(
      getCachedPurchases(queryClient),
      writeQueue.getWrites(),
    ),
  );
  return useEditedRecord(purchases, purchaseId, [
    'createPurchase',
    'updatePurchase',
  ]);
}
