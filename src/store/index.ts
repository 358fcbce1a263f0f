import type { EnhancedStore, StateFromReducersMapObject } from '@reduxjs/toolkit';
import type { Persistor } from 'redux-persist';
import type { Storage } from '@/device/Device';

import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { accountSlice } from './account';
import { connectionSlice } from './connection';
import { draftsSlice } from './drafts';
import { fieldModeSlice } from './fieldMode';
import { outboxSlice } from './outbox';
import { preferencesSlice } from './preferences';
import { whereaboutsSlice } from './whereabouts';

const reducers = {
  account: accountSlice.reducer,
  connection: connectionSlice.reducer,
  drafts: draftsSlice.reducer,
  fieldMode: fieldModeSlice.reducer,
  outbox: outboxSlice.reducer,
  preferences: preferencesSlice.reducer,
  whereabouts: whereaboutsSlice.reducer,
};

export type State = StateFromReducersMapObject<typeof reducers>;
export type Store = EnhancedStore<State>;

/** Resolves once what was saved has been read back. */
export function openStore(storage: Storage): Promise<{ persistor: Persistor; store: Store }> {
  // By default a slow read gives up after 5 seconds, and the next write then erases what was saved.
  const saving = { storage, timeout: 0, version: 1 };
  const store = configureStore({
    middleware: (defaults) => defaults({ serializableCheck: false }),
    reducer: persistReducer(
      { ...saving, blacklist: ['connection', 'outbox', 'whereabouts'], key: 'app' },
      combineReducers({
        ...reducers,
        outbox: persistReducer({ ...saving, key: 'outbox' }, reducers.outbox),
      }),
    ),
  });
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve({ persistor, store }));
  });
}
