import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAlerts } from '../hooks/useAlerts';
import { useUserServices } from '../services/contexts';
import type { NewWrite, WriteFailure } from '../sync/pendingWrite';
import { waitForRefusal } from '../sync/writeOutcome';
import type { FormLayoutState } from './FormLayout';
import { showFieldErrors } from './showFieldErrors';
import { type DraftFormOptions, useDraftForm } from './useDraftForm';

interface WriteFormOptions<
  Values extends FieldValues,
  Output,
> extends DraftFormOptions<Values, Output> {
  /** The failed write that this form edits. Saving replaces it. */
  failedWriteId?: string;
  /** Returns null when nothing has changed. */
  buildWrite(output: Output): NewWrite | null;
  /** Closes the form by default. */
  onSaved?(): void;
}

interface WriteForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  layoutState: FormLayoutState;
}

/** A draft form that saves through the write queue. A prompt refusal returns to the form with its values. */
export function useWriteForm<Values extends FieldValues, Output>(
  options: WriteFormOptions<Values, Output>,
): WriteForm<Values, Output> {
  const navigation = useNavigation();
  const { failedWriteId, buildWrite, onSaved = navigation.goBack } = options;
  const services = useUserServices();
  const { writeQueue, draftStore, device } = services;
  const { showError } = useAlerts();
  const draftKey = failedWriteId
    ? `failedWrite/${failedWriteId}`
    : options.draftKey;
  const {
    form,
    hasChanges,
    isDraftRestored,
    createDraft,
    setPersistenceEnabled,
  } = useDraftForm({ ...options, draftKey });
  const [saveError, setSaveError] = useState<unknown>(
    () => writeQueue.findWrite(failedWriteId)?.failure,
  );
  const [isSaved, setIsSaved] = useState(false);
  // A ref, because a second tap on Save can arrive before the next render.
  const hasStartedSave = useRef(false);

  // Navigation waits for the render in which FormLayout stops guarding the screen.
  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) {
      notifySaved();
    }
  }, [isSaved]);

  /** The input is always in exactly one place: the draft or the queue. */
  async function submitWrite(
    newWrite: NewWrite | null,
  ): Promise<WriteFailure | null> {
    const drafts = { [draftKey]: null };
    if (!newWrite) {
      await writeQueue.discardWrites(
        failedWriteId ? [failedWriteId] : [],
        drafts,
      );
      return null;
    }
    const write = await writeQueue.enqueueWrite(newWrite, {
      drafts,
      replacedWriteId: failedWriteId,
    });
    const refusal = await waitForRefusal(services, write.id);
    if (refusal && !failedWriteId) {
      await writeQueue.discardWrites([write.id], { [draftKey]: createDraft() });
    }
    return refusal;
  }

  function resumeEditing(error: unknown): void {
    device.haptics.triggerFeedback('error');
    setSaveError(error);
    setPersistenceEnabled(true);
    hasStartedSave.current = false;
  }

  async function saveOutput(output: Output): Promise<void> {
    if (hasStartedSave.current) {
      return;
    }
    hasStartedSave.current = true;
    setPersistenceEnabled(false);
    setSaveError(null);
    try {
      const refusal = await submitWrite(buildWrite(output));
      if (refusal) {
        showFieldErrors(form, refusal.fieldErrors);
        resumeEditing(refusal);
      }
      setIsSaved(!refusal);
    } catch (error) {
      resumeEditing(error);
    }
  }

  return {
    form,
    layoutState: {
      hasUnsavedChanges: hasChanges && !isSaved,
      isSaving: form.formState.isSubmitting,
      isDraftRestored,
      saveError,
      onSave: () =>
        form.handleSubmit(saveOutput, () =>
          device.haptics.triggerFeedback('error'),
        )(),
      onDiscard() {
        setPersistenceEnabled(false);
        draftStore.changeDrafts({ [draftKey]: null }).catch(showError);
      },
    },
  };
}
