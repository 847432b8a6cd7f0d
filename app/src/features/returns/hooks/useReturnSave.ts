import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import {
  indexReturnLines,
  type ReturnCheckInput,
  type ReturnLine,
} from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { waitForRejection } from '@kulis/app/src/sync/writeOutcome';
import type { EnqueueOptions } from '@kulis/app/src/sync/WriteQueue';

import {
  applyConflictChoices,
  buildRestoredDrafts,
  type ConflictChoices,
  findRejectedSave,
  listConflicts,
  type RejectedSave,
  type ReturnConflict,
} from '../rejectedSaves';
import {
  buildLineDraftDeletions,
  buildLineStates,
  findLineDrafts,
  findUnfinishedLine,
  type LineState,
  listChangedLines,
} from '../returnDrafts';

export interface ReturnSave {
  status: 'editing' | 'saving' | 'saved';
  /** The conflicts on screen. One that arrives in the background waits for Save, so that no row moves. */
  conflicts: ReturnConflict[];
  hasUnresolvedConflict: boolean;
  saveDrafts(): void;
  resolveConflicts(choices: ConflictChoices): void;
}

/** Reads the drafts only when it saves, so a tap does not render the caller. */
export function useReturnSave(
  sale: LocalSale,
  saleWrites: PendingWrite[],
): ReturnSave {
  const services = useUserServices();
  const { store, writeQueue, queryClient, device } = services;
  const navigation = useAppNavigation();
  const { showError } = useAlerts();
  const rejectedSave = useMemo(
    () => findRejectedSave(saleWrites, sale.id),
    [saleWrites, sale.id],
  );
  const [status, setStatus] = useState<ReturnSave['status']>('editing');
  const [conflicts, setConflicts] = useState(() =>
    listConflicts(rejectedSave, sale.lines),
  );
  // A ref, because a second tap on Save can arrive before the next render.
  const isBusy = useRef(false);

  function readLineStates(): LineState[] {
    const lineDrafts = findLineDrafts(store.getState().drafts, sale.id);
    return buildLineStates(
      sale.lines,
      indexReturnLines(sale.returnCheck),
      lineDrafts,
    );
  }

  const restoreRejectedSave = useEffectEvent(() => {
    if (!rejectedSave || rejectedSave.failure.code === 'return_conflict') {
      return;
    }
    const serverLines = indexReturnLines(
      getCachedSale(queryClient, sale.id)?.returnCheck,
    );
    writeQueue
      .discardWrites(
        rejectedSave.writeIds,
        buildRestoredDrafts(rejectedSave, readLineStates(), serverLines),
      )
      .then(() => showError(rejectedSave.failure), showError);
  });
  useEffect(() => restoreRejectedSave(), [rejectedSave?.failure]);

  /** Resolves to whether the server has not rejected the lines. */
  async function sendLines(
    body: ReturnCheckInput,
    baseLines: ReturnLine[],
    options: EnqueueOptions,
  ): Promise<boolean> {
    const write = await writeQueue.enqueueWrite(
      {
        subject: sale.projectName,
        operation: {
          type: 'saveReturnCheck',
          saleId: sale.id,
          body,
          baseLines,
        },
      },
      options,
    );
    return (
      !findRejectedSave(writeQueue.getWrites(), sale.id) &&
      !(await waitForRejection(services, write.id))
    );
  }

  async function sendDrafts(): Promise<boolean> {
    const lineStates = readLineStates();
    const unfinishedLine = findUnfinishedLine(
      lineStates,
      store.getState().drafts,
    );
    if (unfinishedLine) {
      navigation.navigate('ReturnLineForm', {
        saleId: sale.id,
        saleLineId: unfinishedLine.id,
      });
      return false;
    }
    const lines = listChangedLines(lineStates);
    if (lines.length === 0) {
      return !rejectedSave;
    }
    return sendLines(
      { lines, occurredAt: new Date().toISOString() },
      lineStates.flatMap(({ draft }) => draft?.baseLine ?? []),
      { drafts: buildLineDraftDeletions(store.getState().drafts, sale.id) },
    );
  }

  async function sendChoices(
    save: RejectedSave,
    choices: ConflictChoices,
  ): Promise<boolean> {
    const lines = applyConflictChoices(save, conflicts, choices);
    if (lines.length === 0) {
      await writeQueue.discardWrites(save.writeIds);
      return true;
    }
    const [replacedWriteId, ...removedWriteIds] = save.writeIds;
    const baseLines = new Map(save.baseLines);
    conflicts.forEach(({ remote }) => baseLines.set(remote.saleLineId, remote));
    return sendLines(
      { lines, occurredAt: save.occurredAt },
      [...baseLines.values()],
      { replacedWriteId, removedWriteIds },
    );
  }

  async function runSave(send: () => Promise<boolean>): Promise<void> {
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    setStatus('saving');
    try {
      const isSaved = await send();
      device.haptics.triggerFeedback(isSaved ? 'success' : 'error');
      if (isSaved) {
        setStatus('saved');
        return;
      }
      setConflicts(
        listConflicts(
          findRejectedSave(writeQueue.getWrites(), sale.id),
          sale.lines,
        ),
      );
    } catch (error) {
      showError(error);
    }
    isBusy.current = false;
    setStatus('editing');
  }

  return {
    status,
    conflicts,
    hasUnresolvedConflict: rejectedSave?.failure.code === 'return_conflict',
    saveDrafts: () => runSave(sendDrafts),
    resolveConflicts: choices =>
      rejectedSave && runSave(() => sendChoices(rejectedSave, choices)),
  };
}
