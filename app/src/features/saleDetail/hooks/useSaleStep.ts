import type { SaleOperation } from '@kulis/app/src/features/sales/operations';
import { invalidateSale } from '@kulis/app/src/features/sales/saleCache';
import { useDevice, useUserServices } from '@kulis/app/src/services/contexts';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';

/** Returns a function that queues a status change, and resolves to whether it was saved. */
export function useSaleStep(
  projectName: string,
): (operation: SaleOperation) => Promise<boolean> {
  const { haptics } = useDevice();
  const { queryClient } = useUserServices();
  const submitWrite = useWriteAction();

  return async operation => {
    const isAccepted = await submitWrite({ operation, subject: projectName });
    if (isAccepted) {
      haptics.triggerFeedback('success');
    } else {
      // A rejection usually means that someone else has changed the sale.
      invalidateSale(queryClient, operation.saleId);
    }
    return isAccepted;
  };
}
