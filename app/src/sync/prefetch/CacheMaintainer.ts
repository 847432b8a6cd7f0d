import type { Query } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

import {
  deleteOldExports,
  evictDownloads,
  releaseLocalFiles,
} from '../../media/fileCleanup';
import type { LocalMedia } from '../../media/LocalMedia';
import {
  getDownloadedPhotoFile,
  getDownloadedPhotoKey,
  PHOTO_URI_QUERY_ROOT,
} from '../../media/mediaFiles';
import type { AppServices } from '../../services/appServices';
import { evictQueries } from '../../storage/cacheEviction';
import type { CachePersister } from '../../storage/CachePersister';
import { describeDrafts, type DraftHandlers } from '../../storage/draftHandler';
import { listStoredUserIds } from '../../storage/UserStorage';
import {
  readUserData,
  selectUserData,
  type UserData,
} from '../../store/userData';
import { LAST_RESTORE_ROOT } from '../serverRestore';
import { collectReferences } from '../writeReferences';
import {
  type PrefetchPlan,
  PrefetchRun,
  type PrefetchServices,
} from './PrefetchRun';

interface CacheMaintainerOptions extends PrefetchServices {
  appServices: AppServices;
  userId: string;
  cachePersister: CachePersister;
  localMedia: LocalMedia;
  prefetchPlan: PrefetchPlan;
  draftHandlers: DraftHandlers;
}

/** Prefetches what the user needs offline, and keeps the cache and the files within their limits. */
export class CacheMaintainer {
  private readonly mutex = new Mutex();
  private nextUpdate: Promise<void> | undefined;
  private timer: ReturnType<typeof setInterval> | undefined;
  private isStopped = false;

  constructor(private readonly options: CacheMaintainerOptions) {}

  start(): void {
    const { prefetchIntervalMs } = this.options.appServices.timing;
    this.timer = setInterval(() => this.updateCache(), prefetchIntervalMs);
    void this.updateCache();
  }

  stop(): void {
    clearInterval(this.timer);
    this.isStopped = true;
  }

  /** Calls during an update share one further update. Never rejects: the next update repeats what failed. */
  updateCache(): Promise<void> {
    const { logger } = this.options;
    this.nextUpdate ??= this.mutex.runExclusive(async () => {
      this.nextUpdate = undefined;
      await this.prefetchData().catch(error =>
        logger.warn('Prefetch failed', error),
      );
      if (!this.isStopped) {
        await this.cleanUpFiles().catch(error =>
          logger.warn('File cleanup failed', error),
        );
      }
    });
    return this.nextUpdate;
  }

  /** For a restore of the server. What a screen or unsent work needs stays until its replacement arrives. */
  replaceCache(): void {
    const { queryClient } = this.options;
    const queryCache = queryClient.getQueryCache();
    const isRequired = this.createRequiredQueryPredicate();
    for (const query of queryCache.getAll()) {
      const { data, fetchStatus } = query.state;
      if (
        isRequired(query) ||
        query.getObserversCount() > 0 ||
        fetchStatus === 'fetching'
      ) {
        queryClient.setQueryData(query.queryKey, data, { updatedAt: 0 });
      } else {
        queryCache.remove(query);
      }
    }
    void queryClient.invalidateQueries();
    void this.updateCache();
  }

  private async prefetchData(): Promise<void> {
    const { queryClient, cachePersister, prefetchPlan } = this.options;
    const run = new PrefetchRun(this.options, () => this.isStopped);
    await prefetchPlan.fetchQueries(run);
    await cachePersister.flush();
    const isRequired = this.createRequiredQueryPredicate();
    evictQueries(
      queryClient,
      cachePersister,
      query => run.queryHashes.has(query.queryHash) || isRequired(query),
    );
    await run.downloadThumbnails(prefetchPlan.listPhotoKeys(queryClient));
  }

  /** Matches the queries that are never removed: the last restore, and the records that unsent work uses. */
  private createRequiredQueryPredicate(): (query: Query) => boolean {
    const usedIds = new Set<unknown>(
      this.listUsedIds(selectUserData(this.options.store.getState())),
    );
    return ({ queryKey: [root, recordId] }) =>
      root === LAST_RESTORE_ROOT || usedIds.has(recordId);
  }

  private async cleanUpFiles(): Promise<void> {
    const { appServices, userId, queryClient, localMedia, prefetchPlan } =
      this.options;
    const { fileStore } = appServices.device;
    const usedIds = await this.readUsedIds();
    const thumbnailNames = new Set(
      prefetchPlan
        .listPhotoKeys(queryClient)
        .map(key => getDownloadedPhotoFile(key, 'thumbnail').fileName),
    );

    // After a stop, the user's next session may be importing files that usedIds lacks.
    const releasedKeys = await releaseLocalFiles(
      fileStore,
      userId,
      key =>
        this.isStopped || usedIds.has(key) || localMedia.isRecentImport(key),
    );
    const evictedKeys = await evictDownloads(
      fileStore,
      fileName =>
        thumbnailNames.has(fileName) ||
        usedIds.has(getDownloadedPhotoKey(fileName)),
    );
    const changedKeys = new Set<unknown>([...releasedKeys, ...evictedKeys]);
    void queryClient.resetQueries({
      queryKey: [PHOTO_URI_QUERY_ROOT],
      predicate: ({ queryKey: [, photoKey] }) => changedKeys.has(photoKey),
    });
    await deleteOldExports(fileStore);
  }

  /** Storage also has the other users' work, and sent uploads that would be replayed after an app kill. */
  private async readUsedIds(): Promise<Set<string>> {
    const { appServices, store } = this.options;
    const userIds = await listStoredUserIds(appServices.device.keyValueStorage);
    const storedData = await Promise.all(
      userIds.map(userId => readUserData(appServices.openUserStorage(userId))),
    );
    return new Set(
      [...storedData, selectUserData(store.getState())].flatMap(userData =>
        this.listUsedIds(userData),
      ),
    );
  }

  /** Returns the records and files that a write or a draft belongs to or references. */
  private listUsedIds({ writes, drafts }: UserData): string[] {
    return [
      ...[...writes, ...describeDrafts(this.options, drafts)].flatMap(
        ({ partitionKey }) => partitionKey ?? [],
      ),
      ...collectReferences(writes, drafts),
    ];
  }
}
