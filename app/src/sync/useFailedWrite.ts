import { useState } from 'react';

import type { RecordValues } from '@kulis/domain';

import { useUserServices } from '../services/contexts';
import type { JsonOperation } from '../services/writeHandlers';
import type { OperationOfType, PendingWrite } from './pendingWrite';

/**
 * Returns the failed write that a form replaces, as it was when the form opened. A new write to the record would
 * be blocked by it, so the form takes it up however it was opened. recordId is the write's entity or partition.
 */
export function useFailedWrite<Type extends JsonOperation['type']>(
  recordId: string | undefined,
  types: Type[],
): PendingWrite<OperationOfType<Type>> | undefined {
  const { writeQueue } = useUserServices();
  const [failedWrite] = useState(() =>
    writeQueue
      .getWrites()
      .find(
        ({ failure, entityId, partitionKey, operation }) =>
          failure &&
          (entityId === recordId || partitionKey === recordId) &&
          types.some(type => type === operation.type),
      ),
  );
  return failedWrite as PendingWrite<OperationOfType<Type>> | undefined;
}

/** Returns the values that the write tried to save, apart from those that its author saw. */
export function getWrittenValues(write: PendingWrite | undefined): {
  values: RecordValues;
  expectedValues: RecordValues;
} {
  const body = write && 'body' in write.operation ? write.operation.body : {};
  const { expectedValues = {}, ...values } = body as {
    expectedValues?: RecordValues;
  };
  return { values, expectedValues };
}
