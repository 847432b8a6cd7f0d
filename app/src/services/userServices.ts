import type { QueryClient } from '@tanstack/react-query';

import { ApiClient } from '../api/ApiClient';
import { createQueryClient } from '../api/queryClient';
import { storeAccountName } from '../features/session/waitingUsers';
import { trackDeletedSales } from '../features/syncStatus/deletedSales';
import { LocalMedia } from '../media/LocalMedia';
import { PhotoLoader } from '../media/PhotoLoader';
import { CachePersister } from '../storage/CachePersister';
import { DraftStore } from '../storage/DraftStore';
import { openUserStore, type UserStore } from '../store/userStore';
import { QueueProcessor } from '../sync/QueueProcessor';
import { WriteQueue } from '../sync/WriteQueue';
import { WriteSender } from '../sync/WriteSender';
import type { AppServices } from './appServices';

/** The services of the signed-in user. Each user has a separate cache, queue and drafts. */
export interface UserServices extends Pick<AppServices, 'device' | 'timing'> {
  store: UserStore;
  api: ApiClient;
  queryClient: QueryClient;
  writeQueue: WriteQueue;
  queueProcessor: QueueProcessor;
  draftStore: DraftStore;
  localMedia: LocalMedia;
  photoLoader: PhotoLoader;
  stop(): Promise<void>;
}

export async function startUserServices(
  appServices: AppServices,
  userId: string,
): Promise<UserServices> {
  const { device, timing, http, sessionManager, connectionMonitor } =
    appServices;
  const storage = appServices.openUserStorage(userId);
  const queryClient = createQueryClient();
  const cachePersister = new CachePersister(queryClient, storage);
  await cachePersister.start();
  const store = await openUserStore(appServices.store, storage, userId);
  const { user } = store.getState().session;
  if (user?.id === userId) {
    void storeAccountName(storage, user);
  }

  const api = new ApiClient(http, sessionManager, userId);
  const writeQueue = new WriteQueue(store, storage, userId);
  const localMedia = new LocalMedia(device, writeQueue, userId);
  const writeSender = new WriteSender({
    api,
    store,
    queryClient,
    cachePersister,
    localMedia,
  });
  const queueProcessor = new QueueProcessor({
    store,
    writeQueue,
    writeSender,
    retryDelayMs: timing.retryDelayMs,
  });

  queueProcessor.start();
  const stopTrackingDeletions = trackDeletedSales(queryClient);
  const unsubscribeFromResume = connectionMonitor.subscribeToResume(() => {
    queueProcessor.retryNow();
    void queryClient.refetchQueries(
      { type: 'active', stale: true },
      { cancelRefetch: false },
    );
  });

  const unsubscribeFromStore = appServices.store.subscribe(() => {
    const { connection, session } = appServices.store.getState();
    // Timers do not run in the background, and Sign in counts the stored writes as soon as it opens.
    if (!connection.isForeground || session.user?.id !== userId) {
      void cachePersister.flush();
    }
  });

  return {
    device,
    timing,
    store,
    api,
    queryClient,
    writeQueue,
    queueProcessor,
    localMedia,
    draftStore: new DraftStore(store, storage),
    photoLoader: new PhotoLoader(device.fileStore, api, localMedia),
    async stop() {
      unsubscribeFromResume();
      unsubscribeFromStore();
      stopTrackingDeletions();
      queueProcessor.stop();
      store.close();
      await cachePersister.stop();
      queryClient.clear();
    },
  };
}
