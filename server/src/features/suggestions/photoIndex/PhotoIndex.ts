import { type PeriodicJob, startPeriodicJob } from '../../../jobs/periodicJob';
import { selectIndexEntries } from '../embeddings/repository';
import type { SuggestionContext } from '../suggestionService';
import { WorkerThread } from '../WorkerThread';
import type { IndexBatch, IndexQuery } from './indexWorker';

const BATCH_SIZE = 100;
/** Bounds how long a request waits during a rebuild. */
const MAX_BATCHES_PER_REQUEST = 3;
const LOAD_INTERVAL_MS = 10_000;

/** An in-memory nearest-neighbour index over photo_embeddings, held by a worker thread. */
export class PhotoIndex {
  readonly worker: WorkerThread;
  private readonly loadJob: PeriodicJob;
  private lastBatch: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly context: SuggestionContext,
    private readonly modelVersion: string,
  ) {
    const { logger } = context;
    this.worker = new WorkerThread(
      require.resolve('./indexWorker'),
      'getLastId',
      logger,
    );
    this.loadJob = startPeriodicJob({
      name: 'photo index',
      intervalMs: LOAD_INTERVAL_MS,
      logger,
      run: () => this.loadNewEntries(Infinity),
    });
  }

  /** Adds what any server has stored since the last load. Returns false while a rebuild is incomplete. */
  async loadNewEntries(
    maxBatchCount = MAX_BATCHES_PER_REQUEST,
  ): Promise<boolean> {
    for (let count = 0; count < maxBatchCount && !this.isClosed; count++) {
      if ((await this.enqueueBatch()) < BATCH_SIZE) {
        return true;
      }
    }
    return false;
  }

  /** Returns ids of photo_embeddings, nearest first. */
  findNearestIds(query: IndexQuery): Promise<number[]> {
    return this.worker.callExport('findNearestIds', query);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.loadJob.stop();
    await this.worker.close();
  }

  /** Batches run in sequence, because each starts at the last id of the one before. */
  private enqueueBatch(): Promise<number> {
    const batch = this.lastBatch.then(() => this.loadBatch());
    this.lastBatch = Promise.allSettled([batch]);
    return batch;
  }

  /** Returns the number of entries added. */
  private async loadBatch(): Promise<number> {
    // The thread holds the cursor, so the replacement of a crashed thread starts again from 0.
    const afterId = await this.worker.callExport<number>('getLastId');
    const entries = await selectIndexEntries(
      this.context.pool,
      this.modelVersion,
      afterId,
      BATCH_SIZE,
    );
    const batch: IndexBatch = { afterId, entries };
    await this.worker.callExport('addEntries', batch);
    return entries.length;
  }
}
