import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { savePreferences } from '@/services/preferences/preferences';
import type { KeyValueStore } from '@/services/system';
import { lockSlice } from './lockSlice';
import { preferencesSlice, updatePreferences } from './preferencesSlice';
import { supportSlice } from './supportSlice';

const rootReducer = combineSlices(lockSlice, preferencesSlice, supportSlice);

export function createStore(keyValueStore: KeyValueStore) {
  const persistence = createListenerMiddleware<RootState>();
  persistence.startListening({
    actionCreator: updatePreferences,
    effect: (_action, { getState }) => savePreferences(keyValueStore, getState().preferences),
  });

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) => getDefaultMiddleware().prepend(persistence.middleware),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
