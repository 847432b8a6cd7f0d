import { useCallback, useEffect, useRef, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { hasFields, pickChangedFields, pickFields } from '@kulis/domain';

import { useUserServices } from '../services/contexts';
import type { Draft } from '../storage/draftsSlice';

/** A form field with one of these names keeps its file on the phone while the draft exists. */
const MEDIA_FIELDS = ['photoKey', 'pdfKey', 'logoKey'];

export interface DraftFormOptions<Values extends FieldValues, Output> {
  /** Identifies the form and its record, such as "saleForm/new". */
  draftKey: string;
  schema: z.ZodType<Output, Values>;
  /** Read once, when the form mounts. Use null, not undefined, for an empty value. */
  initialValues: Values;
  /** Stored in the draft as its baseRecord. */
  baseRecord?: object | null;
  /** A field whose initial value is today's date. A draft keeps it even when it is untouched. */
  defaultDateField?: keyof Values & string;
}

export interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  hasChanges: boolean;
  isDraftRestored: boolean;
  /** Returns the draft of the current values; null when nothing has changed. */
  createDraft(): Draft | null;
  /** Disable it once the values are queued, so that a late change, such as formatting on blur, leaves no draft. */
  setPersistenceEnabled(isEnabled: boolean): void;
}

/** A form whose changed fields are persisted as they are typed, and restored when it opens again. */
export function useDraftForm<Values extends FieldValues, Output>(
  options: DraftFormOptions<Values, Output>,
): DraftForm<Values, Output> {
  const { draftKey, schema, baseRecord, defaultDateField } = options;
  const { draftStore } = useUserServices();
  const [initialValues] = useState(options.initialValues);
  const [restoredValues] = useState(() =>
    draftStore.getDraftValue<Partial<Values>>(draftKey),
  );
  const [hasChanges, setHasChanges] = useState(restoredValues !== undefined);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: {
      ...initialValues,
      ...restoredValues,
    } as DefaultValues<Values>,
  });
  const { getValues, subscribe } = form;
  const isPersistenceEnabled = useRef(true);

  const createDraft = useCallback((): Draft | null => {
    const value = pickChangedFields(initialValues, getValues());
    const mediaKeys = MEDIA_FIELDS.flatMap(field => value[field] || []);
    const defaultDate = defaultDateField
      ? pickFields(initialValues, [defaultDateField])
      : {};
    return hasFields(value)
      ? { value: { ...defaultDate, ...value }, mediaKeys, baseRecord }
      : null;
  }, [getValues, initialValues, baseRecord, defaultDateField]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback() {
          if (!isPersistenceEnabled.current) {
            return;
          }
          const draft = createDraft();
          setHasChanges(draft !== null);
          // The values stay on screen when storage is full, and Save reports it.
          draftStore.changeDrafts({ [draftKey]: draft }).catch(() => undefined);
        },
      }),
    [subscribe, createDraft, draftKey, draftStore],
  );

  return {
    form,
    hasChanges,
    isDraftRestored: restoredValues !== undefined,
    createDraft,
    setPersistenceEnabled(isEnabled) {
      isPersistenceEnabled.current = isEnabled;
    },
  };
}
