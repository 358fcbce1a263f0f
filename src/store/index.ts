import type { EnhancedStore, StateFromReducersMapObject } from '@reduxjs/toolkit';
import type { Persistor } from 'redux-persist';
import type { Storage } from '@/device/Device';

import { SECOND } from '@cordon/contract/time';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { accountSlice } from './account';
import { connectionSlice } from './connection';
import { draftsSlice } from './drafts';
import { fieldModeSlice } from './fieldMode';
import { outboxSlice } from './outbox';
import { preferencesSlice } from './preferences';
import { whereaboutsSlice } from './whereabouts';

const READ_TRIES = 5;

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
  // The library takes a slow or failed read for an empty one, and then writes over what was saved.
  const getItem = (key: string): Promise<null | string> => readPatiently(storage, key);
  const saving = { storage: { ...storage, getItem }, timeout: 0, version: 1 };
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

async function readPatiently(storage: Storage, key: string): Promise<null | string> {
  for (let tries = 1; tries < READ_TRIES; tries += 1) {
    try {
      return await storage.getItem(key);
    } catch {
      await new Promise<void>((resolve) => setTimeout(resolve, SECOND / 2));
    }
  }
  return storage.getItem(key);
}
