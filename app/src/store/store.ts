import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { draftsSlice } from '../storage/draftsSlice';
import { connectionSlice } from '../sync/connectionSlice';
import { writeQueueSlice } from '../sync/writeQueueSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

const rootReducer = combineSlices(
  sessionSlice,
  preferencesSlice,
  connectionSlice,
  writeQueueSlice,
  draftsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

export function createAppStore(): AppStore {
  return configureStore({
    reducer: rootReducer,
    // Both checks walk the whole state on every action, which a debug build with a long queue cannot afford.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
