import { Mutex } from 'async-mutex';
import { v4 as generateUuid } from 'uuid';

import { MAX_JSON_BYTES } from '@kulis/domain';

import { LocalError } from '../api/errors';
import type { ApiRequest } from '../api/HttpClient';
import type { DraftChanges } from '../storage/draftsSlice';
import type { UserStorage } from '../storage/UserStorage';
import type { UserStore } from '../store/userStore';
import { countJsonBytes } from '../utils/jsonSize';
import {
  isUpload,
  isUploadOperation,
  type NewWrite,
  type PendingWrite,
  type WriteFailure,
} from './pendingWrite';
import {
  getWriteHandler,
  getWriteTarget,
  type WriteHandlers,
} from './writeHandler';
import { type WriteChanges, writesChanged } from './writeQueueSlice';
import { collectReferences } from './writeReferences';

/** Changes that are persisted atomically with a write, so that an app kill neither loses nor repeats it. */
interface EnqueueOptions {
  drafts?: DraftChanges;
  /** A failed write whose key and position the new one takes. */
  replacedWriteId?: string;
  removedWriteIds?: string[];
}

/** One user's unsent writes. A method that rejects, because storage is full, has changed nothing. */
export class WriteQueue {
  private readonly mutex = new Mutex();
  private lastSequenceNumber: number;

  constructor(
    private readonly store: UserStore,
    private readonly storage: UserStorage,
    private readonly userId: string,
    private readonly handlers: WriteHandlers,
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

  /** Resolves once the write is persisted. Also retries the failed upload of a file that the write requires. */
  async enqueueWrite(
    newWrite: NewWrite,
    { replacedWriteId, ...changes }: EnqueueOptions = {},
  ): Promise<PendingWrite> {
    return this.mutex.runExclusive(async () => {
      const write = this.createWrite(newWrite);
      const retriedUploads = write.requiresFile
        ? this.buildRetries(write.referencedIds)
        : [];
      const replacedWrite = this.findWrite(replacedWriteId);
      // Only a rejection proves that the server has not recorded the key.
      if (!replacedWrite?.failure) {
        await this.commitChanges({
          ...changes,
          editedWrites: retriedUploads,
          appendedWrites: [write],
        });
        return write;
      }
      const { id, sequenceNumber } = replacedWrite;
      const editedWrite = { ...write, id, sequenceNumber };
      await this.commitChanges({
        ...changes,
        editedWrites: [...retriedUploads, editedWrite],
      });
      return editedWrite;
    });
  }

  /** Commits the planned changes atomically. planChanges runs once every earlier change has taken effect. */
  changeWrites(
    planChanges: (
      createWrite: (newWrite: NewWrite) => PendingWrite,
    ) => WriteChanges,
  ): Promise<WriteChanges> {
    return this.mutex.runExclusive(async () => {
      const changes = planChanges(newWrite => this.createWrite(newWrite));
      await this.commitChanges(changes);
      return changes;
    });
  }

  async discardWrites(
    writeIds: string[],
    drafts?: DraftChanges,
  ): Promise<void> {
    await this.changeWrites(() => ({ removedWriteIds: writeIds, drafts }));
  }

  /** Only for start-up, when no screen can hold a key that it is about to reference. Never rejects. */
  async discardUnusedUploads(): Promise<void> {
    const writes = this.getWrites();
    const usedIds = collectReferences(writes, this.store.getState().drafts);
    const unusedUploads = writes.filter(
      write => isUpload(write) && !usedIds.has(write.id),
    );
    await this.discardWrites(unusedUploads.map(write => write.id)).catch(
      () => undefined,
    );
  }

  /** Queues the failed writes again, with the failed uploads that they reference. */
  async retryWrites(writeIds: string[]): Promise<void> {
    await this.changeWrites(() => {
      const referencedIds = writeIds.flatMap(
        writeId => this.findWrite(writeId)?.referencedIds ?? [],
      );
      return {
        editedWrites: this.buildRetries([...writeIds, ...referencedIds]),
      };
    });
  }

  /** An upload fails together with the writes that require its file, so that their forms can replace it. Never rejects. */
  setFailure(writeId: string, failure: WriteFailure): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const failedWrites = this.getWrites().filter(
        ({ id, requiresFile, referencedIds }) =>
          id === writeId || (requiresFile && referencedIds.includes(writeId)),
      );
      const changes = {
        editedWrites: failedWrites.map(write => ({ ...write, failure })),
      };
      // If this is not persisted, the write is sent once more after a restart.
      await this.commitChanges(changes).catch(() =>
        this.store.dispatch(writesChanged(changes)),
      );
    });
  }

  private buildRetries(writeIds: string[]): PendingWrite[] {
    return this.getWrites()
      .filter(write => write.failure && writeIds.includes(write.id))
      .map(write => ({ ...write, failure: null }));
  }

  private createWrite({ operation, subject }: NewWrite): PendingWrite {
    if (!isUploadOperation(operation)) {
      assertRequestSize(
        getWriteHandler(this.handlers, operation).buildRequest(operation),
      );
    }
    return {
      // The server uses the idempotency key of an upload as its media key.
      id: isUploadOperation(operation) ? operation.mediaKey : generateUuid(),
      sequenceNumber: ++this.lastSequenceNumber,
      authorId: this.userId,
      createdAt: new Date().toISOString(),
      ...getWriteTarget(this.handlers, operation),
      // Undefined fields are dropped here as they are in storage, so a restart changes nothing.
      operation: JSON.parse(JSON.stringify(operation)),
      subject,
      failure: null,
    };
  }

  private async commitChanges(changes: WriteChanges): Promise<void> {
    const { appendedWrites = [], removedWriteIds = [], drafts = {} } = changes;
    const editedWrites = (changes.editedWrites ?? []).map(write => ({
      ...write,
      ...getWriteTarget(this.handlers, write.operation),
    }));
    const writes = Object.fromEntries([
      ...removedWriteIds.map(writeId => [writeId, null]),
      ...[...editedWrites, ...appendedWrites].map(write => [write.id, write]),
    ]);
    await this.storage.commitChanges({ writes, drafts });
    this.store.dispatch(writesChanged({ ...changes, editedWrites }));
  }
}

function assertRequestSize({ method, path, body = {} }: ApiRequest): void {
  const byteCount = countJsonBytes(body);
  if (byteCount > MAX_JSON_BYTES) {
    throw new LocalError(
      'request_too_large',
      `The body of ${method} ${path} has ${byteCount} bytes; the limit is ${MAX_JSON_BYTES}`,
    );
  }
}
