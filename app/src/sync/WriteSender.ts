import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/ApiClient';
import { QUERY_ROOTS } from '../api/queryKeys';
import {
  buildPhotoDraftDeletions,
  findPhotoDrafts,
} from '../features/photoSale/photoDrafts';
import type { LocalMedia } from '../media/LocalMedia';
import type { CachePersister } from '../storage/CachePersister';
import type { DraftStore } from '../storage/DraftStore';
import type { UserStore } from '../store/userStore';
import { getAffectedQueryFilter } from './affectedQueries';
import { storeResponse } from './cacheUpdates';
import type { JsonOperation, UploadOperation } from './operations';
import type { PendingWrite, WriteFailure } from './pendingWrite';
import { isPartitionDrained } from './writeOrder';
import {
  uploadEnded,
  uploadProgressed,
  writesChanged,
} from './writeQueueSlice';
import { buildWriteRequest } from './writeRequest';

interface WriteSenderOptions {
  api: ApiClient;
  store: UserStore;
  queryClient: QueryClient;
  cachePersister: CachePersister;
  localMedia: LocalMedia;
  draftStore: DraftStore;
}

/**
 * Sends one write. The response enters the cache before the write leaves the queue, both in memory and in
 * storage, so a row never disappears. A sent write that is still stored after an app kill is replayed.
 */
export class WriteSender {
  constructor(private readonly options: WriteSenderOptions) {}

  async sendWrite(write: PendingWrite): Promise<void> {
    const { store, cachePersister } = this.options;
    const { operation } = write;
    await ('mediaKey' in operation
      ? this.sendUpload(write.id, operation)
      : this.sendJson(write.id, operation));

    cachePersister.addSentWrite(write.id);
    store.dispatch(writesChanged({ removedWriteIds: [write.id] }));
    this.refetchIfDrained(write);
  }

  /** After unknown_reference, the pickers must stop offering the deleted firm or warehouse. */
  refetchAfterRefusal(
    write: PendingWrite,
    { fieldErrors = {} }: WriteFailure,
  ): void {
    if (Object.values(fieldErrors).includes('unknown_reference')) {
      void this.options.queryClient.invalidateQueries({
        queryKey: [QUERY_ROOTS.referenceData],
      });
    }
    this.refetchIfDrained(write);
  }

  /** A replayed response can be old, and a refusal usually means that another user has changed the record. */
  private refetchIfDrained({ operation, partitionKey }: PendingWrite): void {
    const { store, queryClient } = this.options;
    if (
      !('mediaKey' in operation) &&
      isPartitionDrained(store.getState().writeQueue.writes, partitionKey)
    ) {
      void queryClient.invalidateQueries(getAffectedQueryFilter(operation));
    }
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
    if (operation.type === 'deleteSale') {
      await this.deletePhotoDrafts(operation.saleId);
    }

    // A read that started before the write committed would overwrite the response with older data.
    const racingQueries = queryClient.getQueryCache().findAll({
      ...getAffectedQueryFilter(operation),
      fetchStatus: 'fetching',
    });
    await Promise.all(
      racingQueries.map(query => query.cancel({ revert: true })),
    );
    storeResponse(queryClient, operation, response);
    // The others are refetched once, when the partition has drained.
    racingQueries
      .filter(query => query.state.data === undefined)
      .forEach(query => query.fetch().catch(() => undefined));
  }

  /** A sale's photo drafts outlive its queued deletion, because the server can refuse it. */
  private deletePhotoDrafts(saleId: string): Promise<void> {
    const { store, draftStore } = this.options;
    const photoDrafts = findPhotoDrafts(store.getState().drafts, saleId);
    return draftStore.changeDrafts(buildPhotoDraftDeletions(photoDrafts));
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
