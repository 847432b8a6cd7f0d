import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAlerts } from '../hooks/useAlerts';
import { useUserServices } from '../services/contexts';
import type { JsonOperation } from '../services/writeHandlers';
import { getFailedWriteDraftKey } from '../storage/draftsSlice';
import {
  isUploadOperation,
  type NewWrite,
  type Operation,
  type PendingWrite,
  type WriteFailure,
} from '../sync/pendingWrite';
import { getWriteHandler, getWriteTarget } from '../sync/writeHandler';
import { findBlockedWrites } from '../sync/writeOrder';
import { waitForRejection } from '../sync/writeOutcome';
import type { FormLayoutState } from './FormLayout';
import { showFieldErrors } from './showFieldErrors';
import { type DraftFormOptions, useDraftForm } from './useDraftForm';
import {
  type PickChanges,
  type SeenRecordOptions,
  useSeenRecord,
} from './useSeenRecord';

interface WriteFormOptions<Values extends FieldValues, Output>
  extends
    Omit<DraftFormOptions<Values, Output>, 'onFieldEdited'>,
    SeenRecordOptions {
  /** The failed write that this form edits. Saving replaces it. */
  failedWrite?: PendingWrite;
  /** Returns null when there is nothing to send. */
  buildWrite(
    output: Output,
    pickChanges: PickChanges,
  ): NewWrite<JsonOperation> | null;
  /** Runs after validation. Resolving to false keeps the form open and saves nothing. */
  confirmSave?(output: Output): Promise<boolean>;
  /** Closes the form by default. */
  onSaved?(): void;
}

interface WriteForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  layoutState: FormLayoutState;
  /** Queues the record's deletion instead of its values, drops the draft and closes the form. */
  submitDeletion(deletion: NewWrite<JsonOperation>): Promise<void>;
}

/**
 * A draft form that saves through the write queue. Each field follows initialValues until it is edited, because the
 * form opens from the cache. A prompt rejection returns to the form with its values.
 */
export function useWriteForm<Values extends FieldValues, Output>(
  options: WriteFormOptions<Values, Output>,
): WriteForm<Values, Output> {
  const navigation = useNavigation();
  const { failedWrite, buildWrite, onSaved = navigation.goBack } = options;
  const failedWriteId = failedWrite?.id;
  const initialFailure = failedWrite?.failure;
  const services = useUserServices();
  const { writeQueue, writeHandlers, draftStore, device } = services;
  const { showError } = useAlerts();
  const draftKey = failedWriteId
    ? getFailedWriteDraftKey(failedWriteId)
    : options.draftKey;
  const { seenRecord, pickChanges, markFieldEdited, markValuesSeen } =
    useSeenRecord({ ...options, draftKey }, failedWrite);
  const {
    form,
    hasChanges,
    isDraftRestored,
    createDraft,
    refreshValues,
    setPersistenceEnabled,
  } = useDraftForm({
    ...options,
    draftKey,
    baseRecord: seenRecord,
    onFieldEdited: markFieldEdited,
  });
  const [saveError, setSaveError] = useState<unknown>(initialFailure);
  const [isSaved, setIsSaved] = useState(false);
  // A ref, because a second tap on Save can arrive before the next render.
  const hasStartedSave = useRef(false);

  useLayoutEffect(refreshValues);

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

  /** A deletion supersedes the record's blocked writes, and a save its blocked deletion. Either would wait behind them. */
  function listSupersededWriteIds(operation: Operation): string[] {
    const { entityId } = getWriteTarget(writeHandlers, operation);
    return [...findBlockedWrites(writeQueue.getWrites())]
      .filter(
        write => write.entityId === entityId && write.id !== failedWriteId,
      )
      .filter(write => isDeletion(operation) || isDeletion(write.operation))
      .map(write => write.id);
  }

  function isDeletion(operation: Operation): boolean {
    return (
      !isUploadOperation(operation) &&
      getWriteHandler(writeHandlers, operation).buildRequest(operation)
        .method === 'DELETE'
    );
  }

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
      removedWriteIds: listSupersededWriteIds(newWrite.operation),
    });
    const rejection = await waitForRejection(services, write.id);
    if (rejection && !failedWriteId) {
      await writeQueue.discardWrites([write.id], { [draftKey]: createDraft() });
    }
    return rejection;
  }

  function resumeEditing(error: unknown): void {
    device.haptics.triggerFeedback('error');
    setSaveError(error);
    setPersistenceEnabled(true);
    hasStartedSave.current = false;
  }

  async function runSave(
    submit: () => Promise<WriteFailure | null>,
    confirmSubmission?: () => Promise<boolean> | undefined,
  ): Promise<void> {
    if (hasStartedSave.current) {
      return;
    }
    hasStartedSave.current = true;
    if ((await confirmSubmission?.()) === false) {
      hasStartedSave.current = false;
      return;
    }
    setPersistenceEnabled(false);
    setSaveError(null);
    try {
      const rejection = await submit();
      if (rejection) {
        showFieldErrors(form, rejection.fieldErrors);
        markValuesSeen(rejection.currentValues);
        resumeEditing(rejection);
      }
      setIsSaved(!rejection);
    } catch (error) {
      device.logger.error('Saving a form failed', error);
      resumeEditing(error);
    }
  }

  function addExpectations({
    operation,
    subject,
  }: NewWrite<JsonOperation>): NewWrite {
    const handler = getWriteHandler(writeHandlers, operation);
    const expectingOperation =
      seenRecord && handler.setExpectedValues?.(operation, seenRecord);
    return { subject, operation: expectingOperation ?? operation };
  }

  function saveOutput(output: Output): Promise<void> {
    return runSave(
      () => {
        const newWrite = buildWrite(output, pickChanges);
        return submitWrite(newWrite && addExpectations(newWrite));
      },
      () => options.confirmSave?.(output),
    );
  }

  return {
    form,
    submitDeletion: deletion =>
      runSave(() => submitWrite(addExpectations(deletion))),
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
