import { v4 as generateUuid } from 'uuid';

import { type DraftChanges, draftsChanged } from '../storage/draftsSlice';
import type { UserStorage } from '../storage/UserStorage';
import type { UserStore } from '../store/userStore';
import type { NewWrite, PendingWrite, WriteFailure } from './pendingWrite';
import { type WriteChanges, writesChanged } from './writeQueueSlice';
import { getWriteTarget } from './writeTarget';

/** Changes that are persisted atomically with a write, so that an app kill neither loses nor repeats it. */
export interface EnqueueOptions {
  drafts?: DraftChanges;
  /** A failed write whose key and position the new one takes. */
  replacedWriteId?: string;
  removedWriteIds?: string[];
}

/** One user's unsent writes. A method that rejects, because storage is full, has changed nothing. */
export class WriteQueue {
  private lastSequenceNumber: number;

  constructor(
    private readonly store: UserStore,
    private readonly storage: UserStorage,
    private readonly userId: string,
  ) {
    this.lastSequenceNumber = this.getWrites().at(-1)?.sequenceNumber ?? 0;
  }

  getWrites(): PendingWrite[] {
    return this.store.getState().writeQueue.writes;
  }

  findWrite(writeId: string | undefined): PendingWrite | undefined {
    return writeId
      ? this.getWrites().find(write => write.id === writeId)
      : undefined;
  }

  /** Resolves once the write is persisted. */
  async enqueueWrite(
    { operation, subject }: NewWrite,
    options: EnqueueOptions = {},
  ): Promise<PendingWrite> {
    const replacedWrite = this.findWrite(options.replacedWriteId);
    const savedWrite: PendingWrite = {
      // The server uses the idempotency key of an upload as its media key.
      id:
        'mediaKey' in operation
          ? operation.mediaKey
          : (replacedWrite?.id ?? generateUuid()),
      sequenceNumber:
        replacedWrite?.sequenceNumber ?? ++this.lastSequenceNumber,
      authorId: this.userId,
      createdAt: new Date().toISOString(),
      ...getWriteTarget(operation),
      // Undefined fields are dropped here as they are in storage, so a restart changes nothing.
      operation: JSON.parse(JSON.stringify(operation)),
      subject,
      failure: null,
    };
    await this.commitChanges(
      { savedWrite, removedWriteIds: options.removedWriteIds },
      options.drafts,
    );
    return savedWrite;
  }

  /** Passing null as failure queues the write again. */
  async setFailure(
    writeId: string,
    failure: WriteFailure | null,
  ): Promise<void> {
    const write = this.findWrite(writeId);
    if (!write) {
      return;
    }
    const savedWrite = { ...write, failure };
    this.store.dispatch(writesChanged({ savedWrite }));
    // If this is not persisted, the write is sent once more after a restart, or stays failed until then.
    await this.storage
      .commitChanges({ writes: { [writeId]: savedWrite } })
      .catch(() => undefined);
  }

  discardWrites(writeIds: string[], drafts?: DraftChanges): Promise<void> {
    return this.commitChanges({ removedWriteIds: writeIds }, drafts);
  }

  private async commitChanges(
    changes: WriteChanges,
    drafts: DraftChanges = {},
  ): Promise<void> {
    const { savedWrite, removedWriteIds = [] } = changes;
    const writes = {
      ...Object.fromEntries(removedWriteIds.map(writeId => [writeId, null])),
      ...(savedWrite && { [savedWrite.id]: savedWrite }),
    };
    await this.storage.commitChanges({ writes, drafts });
    this.store.dispatch(draftsChanged(drafts));
    this.store.dispatch(writesChanged(changes));
  }
}
