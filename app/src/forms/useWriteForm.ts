import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAlerts } from '../hooks/useAlerts';
import { useUserServices } from '../services/contexts';
import { getFailedWriteDraftKey } from '../storage/draftsSlice';
import type { NewWrite, WriteFailure } from '../sync/pendingWrite';
import { findBlockedWrites } from '../sync/writeOrder';
import { waitForRefusal } from '../sync/writeOutcome';
import { getWriteTarget } from '../sync/writeTarget';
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
  /** Queues the record's deletion instead of its values, drops the draft and closes the form. */
  submitDeletion(deletion: NewWrite): Promise<void>;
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
    ? getFailedWriteDraftKey(failedWriteId)
    : options.draftKey;
  const {
    form,
    hasChanges,
    isDraftRestored,
    createDraft,
    setPersistenceEnabled,
  } = useDraftForm({ ...options, draftKey });
  const [initialFailure] = useState(
    () => writeQueue.findWrite(failedWriteId)?.failure,
  );
  const [saveError, setSaveError] = useState<unknown>(initialFailure);
  const [isSaved, setIsSaved] = useState(false);
  // A ref, because a second tap on Save can arrive before the next render.
  const hasStartedSave = useRef(false);

  useEffect(
    () => showFieldErrors(form, initialFailure?.fieldErrors),
    [form, initialFailure],
  );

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

  async function runSave(
    submit: () => Promise<WriteFailure | null>,
  ): Promise<void> {
    if (hasStartedSave.current) {
      return;
    }
    hasStartedSave.current = true;
    setPersistenceEnabled(false);
    setSaveError(null);
    try {
      const refusal = await submit();
      if (refusal) {
        showFieldErrors(form, refusal.fieldErrors);
        resumeEditing(refusal);
      }
      setIsSaved(!refusal);
    } catch (error) {
      resumeEditing(error);
    }
  }

  function saveOutput(output: Output): Promise<void> {
    return runSave(() => submitWrite(buildWrite(output)));
  }

  async function deleteRecord(
    deletion: NewWrite,
  ): Promise<WriteFailure | null> {
    // The deletion would wait behind the record's blocked writes.
    const { entityId } = getWriteTarget(deletion.operation);
    const blockedWriteIds = [...findBlockedWrites(writeQueue.getWrites())]
      .filter(write => write.entityId === entityId)
      .map(write => write.id);
    await writeQueue.discardWrites(blockedWriteIds);
    return submitWrite(deletion);
  }

  return {
    form,
    submitDeletion: deletion => runSave(() => deleteRecord(deletion)),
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
