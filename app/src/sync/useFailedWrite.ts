import { useState } from 'react';

import { useUserServices } from '../services/contexts';
import type { PendingWrite } from './pendingWrite';

/**
 * Returns the failed write that a form replaces, as it was when the form opened. A form that opens from a list
 * finds it by entityId, because a new write to that record would be blocked by it.
 */
export function useFailedWrite(
  failedWriteId: string | undefined,
  entityId: string | undefined,
): PendingWrite | undefined {
  const { writeQueue } = useUserServices();
  const [failedWrite] = useState(
    () =>
      writeQueue.findWrite(failedWriteId) ??
      writeQueue
        .getWrites()
        .find(write => write.failure && write.entityId === entityId),
  );
  return failedWrite;
}

/** Returns the record with the values that failedWrite tried to save. */
export function applyFailedValues<Item>(
  record: Item,
  failedWrite: PendingWrite | undefined,
): Item {
  return failedWrite && 'body' in failedWrite.operation
    ? { ...record, ...failedWrite.operation.body }
    : record;
}
