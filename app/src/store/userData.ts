import { createAction } from '@reduxjs/toolkit';

import type { Draft } from '../storage/draftsSlice';
import type { PendingWrite } from '../sync/pendingWrite';

/** Replaces everything in the store that belongs to one user. */
export const userDataLoaded = createAction<{
  writes: PendingWrite[];
  drafts: Record<string, Draft>;
}>('userDataLoaded');
