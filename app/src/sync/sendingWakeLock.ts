import type { Unsubscribe, WakeLock } from '../device/deviceServices';
import type { AppStore } from '../store/store';
import type { PendingWrite } from './pendingWrite';
import { findBlockedWrites } from './writeOrder';

/**
 * Keeps the screen on while writes are being sent, because a locked phone suspends the app. A queue that has not
 * changed for timeoutMs releases the lock, so that a server outage does not drain the battery.
 */
export function holdWakeLockWhileSending(
  store: AppStore,
  wakeLock: WakeLock,
  timeoutMs: number,
): Unsubscribe {
  let lastWrites: PendingWrite[] | null = null;
  let releaseLock: Unsubscribe | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function releaseHeldLock(): void {
    clearTimeout(timer);
    releaseLock?.();
    releaseLock = undefined;
  }

  function updateLock(): void {
    const { connection, writeQueue } = store.getState();
    const writes =
      connection.isOnline && connection.isForeground ? writeQueue.writes : null;
    if (writes === lastWrites) {
      return;
    }
    lastWrites = writes;
    if (writes && writes.length > findBlockedWrites(writes).size) {
      releaseLock ??= wakeLock.acquire();
      clearTimeout(timer);
      timer = setTimeout(releaseHeldLock, timeoutMs);
    } else {
      releaseHeldLock();
    }
  }

  const unsubscribe = store.subscribe(updateLock);
  updateLock();
  return () => {
    unsubscribe();
    releaseHeldLock();
  };
}
