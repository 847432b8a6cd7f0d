import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isForeground: true, isAppOutdated: false },
  reducers: {
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    appOutdatedChanged(state, { payload }: PayloadAction<boolean>) {
      state.isAppOutdated = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
  },
});

export const { onlineChanged, appOutdatedChanged, foregroundChanged } =
  connectionSlice.actions;
