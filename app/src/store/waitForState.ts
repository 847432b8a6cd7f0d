import type { RootState } from './store';
import type { UserStore } from './userStore';

/** Resolves once predicate holds, or after timeoutMs. */
export function waitForState(
  store: UserStore,
  predicate: (state: RootState) => boolean,
  timeoutMs: number,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(stopWaiting, timeoutMs);
    const unsubscribe = store.subscribe(checkState);
    checkState();

    function checkState(): void {
      if (predicate(store.getState())) {
        stopWaiting();
      }
    }

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
