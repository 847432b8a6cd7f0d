import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import type { ReturnLineInput } from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { waitForRefusal } from '@kulis/app/src/sync/writeOutcome';
import type { EnqueueOptions } from '@kulis/app/src/sync/WriteQueue';

import {
  applyConflictChoices,
  buildRestoredDrafts,
  type ConflictChoices,
  findRefusedSave,
  listConflicts,
  type RefusedSave,
  type ReturnConflict,
} from '../refusedSaves';
import {
  buildLineDraftDeletions,
  buildLineStates,
  findLineDrafts,
  findUnfinishedLine,
  type LineState,
  listChangedLines,
} from '../returnDrafts';
import { indexReturnLines } from '../returnLines';

export interface ReturnSave {
  status: 'editing' | 'saving' | 'saved';
  /** The conflicts on screen. One that arrives in the background waits for Save, so that no row moves. */
  conflicts: ReturnConflict[];
  hasUnsettledConflict: boolean;
  saveDrafts(): void;
  settleConflicts(choices: ConflictChoices): void;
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
  const refusedSave = useMemo(
    () => findRefusedSave(saleWrites, sale.id),
    [saleWrites, sale.id],
  );
  const [status, setStatus] = useState<ReturnSave['status']>('editing');
  const [conflicts, setConflicts] = useState(() =>
    listConflicts(refusedSave, sale.lines),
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

  const restoreRefusedSave = useEffectEvent(() => {
    if (!refusedSave || refusedSave.failure.code === 'return_conflict') {
      return;
    }
    const serverLines = indexReturnLines(
      getCachedSale(queryClient, sale.id)?.returnCheck,
    );
    writeQueue
      .discardWrites(
        refusedSave.writeIds,
        buildRestoredDrafts(refusedSave, readLineStates(), serverLines),
      )
      .then(() => showError(refusedSave.failure), showError);
  });
  useEffect(() => restoreRefusedSave(), [refusedSave?.failure]);

  /** Resolves to whether the server has not refused the lines. */
  async function sendLines(
    lines: ReturnLineInput[],
    options: EnqueueOptions,
  ): Promise<boolean> {
    const write = await writeQueue.enqueueWrite(
      {
        subject: sale.projectName,
        operation: {
          type: 'saveReturnCheck',
          saleId: sale.id,
          body: { lines },
        },
      },
      options,
    );
    return (
      !findRefusedSave(writeQueue.getWrites(), sale.id) &&
      !(await waitForRefusal(services, write.id))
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
      return !refusedSave;
    }
    return sendLines(lines, {
      drafts: buildLineDraftDeletions(store.getState().drafts, sale.id),
    });
  }

  async function sendChoices(
    save: RefusedSave,
    choices: ConflictChoices,
  ): Promise<boolean> {
    const lines = applyConflictChoices(save, conflicts, choices);
    if (lines.length === 0) {
      await writeQueue.discardWrites(save.writeIds);
      return true;
    }
    const [replacedWriteId, ...removedWriteIds] = save.writeIds;
    return sendLines(lines, { replacedWriteId, removedWriteIds });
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
          findRefusedSave(writeQueue.getWrites(), sale.id),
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
    hasUnsettledConflict: refusedSave?.failure.code === 'return_conflict',
    saveDrafts: () => runSave(sendDrafts),
    settleConflicts: choices =>
      refusedSave && runSave(() => sendChoices(refusedSave, choices)),
  };
}
