import { lruMemoize } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../device/deviceServices';
import type { Logger } from '../logging/Logger';
import type { UserStore } from '../store/userStore';
import { getBackoffDelayMs } from '../utils/backoff';
import { isUpload, type PendingWrite } from './pendingWrite';
import { getPermanentFailure, getRetryReason } from './writeFailures';
import { findSendableWrites } from './writeOrder';
import type { WriteQueue } from './WriteQueue';
import { retryScheduled } from './writeQueueSlice';
import type { WriteSender } from './WriteSender';

const MAX_CONCURRENT_WRITES = 4;
/** Leaves connections for JSON writes, which are small and should not wait behind photos. */
const MAX_CONCURRENT_UPLOADS = 2;

interface QueueProcessorOptions {
  store: UserStore;
  writeQueue: WriteQueue;
  writeSender: WriteSender;
  logger: Logger;
  retryDelayMs: number;
}

/** Decides which writes are sent when, and what follows a failed attempt. */
export class QueueProcessor {
  private readonly activeWrites = new Map<string, PendingWrite>();
  private readonly attemptCounts = new Map<string, number>();
  private readonly retryTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();
  /** A sent write calls startAttempts twice with the same queue: when it is removed, and when its attempt ends. */
  private readonly findSendableWrites = lruMemoize(findSendableWrites);
  private unsubscribe: Unsubscribe | undefined;
  private priorityPartitionKey: string | undefined;

  constructor(private readonly options: QueueProcessorOptions) {}

  start(): void {
    const { store, writeQueue } = this.options;
    let lastWrites = writeQueue.getWrites();
    this.unsubscribe = store.subscribe(() => {
      if (writeQueue.getWrites() !== lastWrites) {
        lastWrites = writeQueue.getWrites();
        this.startAttempts();
      }
    });
    this.startAttempts();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    this.clearRetryTimers();
  }

  /** Skips the remaining backoff of every write. */
  retryNow(): void {
    this.clearRetryTimers();
    this.startAttempts();
  }

  /** Sends the partition that the user is waiting for ahead of the others. */
  prioritizePartition(partitionKey: string): void {
    this.priorityPartitionKey = partitionKey;
    this.retryNow();
  }

  /** Sends the sendable writes that are not in backoff, up to the concurrency limits. */
  startAttempts(): void {
    const { store, writeQueue } = this.options;
    if (
      !this.unsubscribe ||
      !store.getState().connection.isOnline ||
      this.activeWrites.size >= MAX_CONCURRENT_WRITES
    ) {
      return;
    }
    const writes = [...this.findSendableWrites(writeQueue.getWrites())].sort(
      (left, right) =>
        Number(isUpload(left)) - Number(isUpload(right)) ||
        this.getRank(left) - this.getRank(right),
    );
    for (const write of writes) {
      if (this.canStartAttempt(write)) {
        void this.attemptWrite(write);
      }
    }
  }

  /** Lower ranks go first, so a write that keeps failing goes after the others. */
  private getRank(write: PendingWrite): number {
    return write.partitionKey === this.priorityPartitionKey
      ? -1
      : this.getAttemptCount(write);
  }

  private canStartAttempt(write: PendingWrite): boolean {
    if (
      this.activeWrites.size >= MAX_CONCURRENT_WRITES ||
      this.activeWrites.has(write.partitionKey) ||
      this.retryTimers.has(write.id)
    ) {
      return false;
    }
    return (
      !isUpload(write) ||
      [...this.activeWrites.values()].filter(isUpload).length <
        MAX_CONCURRENT_UPLOADS
    );
  }

  private async attemptWrite(write: PendingWrite): Promise<void> {
    this.activeWrites.set(write.partitionKey, write);
    try {
      await this.options.writeSender.sendWrite(write);
      this.attemptCounts.delete(write.id);
    } catch (error) {
      this.options.logger.warn(`Sending ${write.operation.type} failed`, error);
      await this.handleFailedAttempt(write, error);
    }
    this.activeWrites.delete(write.partitionKey);
    this.startAttempts();
  }

  private async handleFailedAttempt(
    write: PendingWrite,
    error: unknown,
  ): Promise<void> {
    const { store, writeQueue, writeSender } = this.options;
    // After a stop, the stored queue may belong to the user's next session.
    if (!this.unsubscribe || !writeQueue.findWrite(write.id)) {
      return;
    }
    const failure = getPermanentFailure(error);
    if (failure) {
      await writeSender.handleRejection(write, failure).catch(repairError => {
        this.options.logger.warn('Handling a rejection failed', repairError);
        this.scheduleRetry(write);
      });
      return;
    }
    this.scheduleRetry(write);
    const reason = getRetryReason(error, this.getAttemptCount(write));
    if (reason) {
      store.dispatch(retryScheduled({ writeId: write.id, reason }));
    }
  }

  private scheduleRetry(write: PendingWrite): void {
    const attemptCount = this.getAttemptCount(write) + 1;
    this.attemptCounts.set(write.id, attemptCount);
    const timer = setTimeout(
      () => {
        this.retryTimers.delete(write.id);
        this.startAttempts();
      },
      getBackoffDelayMs(this.options.retryDelayMs, attemptCount),
    );
    this.retryTimers.set(write.id, timer);
  }

  private getAttemptCount(write: PendingWrite): number {
    return this.attemptCounts.get(write.id) ?? 0;
  }

  private clearRetryTimers(): void {
    this.retryTimers.forEach(timer => clearTimeout(timer));
    this.retryTimers.clear();
  }
}
