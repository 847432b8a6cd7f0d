import { runTransaction } from '../../../db/transaction';
import { type PeriodicJob, startPeriodicJob } from '../../../jobs/periodicJob';
import type { SuggestionContext } from '../suggestionService';
import type { PhotoEmbedder } from './photoEmbedder';
import { readPhotoPixels } from './photoPixels';
import { type Priority, PriorityTaskQueue } from './PriorityTaskQueue';
import {
  insertEmbedding,
  type PhotoEmbedding,
  selectEmbeddings,
  selectPhotoKeysWithoutEmbedding,
} from './repository';

const BACKLOG_INTERVAL_MS = 60_000;

/** Reads embeddings from PostgreSQL and computes the missing ones. */
export class EmbeddingStore {
  private readonly queue = new PriorityTaskQueue(photoKey =>
    this.computeEmbedding(photoKey),
  );
  private readonly backlogJob: PeriodicJob;
  private isClosed = false;

  constructor(
    private readonly context: SuggestionContext,
    private readonly embedder: PhotoEmbedder,
  ) {
    this.backlogJob = startPeriodicJob({
      name: 'embedding backlog',
      intervalMs: BACKLOG_INTERVAL_MS,
      logger: context.logger,
      run: () => this.embedBacklog(),
    });
  }

  /** Computes a missing embedding ahead of all background work. */
  async getEmbedding(photoKey: string): Promise<PhotoEmbedding> {
    const [embedding] = await this.getStoredEmbeddings([photoKey]);
    return embedding ?? this.queue.enqueueTask(photoKey, 'request');
  }

  /** Like getEmbedding, by photo key. A photo that cannot be embedded maps to undefined. */
  async getEmbeddings(
    photoKeys: string[],
    signal?: AbortSignal,
  ): Promise<Map<string, PhotoEmbedding | undefined>> {
    const embeddings = new Map<string, PhotoEmbedding | undefined>();
    for (const embedding of await this.getStoredEmbeddings(photoKeys)) {
      embeddings.set(embedding.photoKey, embedding);
    }
    // One at a time, so that another user's request does not wait for all of them.
    for (const photoKey of photoKeys.filter(key => !embeddings.has(key))) {
      signal?.throwIfAborted();
      embeddings.set(photoKey, await this.tryEmbedPhoto(photoKey, 'request'));
    }
    return embeddings;
  }

  /** Logs a failure and resolves to undefined. The next run of the backlog job retries the photo. */
  async tryEmbedPhoto(
    photoKey: string,
    priority: Priority,
  ): Promise<PhotoEmbedding | undefined> {
    try {
      return await this.queue.enqueueTask(photoKey, priority);
    } catch (error) {
      if (!this.isClosed) {
        this.context.logger.warn(
          { photoKey, reason: (error as Error).message },
          'Embedding failed',
        );
      }
      return undefined;
    }
  }

  /** Finishes the photo in progress and leaves the queued ones to the backlog job of the next start. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.backlogJob.stop();
    await this.queue.waitUntilIdle();
    await this.embedder.close();
  }

  private getStoredEmbeddings(photoKeys: string[]): Promise<PhotoEmbedding[]> {
    return selectEmbeddings(
      this.context.pool,
      this.embedder.modelVersion,
      photoKeys,
    );
  }

  private async embedBacklog(): Promise<void> {
    const photoKeys = await selectPhotoKeysWithoutEmbedding(
      this.context.pool,
      this.embedder.modelVersion,
    );
    for (const photoKey of photoKeys) {
      if (this.isClosed) {
        return;
      }
      await this.tryEmbedPhoto(photoKey, 'backlog');
    }
  }

  private async computeEmbedding(photoKey: string): Promise<PhotoEmbedding> {
    if (this.isClosed) {
      throw new Error('EmbeddingStore is closed');
    }
    // Another server may have stored it while the task was queued.
    const [storedEmbedding] = await this.getStoredEmbeddings([photoKey]);
    if (storedEmbedding) {
      return storedEmbedding;
    }
    const { pool, mediaStore } = this.context;
    // sharp would memory-map a path, and a truncation of the file would then end the process with SIGBUS.
    const content = await mediaStore.readFile(photoKey, 'original');
    if (!content) {
      throw new Error(`The file of photo ${photoKey} is missing`);
    }
    const pixels = await readPhotoPixels(content);
    const embedding = {
      ...(await this.embedder.embedPixels(pixels)),
      photoKey,
    };
    await runTransaction(pool, client =>
      insertEmbedding(client, this.embedder.modelVersion, embedding),
    );
    return embedding;
  }
}
