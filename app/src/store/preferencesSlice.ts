import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language, SaleStatus } from '@kulis/domain';

export interface Preferences {
  /** null follows the phone's language. */
  language: Language | null;
  /** The groups of the Sales list that show only their heading. */
  collapsedStatuses: SaleStatus[];
}

const initialState: Preferences = { language: null, collapsedStatuses: [] };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
