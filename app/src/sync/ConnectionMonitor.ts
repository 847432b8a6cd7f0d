import type { DeviceServices, Unsubscribe } from '../device/deviceServices';
import type { AppStore } from '../store/store';
import { getBackoffDelayMs } from '../utils/backoff';
import { foregroundChanged, onlineChanged } from './connectionSlice';

interface ConnectionMonitorOptions {
  device: Pick<DeviceServices, 'connectivity' | 'appLifecycle' | 'logger'>;
  store: AppStore;
  retryDelayMs: number;
  /** Sends a request whose outcome is reported to setOnline. */
  sendProbe(): Promise<unknown>;
}

/**
 * Keeps connection.isOnline equal to the latest evidence: the system's state or the outcome of a request.
 * While offline it probes the API, because the system reports nothing when a server or a weak signal recovers.
 */
export class ConnectionMonitor {
  private readonly resumeListeners = new Set<() => void>();
  private subscriptions: Unsubscribe[] = [];
  private probeTimer: ReturnType<typeof setTimeout> | undefined;
  private probeCount = 0;
  private isStopped = false;

  constructor(private readonly options: ConnectionMonitorOptions) {}

  start(): void {
    const { connectivity, appLifecycle } = this.options.device;
    this.subscriptions = [
      connectivity.subscribe(isOnline => this.setOnline(isOnline)),
      appLifecycle.subscribe(isForeground => this.setForeground(isForeground)),
    ];
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.cancelProbe();
  }

  /** Calls listener on reconnect, and when the app returns to the foreground while online. */
  subscribeToResume(listener: () => void): Unsubscribe {
    this.resumeListeners.add(listener);
    return () => this.resumeListeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    const { store, retryDelayMs } = this.options;
    if (this.isStopped || (isOnline && store.getState().connection.isOnline)) {
      return;
    }
    store.dispatch(onlineChanged(isOnline));
    if (isOnline) {
      this.cancelProbe();
      this.probeCount = 0;
      this.notifyResume();
    } else {
      this.probeTimer ??= setTimeout(
        () => this.probeApi(),
        getBackoffDelayMs(retryDelayMs, this.probeCount + 1),
      );
    }
  }

  probeApi(): void {
    const { device, sendProbe } = this.options;
    this.cancelProbe();
    this.probeCount += 1;
    sendProbe().catch(error => device.logger.warn('The probe failed', error));
  }

  private setForeground(isForeground: boolean): void {
    const { store } = this.options;
    store.dispatch(foregroundChanged(isForeground));
    if (isForeground && store.getState().connection.isOnline) {
      this.notifyResume();
    } else if (isForeground) {
      this.probeApi();
    }
  }

  private notifyResume(): void {
    this.resumeListeners.forEach(listener => listener());
  }

  private cancelProbe(): void {
    clearTimeout(this.probeTimer);
    this.probeTimer = undefined;
  }
}
