import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@kulis/domain';

export interface Preferences {
  /** null follows the phone's language. */
  language: Language | null;
}

const initialState: Preferences = { language: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (_state, { payload }: PayloadAction<Preferences>) =>
      payload,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
