import { useState } from 'react';

import { useUserServices } from '../services/contexts';
import type { OperationOfType, OperationType } from './operations';

/** Returns the operation that a form was opened to edit, as it was when the form opened. */
export function useFailedOperation<Type extends OperationType>(
  failedWriteId: string | undefined,
): OperationOfType<Type> | undefined {
  const { writeQueue } = useUserServices();
  const [operation] = useState(
    () => writeQueue.findWrite(failedWriteId)?.operation,
  );
  return operation as OperationOfType<Type> | undefined;
}
