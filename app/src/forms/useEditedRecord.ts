import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { useFirstLoadedValue } from '../hooks/useFirstLoadedValue';
import { applyFailedValues, useFailedWrite } from '../sync/useFailedWrite';
import { isCreation } from '../sync/writeTarget';

export interface EditedRecord<Item> {
  /** Generated for a new record. */
  id: string;
  /** What the form opens with; null for a new record. */
  initialRecord: Item | null;
  /** What changes are taken against; null when saving creates the record, as it does after a failed creation. */
  baseRecord: Item | null;
  failedWriteId: string | undefined;
}

/** Resolves a form's route params to its record, as it was when the form opened. Null while records lacks it. */
export function useEditedRecord<Item extends { id: string }>(
  records: Item[],
  recordId: string | undefined,
  failedWriteId: string | undefined,
): EditedRecord<Item> | null {
  const failedWrite = useFailedWrite(failedWriteId, recordId);
  const existingId = failedWrite?.entityId ?? recordId;
  const [id] = useState(() => existingId ?? generateUuid());
  const record = useFirstLoadedValue(
    records.find(item => item.id === existingId) ?? null,
  );

  if (existingId && !record) {
    return null;
  }
  return {
    id,
    initialRecord: record && applyFailedValues(record, failedWrite),
    baseRecord:
      failedWrite && isCreation(failedWrite.operation) ? null : record,
    failedWriteId: failedWrite?.id,
  };
}
