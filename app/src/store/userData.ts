import { createAction, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Draft } from '../storage/draftsSlice';
import type { UserStorage } from '../storage/UserStorage';
import type { PendingWrite } from '../sync/pendingWrite';
import type { RootState } from './store';

/** What one user has entered and the server does not have yet. */
export interface UserData {
  writes: PendingWrite[];
  drafts: Record<string, Draft>;
}

/** Replaces everything in the store that belongs to one user. */
export const userDataLoaded = createAction<UserData>('userDataLoaded');

export function selectUserData(state: RootState): UserData {
  return { writes: state.writeQueue.writes, drafts: state.drafts };
}

/** Keeps its last result when only the values of drafts have changed, as at each keystroke in a form. */
export const selectUserDataIgnoringTyping = lruMemoize(selectUserData, {
  resultEqualityCheck: (oldData, newData) =>
    oldData.writes === newData.writes &&
    hasSameKeysAndMedia(oldData.drafts, newData.drafts),
});

function hasSameKeysAndMedia(
  oldDrafts: Record<string, Draft>,
  newDrafts: Record<string, Draft>,
): boolean {
  if (oldDrafts === newDrafts) {
    return true;
  }
  const draftKeys = Object.keys(newDrafts);
  return (
    draftKeys.length === Object.keys(oldDrafts).length &&
    draftKeys.every(key =>
      shallowEqual(oldDrafts[key]?.mediaKeys, newDrafts[key].mediaKeys),
    )
  );
}

export async function readUserData(storage: UserStorage): Promise<UserData> {
  // Both reads are requested at once, so no commit comes between them.
  const [writes, drafts] = await Promise.all([
    storage.readRecords<PendingWrite>('writes'),
    storage.readRecords<Draft>('drafts'),
  ]);
  return {
    writes: Object.values(writes).sort(
      (left, right) => left.sequenceNumber - right.sequenceNumber,
    ),
    drafts,
  };
}
