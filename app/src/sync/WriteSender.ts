import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/ApiClient';
import type { LocalMedia } from '../media/LocalMedia';
import type { CachePersister } from '../storage/CachePersister';
import type { UserStorage } from '../storage/UserStorage';
import type { UserStore } from '../store/userStore';
import { getAffectedQueryFilter } from './affectedQueries';
import { storeResponse } from './cacheUpdates';
import type { JsonOperation, UploadOperation } from './operations';
import type { PendingWrite } from './pendingWrite';
import {
  uploadEnded,
  uploadProgressed,
  writesChanged,
} from './writeQueueSlice';
import { buildWriteRequest } from './writeRequest';

/** Persisting the cache costs as much as the sale is long, so a long partition does it once per batch. */
const SENT_WRITE_BATCH_SIZE = 50;

interface WriteSenderOptions {
  api: ApiClient;
  store: UserStore;
  storage: UserStorage;
  queryClient: QueryClient;
  cachePersister: CachePersister;
  localMedia: LocalMedia;
}

/**
 * Sends one write. The response enters the cache before the write leaves the queue, both in memory and in
 * storage, so a row never disappears. A sent write that is still stored after an app kill is replayed.
 */
export class WriteSender {
  private readonly sentWriteIds = new Set<string>();

  constructor(private readonly options: WriteSenderOptions) {}

  async sendWrite(write: PendingWrite): Promise<void> {
    const { store, queryClient } = this.options;
    const { operation } = write;
    await ('mediaKey' in operation
      ? this.sendUpload(write.id, operation)
      : this.sendJson(write.id, operation));

    store.dispatch(writesChanged({ removedWriteIds: [write.id] }));
    this.sentWriteIds.add(write.id);
    const isPartitionDrained = !store
      .getState()
      .writeQueue.writes.some(
        ({ partitionKey, failure }) =>
          partitionKey === write.partitionKey && !failure,
      );
    if (isPartitionDrained && !('mediaKey' in operation)) {
      // A replayed response can be old, and other users may have written in between.
      void queryClient.invalidateQueries(getAffectedQueryFilter(operation));
    }
    if (isPartitionDrained || this.sentWriteIds.size >= SENT_WRITE_BATCH_SIZE) {
      await this.deleteSentWrites();
    }
  }

  /** Never rejects: writes that could not be deleted stay in the batch. */
  async deleteSentWrites(): Promise<void> {
    const writeIds = [...this.sentWriteIds];
    await this.options.cachePersister.flush();
    await this.options.storage
      .commitChanges({
        writes: Object.fromEntries(writeIds.map(writeId => [writeId, null])),
      })
      .then(
        () => writeIds.forEach(writeId => this.sentWriteIds.delete(writeId)),
        () => undefined,
      );
  }

  private async sendJson(
    writeId: string,
    operation: JsonOperation,
  ): Promise<void> {
    const { api, queryClient } = this.options;
    const response = await api.sendJson({
      ...buildWriteRequest(operation),
      idempotencyKey: writeId,
    });

    // A read that started before the write committed would overwrite the response with older data.
    const racingQueries = queryClient.getQueryCache().findAll({
      ...getAffectedQueryFilter(operation),
      fetchStatus: 'fetching',
    });
    await Promise.all(
      racingQueries.map(query => query.cancel({ revert: true })),
    );
    storeResponse(queryClient, operation, response);
    racingQueries.forEach(query => query.fetch().catch(() => undefined));
  }

  private async sendUpload(
    writeId: string,
    operation: UploadOperation,
  ): Promise<void> {
    const { api, store, localMedia } = this.options;
    try {
      await api.uploadFile({
        method: 'POST',
        path: '/media',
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
