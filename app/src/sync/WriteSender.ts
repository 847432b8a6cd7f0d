import {
  partialMatchKey,
  type QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';

import type { ApiClient } from '../api/ApiClient';
import { QUERY_ROOTS } from '../api/queryKeys';
import type { LocalMedia } from '../media/LocalMedia';
import type { JsonOperation } from '../services/writeHandlers';
import type { CachePersister } from '../storage/CachePersister';
import { selectUserData, type UserData } from '../store/userData';
import type { UserStore } from '../store/userStore';
import { findLostUploads } from './lostUploads';
import {
  isJsonWrite,
  type PendingWrite,
  type UploadOperation,
  type WriteFailure,
} from './pendingWrite';
import {
  getWriteHandler,
  type WriteHandler,
  type WriteHandlers,
} from './writeHandler';
import { isPartitionDrained } from './writeOrder';
import type { WriteQueue } from './WriteQueue';
import {
  uploadEnded,
  uploadProgressed,
  type WriteChanges,
  writesChanged,
} from './writeQueueSlice';

interface WriteSenderOptions {
  api: ApiClient;
  store: UserStore;
  queryClient: QueryClient;
  cachePersister: CachePersister;
  localMedia: LocalMedia;
  writeQueue: WriteQueue;
  writeHandlers: WriteHandlers;
}

/**
 * Sends one write. The response enters the cache before the write leaves the queue, both in memory and in
 * storage, so a row never disappears. A sent write that is still stored after an app kill is replayed.
 */
export class WriteSender {
  constructor(private readonly options: WriteSenderOptions) {}

  async sendWrite(write: PendingWrite): Promise<void> {
    const { store, cachePersister } = this.options;
    await (isJsonWrite(write)
      ? this.sendJson(write)
      : this.sendUpload(write as PendingWrite<UploadOperation>));

    cachePersister.addSentWrite(write.id);
    store.dispatch(writesChanged({ removedWriteIds: [write.id] }));
    this.refetchIfDrained(write);
  }

  /** Repairs the write or marks it failed. Rejects when a repair cannot be stored. */
  async handleRejection(
    write: PendingWrite,
    failure: WriteFailure,
  ): Promise<void> {
    const isRepaired =
      isJsonWrite(write) && (await this.repairWrite(write, failure));
    if (!isRepaired) {
      await this.options.writeQueue.setFailure(write.id, failure);
    }
    // The pickers must stop offering a deleted record.
    if (
      Object.values(failure.fieldErrors ?? {}).includes('unknown_reference')
    ) {
      void this.options.queryClient.invalidateQueries({
        queryKey: [QUERY_ROOTS.referenceData],
      });
    }
    this.refetchIfDrained(write);
  }

  /** Resolves to false when the user must decide. */
  private async repairWrite(
    write: PendingWrite<JsonOperation>,
    failure: WriteFailure,
  ): Promise<boolean> {
    const { localMedia, writeQueue } = this.options;
    const handler = this.getHandler(write);
    const uploads = await findLostUploads(
      localMedia,
      handler.buildRequest(write.operation),
      failure,
    );
    if (uploads.length === 0) {
      return this.applyPlan(userData =>
        handler.planRepair?.(write, failure, userData),
      );
    }
    // The write stays pending and waits for them. Another write may have queued the same upload.
    await writeQueue.changeWrites(createWrite => ({
      appendedWrites: uploads
        .filter(({ mediaKey }) => !writeQueue.findWrite(mediaKey))
        .map(operation => ({
          ...createWrite({ operation, subject: write.subject }),
          // The closest known time to when the photo was taken.
          createdAt: write.createdAt,
        })),
    }));
    return true;
  }

  /** A replayed response can be old, and a rejection usually means that another user has changed the record. */
  private refetchIfDrained(write: PendingWrite): void {
    const { writeQueue, queryClient } = this.options;
    if (
      isJsonWrite(write) &&
      isPartitionDrained(writeQueue.getWrites(), write.partitionKey)
    ) {
      void queryClient.invalidateQueries(this.getAffectedQueryFilter(write));
    }
  }

  private async sendJson(write: PendingWrite<JsonOperation>): Promise<void> {
    const { api, queryClient } = this.options;
    const handler = this.getHandler(write);
    const response = await api.sendJson({
      ...handler.buildRequest(write.operation),
      idempotencyKey: write.id,
    });
    await this.applyPlan(userData =>
      handler.planAfterResponse?.(write, response, userData),
    );

    // A read that started before the write committed would overwrite the response with older data.
    const racingQueries = queryClient.getQueryCache().findAll({
      ...this.getAffectedQueryFilter(write),
      fetchStatus: 'fetching',
    });
    await Promise.all(
      racingQueries.map(query => query.cancel({ revert: true })),
    );
    handler.storeResponse(queryClient, write.operation, response);
    // The others are refetched once, when the partition has drained.
    racingQueries
      .filter(query => query.state.data === undefined)
      .forEach(query => query.fetch().catch(() => undefined));
  }

  /** Resolves to whether there were changes. They are planned again once earlier commits have taken effect. */
  private async applyPlan(
    planChanges: (userData: UserData) => WriteChanges | null | undefined,
  ): Promise<boolean> {
    const { store, writeQueue } = this.options;
    if (!planChanges(selectUserData(store.getState()))) {
      return false;
    }
    await writeQueue.changeWrites(
      () => planChanges(selectUserData(store.getState())) ?? {},
    );
    return true;
  }

  private getHandler({
    operation,
  }: PendingWrite<JsonOperation>): WriteHandler<JsonOperation> {
    return getWriteHandler(this.options.writeHandlers, operation);
  }

  private getAffectedQueryFilter(
    write: PendingWrite<JsonOperation>,
  ): QueryFilters {
    const prefixes = this.getHandler(write).listAffectedQueryKeys(
      write.operation,
    );
    return {
      predicate: ({ queryKey }) =>
        prefixes.some(prefix => partialMatchKey(queryKey, prefix)),
    };
  }

  private async sendUpload({
    id: writeId,
    operation,
    createdAt,
  }: PendingWrite<UploadOperation>): Promise<void> {
    const { api, store, localMedia } = this.options;
    try {
      await api.uploadFile({
        method: 'POST',
        path: '/media',
        query: { takenAt: createdAt, source: operation.source },
        idempotencyKey: writeId,
        file: await localMedia.getUploadFile(operation),
        contentType:
          operation.type === 'uploadPhoto' ? 'image/jpeg' : 'application/pdf',
        onProgress: fraction =>
          store.dispatch(uploadProgressed({ writeId, fraction })),
      });
    } finally {
      store.dispatch(uploadEnded(writeId));
    }
  }
}
