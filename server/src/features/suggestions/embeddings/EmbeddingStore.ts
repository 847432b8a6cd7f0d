import { runTransaction } from '../../../db/transaction';
import type { SuggestionContext } from '../suggestionService';
import { computeColorHistogram } from './colorHistogram';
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
  private backlogTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(
    private readonly context: SuggestionContext,
    private readonly embedder: PhotoEmbedder,
  ) {}

  /** Goes ahead of all background work. */
  async getEmbedding(photoKey: string): Promise<PhotoEmbedding> {
    const [embedding] = await this.getStoredEmbeddings([photoKey]);
    return embedding ?? this.queue.enqueueTask(photoKey, 'request');
  }

  getStoredEmbeddings(photoKeys: string[]): Promise<PhotoEmbedding[]> {
    return selectEmbeddings(
      this.context.pool,
      this.embedder.modelVersion,
      photoKeys,
    );
  }

  /** Logs a failure and resolves to undefined. The next pass over the backlog retries the photo. */
  async tryEmbedPhoto(
    photoKey: string,
    priority: Priority,
  ): Promise<PhotoEmbedding | undefined> {
    try {
      return await this.queue.enqueueTask(photoKey, priority);
    } catch (error) {
      this.logFailure(error, photoKey);
      return undefined;
    }
  }

  /** Embeds every photo that lacks an embedding, and repeats after BACKLOG_INTERVAL_MS until closed. */
  async processBacklog(): Promise<void> {
    const photoKeys = await selectPhotoKeysWithoutEmbedding(
      this.context.pool,
      this.embedder.modelVersion,
    ).catch(error => {
      this.logFailure(error);
      return [];
    });
    for (const photoKey of photoKeys) {
      if (this.isClosed) {
        return;
      }
      await this.tryEmbedPhoto(photoKey, 'backlog');
    }
    if (!this.isClosed) {
      this.backlogTimer = setTimeout(
        () => this.processBacklog(),
        BACKLOG_INTERVAL_MS,
      );
    }
  }

  /** Abandons queued work, which the backlog of the next start completes. */
  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.backlogTimer);
    await this.embedder.close();
  }

  private async computeEmbedding(photoKey: string): Promise<PhotoEmbedding> {
    // Another server may have stored it while the task was queued.
    const [storedEmbedding] = await this.getStoredEmbeddings([photoKey]);
    if (storedEmbedding) {
      return storedEmbedding;
    }
    const { pool, mediaStore } = this.context;
    const pixels = await readPhotoPixels(
      mediaStore.getFilePath(photoKey, 'original'),
    );
    if (this.isClosed) {
      throw new Error('EmbeddingStore is closed');
    }
    const embedding = {
      ...(await this.embedder.embedPixels(pixels)),
      photoKey,
      colorHistogram: computeColorHistogram(pixels),
    };
    await runTransaction(pool, client =>
      insertEmbedding(client, this.embedder.modelVersion, embedding),
    );
    return embedding;
  }

  private logFailure(error: unknown, photoKey?: string): void {
    if (!this.isClosed) {
      this.context.logger.warn(
        { photoKey, reason: (error as Error).message },
        'Embedding failed',
      );
    }
  }
}
