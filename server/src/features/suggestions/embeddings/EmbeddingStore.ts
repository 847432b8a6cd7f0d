import { runTransaction } from '../../../db/transaction';
import { type PeriodicJob, startPeriodicJob } from '../../../jobs/periodicJob';
import type { SuggestionContext } from '../suggestionService';
import type { PhotoEmbedder } from './photoEmbedder';
import { readPhotoPixels } from './photoPixels';
import { type Priority, PriorityTaskQueue } from './PriorityTaskQueue';
import {
  insertEmbedding,
  type PhotoEmbedding,
  selectBacklogPhotoKeys,
  selectEmbeddings,
} from './repository';

const BACKLOG_INTERVAL_MS = 60_000;
/** Bounds how long getEmbeddings waits after a burst of uploads or a change of model. */
const MAX_INFERENCES_PER_REQUEST = 20;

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
    const embeddings = await this.getStoredEmbeddings([photoKey]);
    return (
      embeddings.get(photoKey) ?? this.queue.enqueueTask(photoKey, 'request')
    );
  }

  /** Like getEmbedding, by photo key. Omits the photos that fail or exceed MAX_INFERENCES_PER_REQUEST. */
  async getEmbeddings(
    photoKeys: string[],
    signal?: AbortSignal,
  ): Promise<Map<string, PhotoEmbedding>> {
    const embeddings = await this.getStoredEmbeddings(photoKeys);
    const missingKeys = [...new Set(photoKeys)].filter(
      key => !embeddings.has(key),
    );
    // One at a time, so that another user's request does not wait for all of them.
    for (const photoKey of missingKeys.slice(0, MAX_INFERENCES_PER_REQUEST)) {
      signal?.throwIfAborted();
      const embedding = await this.tryEmbedPhoto(photoKey, 'request');
      if (embedding) {
        embeddings.set(photoKey, embedding);
      }
    }
    return embeddings;
  }

  async getStoredEmbeddings(
    photoKeys: string[],
  ): Promise<Map<string, PhotoEmbedding>> {
    const embeddings = await selectEmbeddings(
      this.context.pool,
      this.embedder.modelVersion,
      photoKeys,
    );
    return new Map(
      embeddings.map(embedding => [embedding.photoKey, embedding]),
    );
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

  private async embedBacklog(): Promise<void> {
    const photoKeys = await selectBacklogPhotoKeys(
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
    const storedEmbeddings = await this.getStoredEmbeddings([photoKey]);
    const storedEmbedding = storedEmbeddings.get(photoKey);
    if (storedEmbedding?.textureVector) {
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
