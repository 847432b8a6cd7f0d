import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

import type { Unsubscribe } from '../device/deviceServices';
import { type CacheRecord, createCacheRecord } from './cacheRecord';
import type { UserStorage } from './UserStorage';

const MIN_FLUSH_DELAY_MS = 300;
/** Larger records are stored less often, so that sending a long sale takes constant time per write. */
const FLUSHED_BYTES_PER_MS = 200;

/** Stores each query's last data under its own key. Data never expires, and a failed refetch does not remove it. */
export class CachePersister {
  private readonly changedQueryHashes = new Set<string>();
  private readonly sentWriteIds = new Set<string>();
  private readonly byteCounts = new Map<string, number>();
  private readonly flushMutex = new Mutex();
  private flushTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: UserStorage,
  ) {}

  async start(): Promise<void> {
    // An unreadable cache must not keep the user from the queue; the data is fetched again.
    const records = await this.storage
      .readRecords<CacheRecord>('cache')
      .catch(() => ({}));
    for (const [queryHash, record] of Object.entries(records)) {
      const { queryKey, data, updatedAt, byteCount } = record;
      this.queryClient.setQueryData(queryKey, data, { updatedAt });
      this.byteCounts.set(queryHash, byteCount);
    }
    await this.queryClient.invalidateQueries({ refetchType: 'none' });

    this.unsubscribe = this.queryClient.getQueryCache().subscribe(event => {
      const hasChanged =
        event.type === 'removed' ||
        (event.type === 'updated' && event.action.type === 'success');
      if (hasChanged && !event.query.meta?.isTransient) {
        this.changedQueryHashes.add(event.query.queryHash);
        this.scheduleFlush();
      }
    });
  }

  getStoredByteCount(queryHash: string): number {
    return this.byteCounts.get(queryHash) ?? 0;
  }

  /** Deletes the stored write in the same commit that stores its response. */
  addSentWrite(writeId: string): void {
    this.sentWriteIds.add(writeId);
    this.scheduleFlush();
  }

  /** Never rejects: when storage is full, the previous data stays and the next flush tries again. */
  flush(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    return this.flushMutex.runExclusive(() => this.commitChanges());
  }

  async stop(): Promise<void> {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    await this.flush();
  }

  private scheduleFlush(): void {
    if (!this.unsubscribe || this.flushTimer) {
      return;
    }
    const byteCount = [...this.changedQueryHashes].reduce(
      (sum, queryHash) => sum + this.getStoredByteCount(queryHash),
      0,
    );
    this.flushTimer = setTimeout(
      () => this.flush(),
      Math.max(MIN_FLUSH_DELAY_MS, byteCount / FLUSHED_BYTES_PER_MS),
    );
  }

  private async commitChanges(): Promise<void> {
    const cache: Record<string, CacheRecord | null> = {};
    for (const queryHash of this.changedQueryHashes) {
      const query = this.queryClient.getQueryCache().get(queryHash);
      cache[queryHash] = query ? createCacheRecord(query) : null;
      this.byteCounts.set(queryHash, cache[queryHash]?.byteCount ?? 0);
    }
    this.changedQueryHashes.clear();
    const writeIds = [...this.sentWriteIds];
    const writes = Object.fromEntries(writeIds.map(id => [id, null]));
    try {
      await this.storage.commitChanges({ cache, writes });
      writeIds.forEach(writeId => this.sentWriteIds.delete(writeId));
    } catch {
      Object.keys(cache).forEach(hash => this.changedQueryHashes.add(hash));
    }
  }
}
