import { useState } from 'react';

import type { RecordValues } from '@kulis/domain';

import { useUserServices } from '../services/contexts';
import type { Draft } from '../storage/draftsSlice';
import type { PendingWrite } from '../sync/pendingWrite';
import { getWrittenValues } from '../sync/useFailedWrite';

/**
 * Returns the edited record as the user saw it when each field was changed. A restored draft or a failed write
 * covers the present values of its fields, so for those the earlier ones count.
 */
export function useSeenRecord(
  {
    draftKey,
    baseRecord,
    initialValues,
  }: { draftKey: string; baseRecord?: object | null; initialValues: object },
  failedWrite: PendingWrite | undefined,
): RecordValues | undefined {
  const { store } = useUserServices();
  const [seenRecord] = useState(() => {
    const draft = store.getState().drafts[draftKey] as
      Draft<object> | undefined;
    const coveredEntries = Object.entries(draft?.baseRecord ?? {}).filter(
      ([field]) => !(field in initialValues) || field in (draft?.value ?? {}),
    );
    return baseRecord
      ? {
          ...baseRecord,
          ...getWrittenValues(failedWrite).expectedValues,
          ...Object.fromEntries(coveredEntries),
        }
      : undefined;
  });
  return seenRecord;
}
