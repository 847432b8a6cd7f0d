import { LocalError, NetworkError } from '../api/errors';
import type { UserServices } from '../services/userServices';
import type { RootState } from '../store/store';
import { waitForState } from '../store/waitForState';
import {
  listPartitionKeys,
  type PendingWrite,
  type WriteFailure,
} from './pendingWrite';
import { findBlockedWrites } from './writeOrder';

/** Waits briefly for the first attempt of a write. Resolves to null unless the server rejected it in that time. */
export async function waitForRejection(
  { store, writeQueue, timing }: UserServices,
  writeId: string,
): Promise<WriteFailure | null> {
  const hasAttemptEnded = (state: RootState): boolean =>
    !state.connection.isOnline ||
    writeId in state.writeQueue.retryReasons ||
    writeQueue.findWrite(writeId)?.failure !== null;
  await waitForState(store, hasAttemptEnded, timing.firstAttemptTimeoutMs);
  return writeQueue.findWrite(writeId)?.failure ?? null;
}

/** Resolves once the partition has no writes. Rejects when the phone is offline, or a write has failed or stalls. */
export async function waitUntilSent(
  { store, writeQueue, queueProcessor, timing }: UserServices,
  partitionKey: string,
): Promise<void> {
  const isInPartition = (write: PendingWrite): boolean =>
    listPartitionKeys(write).includes(partitionKey);
  queueProcessor.prioritizePartition(partitionKey);
  while (writeQueue.getWrites().some(isInPartition)) {
    const lastState = store.getState();
    if (!lastState.connection.isOnline) {
      throw new NetworkError(
        `Partition ${partitionKey} cannot be sent offline`,
      );
    }
    if ([...findBlockedWrites(writeQueue.getWrites())].some(isInPartition)) {
      throw new LocalError(
        'unsent_changes',
        `Partition ${partitionKey} has a failed write`,
      );
    }
    await waitForState(
      store,
      state => state !== lastState,
      timing.requestTimeoutMs,
    );
    if (store.getState() === lastState) {
      throw new LocalError(
        'unsent_changes',
        `Partition ${partitionKey} made no progress in ${timing.requestTimeoutMs} ms`,
      );
    }
  }
}
