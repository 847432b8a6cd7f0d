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
import { listStoredUserIds } from '../../storage/UserStorage';
import { readUserData, selectUserData } from '../../store/userData';
import { collectUsedIds } from '../unsentWork';
import { listPrefetchedPhotoKeys } from './activeSales';
import { PrefetchRun, type PrefetchServices } from './PrefetchRun';

interface CacheMaintainerOptions extends PrefetchServices {
  appServices: AppServices;
  userId: string;
  cachePersister: CachePersister;
  localMedia: LocalMedia;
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
    this.nextUpdate ??= this.mutex.runExclusive(async () => {
      this.nextUpdate = undefined;
      await this.prefetchData().catch(() => undefined);
      if (!this.isStopped) {
        await this.cleanUpFiles().catch(() => undefined);
      }
    });
    return this.nextUpdate;
  }

  private async prefetchData(): Promise<void> {
    const { store, queryClient, cachePersister } = this.options;
    const run = new PrefetchRun(this.options, () => this.isStopped);
    await run.fetchQueries();
    await cachePersister.flush();
    const usedIds: Set<unknown> = collectUsedIds(
      selectUserData(store.getState()),
    );
    evictQueries(
      queryClient,
      cachePersister,
      ({ queryHash, queryKey: [, recordId] }) =>
        run.queryHashes.has(queryHash) || usedIds.has(recordId),
    );
    await run.downloadThumbnails();
  }

  private async cleanUpFiles(): Promise<void> {
    const { appServices, userId, queryClient, localMedia } = this.options;
    const { fileStore } = appServices.device;
    const usedIds = await this.readUsedIds();
    const thumbnailNames = new Set(
      listPrefetchedPhotoKeys(queryClient).map(
        key => getDownloadedPhotoFile(key, 'thumbnail').fileName,
      ),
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
      [...storedData, selectUserData(store.getState())].flatMap(userData => [
        ...collectUsedIds(userData),
      ]),
    );
  }
}
