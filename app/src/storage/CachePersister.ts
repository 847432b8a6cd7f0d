import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Unsubscribe } from '../device/deviceServices';
import type { UserStorage } from './UserStorage';

const FLUSH_DELAY_MS = 300;

interface CacheRecord {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Stores each query's last data under its own key. Data never expires, and a failed refetch does not remove it. */
export class CachePersister {
  private readonly changedQueryHashes = new Set<string>();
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
    for (const { queryKey, data, updatedAt } of Object.values(records)) {
      this.queryClient.setQueryData(queryKey, data, { updatedAt });
    }
    await this.queryClient.invalidateQueries({ refetchType: 'none' });

    this.unsubscribe = this.queryClient.getQueryCache().subscribe(event => {
      const hasChanged =
        event.type === 'removed' ||
        (event.type === 'updated' && event.action.type === 'success');
      if (hasChanged && !event.query.meta?.isTransient) {
        this.changedQueryHashes.add(event.query.queryHash);
        this.flushTimer ??= setTimeout(() => this.flush(), FLUSH_DELAY_MS);
      }
    });
  }

  /** Never rejects: when storage is full, the previous data stays. */
  async flush(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    const cache: Record<string, CacheRecord | null> = {};
    for (const queryHash of this.changedQueryHashes) {
      const query = this.queryClient.getQueryCache().get(queryHash);
      cache[queryHash] = query ? createCacheRecord(query) : null;
    }
    this.changedQueryHashes.clear();
    await this.storage.commitChanges({ cache }).catch(() => undefined);
  }

  async stop(): Promise<void> {
    this.unsubscribe?.();
    await this.flush();
  }
}

function createCacheRecord({ queryKey, state }: Query): CacheRecord {
  return { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
}
