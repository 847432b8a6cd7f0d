import type { QueryClient } from '@tanstack/react-query';

import { ApiClient } from '../api/ApiClient';
import { createQueryClient, logQueryErrors } from '../api/queryClient';
import {
  trackDeletedSales,
  trackUnlistedDrafts,
} from '../features/sales/deletedSales';
import { trackReferenceNames } from '../features/sales/referenceNames';
import { resetCachedSaleVersions } from '../features/sales/saleVersions';
import { storeAccountName } from '../features/session/userQueueSummaries';
import { LocalMedia } from '../media/LocalMedia';
import { PhotoLoader } from '../media/PhotoLoader';
import { CachePersister } from '../storage/CachePersister';
import type { DraftHandlers } from '../storage/draftHandler';
import { DraftStore } from '../storage/DraftStore';
import { openUserStore, type UserStore } from '../store/userStore';
import { CacheMaintainer } from '../sync/prefetch/CacheMaintainer';
import { QueueProcessor } from '../sync/QueueProcessor';
import { holdWakeLockWhileSending } from '../sync/sendingWakeLock';
import { recordRestore } from '../sync/serverRestore';
import type { WriteHandlers } from '../sync/writeHandler';
import { WriteQueue } from '../sync/WriteQueue';
import { WriteSender } from '../sync/WriteSender';
import type { AppServices } from './appServices';
import { DRAFT_HANDLERS } from './draftHandlers';
import { PREFETCH_PLAN } from './prefetchPlan';
import { trackRole } from './roleTracking';
import { WRITE_HANDLERS } from './writeHandlers';

/** The services of the signed-in user. Each user has a separate cache, queue and drafts. */
export interface UserServices extends Pick<AppServices, 'device' | 'timing'> {
  store: UserStore;
  api: ApiClient;
  queryClient: QueryClient;
  writeQueue: WriteQueue;
  writeHandlers: WriteHandlers;
  queueProcessor: QueueProcessor;
  draftHandlers: DraftHandlers;
  draftStore: DraftStore;
  localMedia: LocalMedia;
  photoLoader: PhotoLoader;
  cachePersister: CachePersister;
  cacheMaintainer: CacheMaintainer;
  stop(): Promise<void>;
}

export async function startUserServices(
  appServices: AppServices,
  userId: string,
): Promise<UserServices> {
  const { device, timing, http, sessionManager } = appServices;
  const storage = appServices.openUserStorage(userId);
  const queryClient = createQueryClient();
  const cachePersister = new CachePersister(queryClient, storage);
  await cachePersister.start();
  const store = await openUserStore(
    appServices.store,
    storage,
    userId,
    WRITE_HANDLERS,
  );
  const writeQueue = new WriteQueue(store, storage, userId, WRITE_HANDLERS);
  const { user } = store.getState().session;
  if (user?.id === userId) {
    await writeQueue.discardUnusedUploads();
    void storeAccountName(storage, user);
  }

  const api = new ApiClient(http, sessionManager, userId);
  const localMedia = new LocalMedia(device, writeQueue, userId);
  const photoLoader = new PhotoLoader(device.fileStore, api, localMedia);
  const dataServices = {
    logger: device.logger,
    api,
    store,
    queryClient,
    cachePersister,
    localMedia,
    photoLoader,
    writeQueue,
    writeHandlers: WRITE_HANDLERS,
    draftStore: new DraftStore(store, storage),
    draftHandlers: DRAFT_HANDLERS,
  };
  const services = {
    ...dataServices,
    device,
    timing,
    cacheMaintainer: new CacheMaintainer({
      ...dataServices,
      appServices,
      userId,
      prefetchPlan: PREFETCH_PLAN,
    }),
    queueProcessor: new QueueProcessor({
      store,
      writeQueue,
      writeSender: new WriteSender(dataServices),
      logger: device.logger,
      retryDelayMs: timing.retryDelayMs,
    }),
  };
  const stopBackgroundWork = startBackgroundWork(appServices, services);

  return {
    ...services,
    async stop() {
      stopBackgroundWork();
      store.close();
      await cachePersister.stop();
      queryClient.clear();
    },
  };
}

/** Returns the function that stops it. */
function startBackgroundWork(
  { device, timing, store, http, connectionMonitor }: AppServices,
  {
    api,
    queryClient,
    queueProcessor,
    cachePersister,
    cacheMaintainer,
  }: Omit<UserServices, 'stop'>,
): () => void {
  const subscriptions = [
    logQueryErrors(queryClient, device.logger),
    holdWakeLockWhileSending(store, device.wakeLock, timing.wakeLockTimeoutMs),
    trackDeletedSales(queryClient),
    trackUnlistedDrafts(queryClient, api),
    trackReferenceNames(queryClient),
    http.subscribeToRestore(restore => {
      if (recordRestore(queryClient, restore)) {
        resetCachedSaleVersions(queryClient);
        cacheMaintainer.replaceCache();
      }
    }),
    trackRole(store, queryClient, cacheMaintainer),
    // Only the system's events end a backoff, because the API can answer every probe while a proxy drops one write.
    ...[device.connectivity, device.appLifecycle].map(source =>
      source.subscribe(isActive => {
        if (isActive) {
          queueProcessor.retryNow();
        }
      }),
    ),
    connectionMonitor.subscribeToResume(() => {
      queueProcessor.startAttempts();
      void queryClient.refetchQueries(
        { type: 'active', stale: true },
        { cancelRefetch: false },
      );
      void cacheMaintainer.updateCache();
    }),
    store.subscribe(() => {
      const { connection, session } = store.getState();
      // Timers do not run in the background, and Sign in counts the stored writes as soon as it opens.
      if (!connection.isForeground || !session.user) {
        void cachePersister.flush();
      }
    }),
  ];
  queueProcessor.start();
  cacheMaintainer.start();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    queueProcessor.stop();
    cacheMaintainer.stop();
  };
}
