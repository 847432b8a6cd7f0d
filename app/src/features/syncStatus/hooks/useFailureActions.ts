import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { isSaleWrite } from '@kulis/app/src/features/sales/operations';
import { createSaleDetailQuery } from '@kulis/app/src/features/sales/queries';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import type {
  PendingWrite,
  WriteFailure,
} from '@kulis/app/src/sync/pendingWrite';
import { findDependentWrites } from '@kulis/app/src/sync/writeOrder';

import {
  type FailureActions,
  listFailureActions,
  refreshCurrentValues,
} from '../failureActions';

/** Judges a failed write against the present state of its sale. Returns the failure with that state's values. */
export function useFailureActions(
  write: PendingWrite,
  storedFailure: WriteFailure,
): FailureActions & { failure: WriteFailure } {
  const { api, writeQueue, writeHandlers } = useUserServices();
  const user = useCurrentUser();
  const query = useScreenQuery({
    ...createSaleDetailQuery(api, write.partitionKey),
    enabled: isSaleWrite(write) && write.operation.type !== 'createSale',
  });
  // A copy from before the rejection would contradict it.
  const sale =
    query.dataUpdatedAt >= (storedFailure.rejectedAtMs ?? 0)
      ? query.data
      : undefined;
  const { currentValues } = storedFailure;
  const failure =
    sale && currentValues
      ? {
          ...storedFailure,
          currentValues: refreshCurrentValues(write, currentValues, sale),
        }
      : storedFailure;
  const hasDependentWrites =
    findDependentWrites(writeQueue.getWrites(), [write]).length > 0;
  return {
    failure,
    ...listFailureActions(write, failure, {
      writeHandlers,
      user,
      sale,
      hasDependentWrites,
    }),
  };
}
