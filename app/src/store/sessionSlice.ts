import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ErrorCode, User } from '@kulis/domain';

interface SessionState {
  user: User | null;
  /** Why the server ended the last session; null after a sign-out. */
  endReason: ErrorCode | null;
  /** The session is only in memory and ends with the app. */
  hasStorageFailed: boolean;
}

const initialState: SessionState = {
  user: null,
  endReason: null,
  hasStorageFailed: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (state, { payload }: PayloadAction<User>) => ({
      ...state,
      user: payload,
      endReason: null,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<ErrorCode | null>) => ({
      ...initialState,
      endReason: payload,
    }),
    sessionStorageSettled(
      state,
      { payload }: PayloadAction<{ hasFailed: boolean }>,
    ) {
      state.hasStorageFailed = payload.hasFailed;
    },
  },
});

export const { sessionStarted, sessionEnded, sessionStorageSettled } =
  sessionSlice.actions;
