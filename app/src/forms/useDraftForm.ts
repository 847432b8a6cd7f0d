import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { hasFields, pickChangedFields, pickFields } from '@kulis/domain';

import { useUserServices } from '../services/contexts';
import type { Draft } from '../storage/draftsSlice';

/** A form field with one of these names keeps its file on the phone while the draft exists. */
const MEDIA_FIELDS = ['photoKey', 'photoKeys', 'pdfKey', 'logoKey'];

export interface DraftFormOptions<Values extends FieldValues, Output> {
  /** Identifies the form and its record, such as "saleForm/new". */
  draftKey: string;
  schema: z.ZodType<Output, Values>;
  /** Read when the form mounts and by refreshValues. Use null, not undefined, for an empty value. */
  initialValues: Values;
  /** Stored in the draft as its baseRecord. */
  baseRecord?: object | null;
  /** A field whose initial value is today's date. A draft keeps it even when it is untouched. */
  defaultDateField?: keyof Values & string;
  /** Called on the first edit of each field that no draft restored. */
  onFieldEdited?(field: string): void;
}

interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  hasChanges: boolean;
  isDraftRestored: boolean;
  /** Returns the draft of the current values; null when nothing has changed. */
  createDraft(): Draft | null;
  /** Gives the fields that have not been edited their latest initialValues. */
  refreshValues(): void;
  /** Disable it once the values are queued, so that a late change, such as formatting on blur, leaves no draft. */
  setPersistenceEnabled(isEnabled: boolean): void;
}

/** A form whose changed fields are persisted as they are typed, and restored when it opens again. */
export function useDraftForm<Values extends FieldValues, Output>(
  options: DraftFormOptions<Values, Output>,
): DraftForm<Values, Output> {
  const { draftKey, schema, baseRecord, defaultDateField } = options;
  const { draftStore } = useUserServices();
  const initialValues = useRef(options.initialValues);
  const [restoredValues] = useState(() =>
    draftStore.getDraftValue<Partial<Values>>(draftKey),
  );
  const [hasChanges, setHasChanges] = useState(restoredValues !== undefined);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: {
      ...options.initialValues,
      ...restoredValues,
    } as DefaultValues<Values>,
  });
  const { getValues, subscribe } = form;
  const isPersistenceEnabled = useRef(true);
  const editedFields = useRef(new Set(Object.keys(restoredValues ?? {})));
  const isRefreshing = useRef(false);

  function createDraft(): Draft | null {
    const value = pickChangedFields(initialValues.current, getValues());
    const mediaKeys = MEDIA_FIELDS.flatMap(field => value[field] || []);
    const defaultDate = defaultDateField
      ? pickFields(initialValues.current, [defaultDateField])
      : {};
    return hasFields(value)
      ? { value: { ...defaultDate, ...value }, mediaKeys, baseRecord }
      : null;
  }

  function refreshValues(): void {
    const changes = pickChangedFields(
      initialValues.current,
      options.initialValues,
    );
    isRefreshing.current = true;
    for (const [field, value] of Object.entries(changes)) {
      if (!editedFields.current.has(field) && field !== defaultDateField) {
        initialValues.current = { ...initialValues.current, [field]: value };
        form.setValue(field as Path<Values>, value);
      }
    }
    isRefreshing.current = false;
  }

  const handleChange = useEffectEvent((field: string | undefined) => {
    if (isRefreshing.current) {
      return;
    }
    if (field && !editedFields.current.has(field)) {
      editedFields.current.add(field);
      options.onFieldEdited?.(field);
    }
    if (isPersistenceEnabled.current) {
      const draft = createDraft();
      setHasChanges(draft !== null);
      // The values stay on screen when storage is full, and Save reports it.
      draftStore.changeDrafts({ [draftKey]: draft }).catch(() => undefined);
    }
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => handleChange(name),
      }),
    [subscribe],
  );

  return {
    form,
    hasChanges,
    isDraftRestored: restoredValues !== undefined,
    createDraft,
    refreshValues,
    setPersistenceEnabled(isEnabled) {
      isPersistenceEnabled.current = isEnabled;
    },
  };
}
