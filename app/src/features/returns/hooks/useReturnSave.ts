import { useRef, useState } from 'react';

import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { waitForRejection } from '@kulis/app/src/sync/writeOutcome';

import { findUnfinishedLine, readLineStates } from '../lineStates';
import {
  type ConflictChoices,
  findRejectedSave,
  isConflict,
  listConflicts,
  listRejectedSaves,
  type RejectedSave,
  type ReturnConflict,
} from '../rejectedSaves';
import { buildDraftDeletions, findChangeKeys } from '../returnDrafts';
import type { ReturnScope } from '../returnScope';
import { buildDraftWrites, buildResolutionWrite } from '../returnWrites';
import { useRejectedSaveRestore } from './useRejectedSaveRestore';

export interface ReturnSave {
  status: 'editing' | 'saving' | 'saved';
  /** The conflicts on screen. One that arrives in the background waits for Save, so that no row moves. */
  conflicts: ReturnConflict[];
  hasUnresolvedConflict: boolean;
  saveDrafts(): void;
  resolveConflicts(choices: ConflictChoices): void;
}

/**
 * Queues one write per sale, so a rejection holds back no other sale. Reads the drafts only when it saves, so a tap
 * does not render the caller.
 */
export function useReturnSave(scope: ReturnScope): ReturnSave {
  const services = useUserServices();
  const { store, writeQueue, device } = services;
  const navigation = useAppNavigation();
  const { showError } = useAlerts();
  // The rejected save of an unlisted sale concerns this screen only once it has written to that sale.
  const [writtenSaleIds, setWrittenSaleIds] = useState<string[]>([]);
  const ownSaleIds = [
    ...scope.listedSales.map(sale => sale.id),
    ...writtenSaleIds,
  ];
  const rejectedSaves = listRejectedSaves(scope.writes, ownSaleIds);
  useRejectedSaveRestore(scope, rejectedSaves);
  const [status, setStatus] = useState<ReturnSave['status']>('editing');
  const [conflicts, setConflicts] = useState(() =>
    collectConflicts(rejectedSaves),
  );
  // A ref, because a second tap on Save can arrive before the next render.
  const isBusy = useRef(false);

  function collectConflicts(saves: RejectedSave[]): ReturnConflict[] {
    return saves.flatMap(save => listConflicts(save, scope.lines));
  }

  async function queueDrafts(): Promise<PendingWrite[]> {
    const { drafts } = store.getState();
    const { appendedWrites = [] } = await writeQueue.changeWrites(
      createWrite => ({
        appendedWrites: buildDraftWrites(scope, drafts).map(createWrite),
        drafts: buildDraftDeletions(findChangeKeys(drafts, ...scope.saleIds)),
      }),
    );
    return appendedWrites;
  }

  async function queueChoices(
    choices: ConflictChoices,
  ): Promise<PendingWrite[]> {
    const writes: PendingWrite[] = [];
    for (const save of rejectedSaves.filter(isConflict)) {
      const newWrite = buildResolutionWrite(save, conflicts, choices);
      const [replacedWriteId, ...removedWriteIds] = save.writeIds;
      if (newWrite) {
        writes.push(
          await writeQueue.enqueueWrite(newWrite, {
            replacedWriteId,
            removedWriteIds,
          }),
        );
      } else {
        await writeQueue.discardWrites(save.writeIds);
      }
    }
    return writes;
  }

  /** A write behind a rejected save is not sent, and counts as rejected with it. */
  async function isRejected({
    id,
    partitionKey,
  }: PendingWrite): Promise<boolean> {
    return Boolean(
      findRejectedSave(writeQueue.getWrites(), partitionKey) ??
      (await waitForRejection(services, id)),
    );
  }

  /** Resolves to whether nothing is left to decide or to save. */
  async function sendWrites(writes: PendingWrite[]): Promise<boolean> {
    const saleIds = [...ownSaleIds, ...writes.map(write => write.partitionKey)];
    setWrittenSaleIds(saleIds);
    const rejections = await Promise.all(writes.map(isRejected));
    const openSaves = listRejectedSaves(writeQueue.getWrites(), saleIds);
    const isAccepted = !rejections.includes(true) && openSaves.length === 0;
    device.haptics.triggerFeedback(isAccepted ? 'success' : 'error');
    const { drafts } = store.getState();
    if (isAccepted && findChangeKeys(drafts, ...scope.saleIds).length === 0) {
      return true;
    }
    setConflicts(collectConflicts(openSaves));
    return false;
  }

  async function runSave(
    queueWrites: () => Promise<PendingWrite[]>,
  ): Promise<void> {
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    setStatus('saving');
    try {
      if (await sendWrites(await queueWrites())) {
        setStatus('saved');
        return;
      }
    } catch (error) {
      showError(error);
    }
    isBusy.current = false;
    setStatus('editing');
  }

  async function saveDrafts(): Promise<void> {
    const { drafts } = store.getState();
    const unfinishedLine = findUnfinishedLine(
      readLineStates(scope, drafts),
      drafts,
    );
    if (!unfinishedLine) {
      await runSave(queueDrafts);
      return;
    }
    device.haptics.triggerFeedback('error');
    navigation.navigate('ReturnLineForm', {
      saleId: unfinishedLine.saleId,
      saleLineId: unfinishedLine.id,
    });
  }

  return {
    status,
    conflicts,
    hasUnresolvedConflict: rejectedSaves.some(isConflict),
    saveDrafts,
    resolveConflicts: choices => runSave(() => queueChoices(choices)),
  };
}
