import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ErrorCode, User } from '@kulis/domain';

interface SessionState {
  user: User | null;
  /** Why the server ended the last session; null after a sign-out. */
  endReason: ErrorCode | null;
}

const initialState: SessionState = { user: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<User>) => ({
      user: payload,
      endReason: null,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<ErrorCode | null>) => ({
      user: null,
      endReason: payload,
    }),
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
