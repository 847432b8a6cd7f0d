import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '../features/session/slice';
import { userDataLoaded } from '../store/userData';
import { upsertById } from '../utils/collections';
import type { PendingWrite } from './pendingWrite';

interface WriteQueueState {
  /** Ordered by sequenceNumber. */
  writes: PendingWrite[];
  /** The sent fraction of each upload in progress, by write id. */
  uploadProgress: Record<string, number>;
}

export interface WriteChanges {
  /** Appended, or put in the position of the write with the same id. */
  savedWrite?: PendingWrite;
  removedWriteIds?: string[];
}

const initialState: WriteQueueState = { writes: [], uploadProgress: {} };

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    writesChanged(state, { payload }: PayloadAction<WriteChanges>) {
      // Reading the Immer draft would create a proxy for every queued write.
      const { writes } = original(state) as WriteQueueState;
      const removedIds = new Set(payload.removedWriteIds);
      const keptWrites =
        removedIds.size > 0
          ? writes.filter(write => !removedIds.has(write.id))
          : writes;
      state.writes = payload.savedWrite
        ? upsertById(keptWrites, payload.savedWrite)
        : keptWrites;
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

export const { writesChanged, uploadProgressed, uploadEnded } =
  writeQueueSlice.actions;
