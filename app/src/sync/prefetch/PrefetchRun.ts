import { hashKey, type QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../../api/ApiClient';
import { ApiError, NetworkError } from '../../api/errors';
import type { ListQuery } from '../../api/pagedLists';
import type { RecordQuery } from '../../api/queryClient';
import type { Logger } from '../../logging/Logger';
import type { PhotoLoader } from '../../media/PhotoLoader';
import type { UserStore } from '../../store/userStore';

const DEFAULT_MAX_AGE_MS = 60_000;

type PrefetchQuery<Data> = RecordQuery<Data> | ListQuery<Data>;

export interface PrefetchServices {
  api: ApiClient;
  store: UserStore;
  queryClient: QueryClient;
  photoLoader: PhotoLoader;
  logger: Logger;
}

/** What the features need offline. */
export interface PrefetchPlan {
  /** Rejects when the connection is lost or the run is cancelled. */
  fetchQueries(run: PrefetchRun): Promise<void>;
  /** Returns the photos whose thumbnails are kept on the phone, most important first. */
  listPhotoKeys(queryClient: QueryClient): string[];
}

/** One pass over everything that the user needs offline: one request at a time, and only while no other is active. */
export class PrefetchRun {
  /** The queries that this run fetched or found current. */
  readonly queryHashes = new Set<string>();

  constructor(
    readonly services: PrefetchServices,
    private readonly isCancelled: () => boolean,
  ) {}

  /** Rejects when the connection is lost or the phone's storage is full. */
  async downloadThumbnails(photoKeys: string[]): Promise<void> {
    const { photoLoader, logger } = this.services;
    for (const photoKey of await photoLoader.findMissingThumbnails(photoKeys)) {
      await this.waitForIdleConnection();
      await photoLoader.downloadPhoto(photoKey, 'thumbnail').catch(error => {
        // One file that the server cannot read must not hold up the others.
        if (!(error instanceof ApiError)) {
          throw error;
        }
        logger.warn(`Downloading thumbnail ${photoKey} failed`, error);
      });
    }
  }

  fetchIfOlder<Data>(
    query: PrefetchQuery<Data>,
    maxAgeMs = DEFAULT_MAX_AGE_MS,
  ): Promise<void> {
    return this.fetchUnlessCurrent(query, () => {
      const state = this.services.queryClient.getQueryState(query.queryKey);
      return Date.now() - (state?.dataUpdatedAt ?? 0) < maxAgeMs;
    });
  }

  /** isCurrent is called after the wait, during which a screen may fetch the same query. */
  async fetchUnlessCurrent<Data>(
    query: PrefetchQuery<Data>,
    isCurrent: () => boolean,
  ): Promise<void> {
    const { queryClient } = this.services;
    const { queryKey } = query;
    this.queryHashes.add(hashKey(queryKey));
    await this.waitForIdleConnection();
    if (isCurrent()) {
      return;
    }
    await ('initialPageParam' in query
      ? queryClient.prefetchInfiniteQuery({ ...query, staleTime: 0 })
      : queryClient.prefetchQuery({ ...query, staleTime: 0 }));
    // A screen that opens later still asks the server.
    await queryClient.invalidateQueries({
      queryKey,
      exact: true,
      type: 'inactive',
      refetchType: 'none',
    });
  }

  async waitForIdleConnection(): Promise<void> {
    const { api, store } = this.services;
    await api.waitUntilIdle();
    if (this.isCancelled() || !store.getState().connection.isOnline) {
      throw new NetworkError('Prefetch is cancelled or offline');
    }
  }
}
