import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import type { RecordValues } from '@kulis/domain';

import { useFirstLoadedValue } from '../hooks/useFirstLoadedValue';
import type { JsonOperation } from '../services/writeHandlers';
import type { PendingWrite } from '../sync/pendingWrite';
import { getWrittenValues, useFailedWrite } from '../sync/useFailedWrite';

export interface EditedRecord<Item> {
  /** Generated for a new record. */
  id: string;
  /** What the form opens with; null for a new record. */
  initialRecord: Item | null;
  /** What changes are taken against; null when saving creates the record, as it does after a failed creation. */
  baseRecord: Item | null;
  failedWrite: PendingWrite | undefined;
}

/** Resolves a form's route params to its record, as it was when the form opened. Null while records lacks it. */
export function useEditedRecord<Item extends { id: string }>(
  records: Item[],
  recordId: string | undefined,
  writeTypes: JsonOperation['type'][],
): EditedRecord<Item> | null {
  const failedWrite = useFailedWrite(recordId, writeTypes);
  const [id] = useState(() => recordId ?? generateUuid());
  const record = useFirstLoadedValue(
    records.find(item => item.id === recordId) ?? null,
  );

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

/** After a conflict, changes are taken against the values that it showed. */
export function rebaseRecord<Item>(
  edited: EditedRecord<Item>,
  currentValues: RecordValues,
): EditedRecord<Item> {
  return {
    ...edited,
    baseRecord: edited.baseRecord && { ...edited.baseRecord, ...currentValues },
  };
}
