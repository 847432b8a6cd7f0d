import { createAction } from '@reduxjs/toolkit';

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
