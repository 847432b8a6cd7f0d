import { Mutex } from 'async-mutex';

import { HttpClient } from '../api/HttpClient';
import { SessionManager } from '../api/SessionManager';
import type { DeviceServices } from '../device/deviceServices';
import { JournaledStorage } from '../storage/JournaledStorage';
import { restorePreferences } from '../storage/preferences';
import { UserStorage } from '../storage/UserStorage';
import { type AppStore, createAppStore } from '../store/store';
import { ConnectionMonitor } from '../sync/ConnectionMonitor';
import { appOutdatedChanged } from '../sync/connectionSlice';
import { DEFAULT_SYNC_TIMING, type SyncTiming } from '../sync/timing';
import { APP_VERSION } from '../utils/appVersion';

/** The services that live as long as the app. None of them depends on React. */
export interface AppServices {
  device: DeviceServices;
  timing: SyncTiming;
  store: AppStore;
  http: HttpClient;
  connectionMonitor: ConnectionMonitor;
  sessionManager: SessionManager;
  openUserStorage(userId: string): UserStorage;
  stop(): void;
}

export async function startAppServices(
  device: DeviceServices,
  apiBaseUrl: string,
  timing = DEFAULT_SYNC_TIMING,
): Promise<AppServices> {
  device.logger.info(`Kulis ${APP_VERSION} started`);
  const store = createAppStore();
  const http: HttpClient = new HttpClient({
    device,
    apiBaseUrl,
    timeoutMs: timing.requestTimeoutMs,
    onReachability: isReachable => connectionMonitor.setOnline(isReachable),
    onAppOutdated: () => store.dispatch(appOutdatedChanged(true)),
    onRole: (accessToken, isManager) =>
      sessionManager.applyRole(accessToken, isManager),
  });
  const connectionMonitor = new ConnectionMonitor({
    device,
    store,
    retryDelayMs: timing.retryDelayMs,
    sendProbe: () => http.sendJson({ method: 'GET', path: '/health' }),
  });
  const sessionManager = new SessionManager(http, device, store);
  const keyValueStorage = new JournaledStorage(device);
  const storageMutex = new Mutex();

  await Promise.all([
    restorePreferences({ device, store }),
    sessionManager.restoreSession(),
  ]);
  connectionMonitor.start();

  return {
    device,
    timing,
    store,
    http,
    connectionMonitor,
    sessionManager,
    openUserStorage: userId =>
      new UserStorage(
        { keyValueStorage, logger: device.logger },
        storageMutex,
        userId,
      ),
    stop: () => connectionMonitor.stop(),
  };
}
