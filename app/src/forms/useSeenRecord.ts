import { useState } from 'react';

import {
  pickChangedFields,
  pickFields,
  type RecordValues,
} from '@kulis/domain';

import { useUserServices } from '../services/contexts';
import type { Draft } from '../storage/draftsSlice';
import type { PendingWrite } from '../sync/pendingWrite';
import { getWrittenValues } from '../sync/useFailedWrite';

/** Returns the fields that an update must send. */
export type PickChanges = <Fields extends object>(
  fields: Fields,
) => Partial<Fields>;

export interface SeenRecordOptions {
  draftKey: string;
  /** The latest known values of the edited record. */
  baseRecord?: object | null;
  /** The record's name of each form field that is named differently. */
  recordFieldNames?: Record<string, string>;
}

interface SeenRecord {
  /** The edited fields as the user saw them before editing, and the others as they are now. */
  seenRecord: RecordValues | undefined;
  pickChanges: PickChanges;
  markFieldEdited(formField: string): void;
  /** For the values that a conflict has shown. */
  markValuesSeen(values: RecordValues | undefined): void;
}

/** Tracks which values of the record the user's edits replace, so that the server can reject the loss of any other. */
export function useSeenRecord(
  { draftKey, baseRecord, recordFieldNames = {} }: SeenRecordOptions,
  failedWrite: PendingWrite | undefined,
): SeenRecord {
  const { store } = useUserServices();

  function pickRecordValues(
    record: object | null | undefined,
    formFields: string[],
  ): RecordValues {
    return pickFields(
      record ?? {},
      formFields.map(field => recordFieldNames[field] ?? field),
    );
  }

  const [replacedValues, setReplacedValues] = useState<RecordValues>(() => {
    const draft = store.getState().drafts[draftKey] as
      Draft<object> | undefined;
    const draftFields = Object.keys(draft?.value ?? {});
    return {
      ...pickRecordValues(baseRecord, draftFields),
      ...getWrittenValues(failedWrite).expectedValues,
      ...pickRecordValues(draft?.baseRecord, draftFields),
      ...failedWrite?.failure?.currentValues,
    };
  });
  // Apart from replacedValues, because a rejected deletion also reports fields that Save must not send.
  const [conflictValues, setConflictValues] = useState<RecordValues>({});
  const seenRecord = baseRecord
    ? { ...baseRecord, ...replacedValues, ...conflictValues }
    : undefined;

  return {
    seenRecord,
    // A field that was edited back to the value shown is sent too, because the server may hold another one.
    pickChanges: fields => ({
      ...pickChangedFields(baseRecord ?? {}, fields),
      ...pickFields(fields, Object.keys(replacedValues)),
    }),
    markFieldEdited: formField =>
      setReplacedValues(values => ({
        ...pickRecordValues(baseRecord, [formField]),
        ...values,
      })),
    markValuesSeen: seenValues =>
      setConflictValues(values => ({ ...values, ...seenValues })),
  };
}
