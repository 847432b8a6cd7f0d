import { POOL_SIZE } from '../db/pool';
import { KeyedRequestQueue, RequestQueue } from './RequestQueue';

/** The second slot keeps a short quote from waiting behind a long one. */
export const EXPORT_CONCURRENCY = 2;
const READ_CONNECTION_COUNT = 8;

/** The limits on one server's concurrent work. */
export interface RequestQueues {
  /** Writes can wait for locks, so they leave READ_CONNECTION_COUNT database connections to reads. */
  writes: RequestQueue;
  /** Writes to one record: one holds its lock, one waits for it, and the rest wait without a connection. */
  recordWrites: KeyedRequestQueue;
  /** Each upload holds its file in memory. */
  uploads: RequestQueue;
  /** Each download holds its file in memory. Thumbnails are too small to count. */
  downloads: RequestQueue;
  /** Uploads also start inference, so a second decode would compete with other requests for CPU time. */
  photoDecodes: RequestQueue;
  /** Decoding one progressive 50-megapixel JPEG takes up to 400 MB. */
  largePhotoDecodes: RequestQueue;
  /** Each export uses a worker thread, and holds its data and file in memory until the file is stored. */
  exports: RequestQueue;
  passwordChecks: RequestQueue;
  suggestions: RequestQueue;
}

export function createRequestQueues(): RequestQueues {
  return {
    writes: new RequestQueue({
      name: 'write',
      concurrency: POOL_SIZE - READ_CONNECTION_COUNT,
      maxWaitingCount: 256,
    }),
    recordWrites: new KeyedRequestQueue({
      name: 'record write',
      concurrency: 2,
      maxWaitingCount: 128,
    }),
    uploads: new RequestQueue({
      name: 'upload',
      concurrency: 16,
      maxWaitingCount: 128,
    }),
    downloads: new RequestQueue({
      name: 'download',
      concurrency: 16,
      maxWaitingCount: 128,
    }),
    photoDecodes: new RequestQueue({
      name: 'photo',
      concurrency: 1,
      maxWaitingCount: 16,
    }),
    largePhotoDecodes: new RequestQueue({
      name: 'large photo',
      concurrency: 1,
      maxWaitingCount: 7,
    }),
    exports: new RequestQueue({
      name: 'export',
      concurrency: EXPORT_CONCURRENCY,
      maxWaitingCount: 16,
    }),
    passwordChecks: new RequestQueue({
      name: 'password',
      concurrency: 2,
      maxWaitingCount: 128,
    }),
    suggestions: new RequestQueue({
      name: 'suggestion',
      concurrency: 4,
      maxWaitingCount: 32,
    }),
  };
}
