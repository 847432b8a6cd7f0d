import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { DraftChanges } from '../storage/draftsSlice';
import { sessionEnded } from '../store/sessionSlice';
import { userDataLoaded } from '../store/userData';
import type { PendingWrite, WriteFailure } from './pendingWrite';

export type RetryReason = WriteFailure['code'] | 'no_response' | 'unexpected';

interface WriteQueueState {
  /** Ordered by sequenceNumber. */
  writes: PendingWrite[];
  /** The sent fraction of each upload in progress, by write id. */
  uploadProgress: Record<string, number>;
  /** Why a pending write is being retried, by write id. An isolated network error leaves no entry. */
  retryReasons: Record<string, RetryReason | undefined>;
}

export interface WriteChanges {
  appendedWrites?: PendingWrite[];
  /** Each takes the position of the write with the same id. */
  editedWrites?: PendingWrite[];
  removedWriteIds?: string[];
  drafts?: DraftChanges;
}

const initialState: WriteQueueState = {
  writes: [],
  uploadProgress: {},
  retryReasons: {},
};

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    writesChanged(state, { payload }: PayloadAction<WriteChanges>) {
      // Without original and the shallow freeze, Immer would visit every queued write.
      const { writes } = original(state) as WriteQueueState;
      state.writes = freeze(applyWriteChanges(writes, payload));
      payload.removedWriteIds?.forEach(id => delete state.retryReasons[id]);
      payload.editedWrites?.forEach(({ id }) => delete state.retryReasons[id]);
    },
    retryScheduled(
      state,
      { payload }: PayloadAction<{ writeId: string; reason: RetryReason }>,
    ) {
      state.retryReasons[payload.writeId] = payload.reason;
    },
    uploadProgressed(
      state,
      { payload }: PayloadAction<{ writeId: string; fraction: number }>,
    ) {
      state.uploadProgress[payload.writeId] = payload.fraction;
    },
    uploadEnded(state, { payload: writeId }: PayloadAction<string>) {
      delete state.uploadProgress[writeId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(userDataLoaded, (_state, { payload }) => ({
        ...initialState,
        writes: payload.writes,
      }))
      .addCase(sessionEnded, () => initialState),
});

export const { writesChanged, retryScheduled, uploadProgressed, uploadEnded } =
  writeQueueSlice.actions;

function applyWriteChanges(
  writes: PendingWrite[],
  {
    appendedWrites = [],
    editedWrites = [],
    removedWriteIds = [],
  }: WriteChanges,
): PendingWrite[] {
  // Array methods are slow on the frozen original, and a save needs neither pass.
  let changedWrites = [...writes];
  if (removedWriteIds.length > 0) {
    const removedIds = new Set(removedWriteIds);
    changedWrites = changedWrites.filter(write => !removedIds.has(write.id));
  }
  if (editedWrites.length > 0) {
    const editsById = new Map(editedWrites.map(write => [write.id, write]));
    changedWrites = changedWrites.map(
      write => editsById.get(write.id) ?? write,
    );
  }
  return changedWrites.concat(appendedWrites);
}
