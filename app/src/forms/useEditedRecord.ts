import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { useFirstLoadedValue } from '../hooks/useFirstLoadedValue';
import type { JsonOperation } from '../services/writeHandlers';
import type { PendingWrite } from '../sync/pendingWrite';
import { getWrittenValues, useFailedWrite } from '../sync/useFailedWrite';

export interface EditedRecord<Item> {
  /** Generated for a new record. */
  id: string;
  /** What the form shows until it is edited; null for a new record. */
  initialRecord: Item | null;
  /** What changes are taken against; null when saving creates the record, as it does after a failed creation. */
  baseRecord: Item | null;
  failedWrite: PendingWrite | undefined;
}

/** Resolves a form's route params to its latest known record. Null until records has had it. */
export function useEditedRecord<Item extends { id: string }>(
  records: Item[],
  recordId: string | undefined,
  writeTypes: JsonOperation['type'][],
): EditedRecord<Item> | null {
  const failedWrite = useFailedWrite(recordId, writeTypes);
  const [id] = useState(() => recordId ?? generateUuid());
  const listedRecord = records.find(item => item.id === recordId) ?? null;
  const openedRecord = useFirstLoadedValue(listedRecord);
  const record = listedRecord ?? openedRecord;

  if (recordId && !record) {
    return null;
  }
  return {
    id,
    initialRecord: record && {
      ...record,
      ...getWrittenValues(failedWrite).values,
    },
    baseRecord: failedWrite?.isCreation ? null : record,
    failedWrite,
  };
}
