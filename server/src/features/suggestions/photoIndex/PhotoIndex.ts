import { selectIndexEntries } from '../embeddings/repository';
import type { SuggestionContext } from '../suggestionService';
import { WorkerThread } from '../WorkerThread';
import type { IndexBatch, IndexQuery } from './indexWorker';

/** A lookup during a rebuild waits for up to three batches. */
const BATCH_SIZE = 100;

/** An in-memory nearest-neighbour index over photo_embeddings, held by a worker thread. */
export class PhotoIndex {
  readonly worker: WorkerThread;
  private lastBatch: Promise<unknown> = Promise.resolve();
  private isLoading = false;
  private isClosed = false;

  constructor(
    private readonly context: SuggestionContext,
    private readonly modelVersion: string,
  ) {
    this.worker = new WorkerThread(
      require.resolve('./indexWorker'),
      'getLastId',
      context.logger,
    );
  }

  /** Adds what any server has stored since the last call. Returns false when more remains to load in the background. */
  async refreshEntries(): Promise<boolean> {
    const isComplete = await this.enqueueBatch();
    if (!isComplete) {
      void this.loadAllEntries();
    }
    return isComplete;
  }

  /** Logs a failure; the next refreshEntries resumes the loading. */
  async loadAllEntries(): Promise<void> {
    if (this.isLoading) {
      return;
    }
    this.isLoading = true;
    try {
      let isComplete = false;
      while (!isComplete && !this.isClosed) {
        isComplete = await this.enqueueBatch();
      }
    } catch (error) {
      this.context.logger.warn(
        { reason: (error as Error).message },
        'Loading the photo index failed',
      );
    }
    this.isLoading = false;
  }

  /** Returns ids of photo_embeddings. */
  findNearestIds(query: IndexQuery): Promise<number[]> {
    return this.worker.callExport('findNearestIds', query);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastBatch;
    await this.worker.close();
  }

  /** Batches run in sequence, because each starts at the last id of the one before. */
  private enqueueBatch(): Promise<boolean> {
    const batch = this.lastBatch.then(() => this.loadBatch());
    this.lastBatch = Promise.allSettled([batch]);
    return batch;
  }

  /** Returns true when no entry is left to load. */
  private async loadBatch(): Promise<boolean> {
    const afterId = await this.worker.callExport<number>('getLastId');
    const entries = await selectIndexEntries(
      this.context.pool,
      this.modelVersion,
      afterId,
      BATCH_SIZE,
    );
    const batch: IndexBatch = { afterId, entries };
    await this.worker.callExport('addEntries', batch);
    return entries.length < BATCH_SIZE;
  }
}
