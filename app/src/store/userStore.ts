import type { Action } from '@reduxjs/toolkit';

import type { UserStorage } from '../storage/UserStorage';
import { getWriteTarget, type WriteHandlers } from '../sync/writeHandler';
import type { AppStore } from './store';
import { readUserData, userDataLoaded } from './userData';

/**
 * The store as one user's services see it. Once that user's session has ended, the state no longer changes
 * and actions are dropped, so work that finishes late cannot read or change the next user's data.
 */
export interface UserStore extends Pick<AppStore, 'getState' | 'subscribe'> {
  dispatch(action: Action): void;
  close(): void;
}

/** Loads the user's persisted writes and drafts into appStore. */
export async function openUserStore(
  appStore: AppStore,
  storage: UserStorage,
  userId: string,
  writeHandlers: WriteHandlers,
): Promise<UserStore> {
  let state = appStore.getState();
  let isOpen = state.session.user?.id === userId;
  const unsubscribe = appStore.subscribe(() => {
    isOpen &&= appStore.getState().session.user?.id === userId;
    state = isOpen ? appStore.getState() : state;
  });
  const userStore: UserStore = {
    getState: () => state,
    subscribe: appStore.subscribe,
    dispatch(action) {
      if (isOpen) {
        appStore.dispatch(action);
      }
    },
    close() {
      isOpen = false;
      unsubscribe();
    },
  };

  const { writes, drafts } = await readUserData(storage);
  userStore.dispatch(
    userDataLoaded({
      // A stored target is that of the version which queued the write.
      writes: writes.map(write => ({
        ...write,
        ...getWriteTarget(writeHandlers, write.operation),
      })),
      drafts,
    }),
  );
  return userStore;
}
