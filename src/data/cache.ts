import type { Storage } from '@/device/Device';

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, removeOldestQuery } from '@tanstack/react-query-persist-client';

import { ApiError } from './ApiError';

const CACHE_FORMAT = '1';

export interface Cache {
  client: QueryClient;
  forget(): void;
  restored: Promise<void>;
  stop(): void;
}

export function openCache(storage: Storage): Cache {
  const client = new QueryClient({
    defaultOptions: {
      // The default would hold a write made offline and fire it later, unasked.
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        retry: (failures, error) =>
          failures < 2 &&
          error instanceof ApiError &&
          ['keychain', 'try_again'].includes(error.code),
      },
    },
  });
  const persister = createAsyncStoragePersister({
    key: 'cache',
    retry: removeOldestQuery,
    storage,
  });
  const [stop, restored] = persistQueryClient({
    buster: CACHE_FORMAT,
    dehydrateOptions: {
      // By data and not by status: a refresh that failed offline must not drop what was kept.
      shouldDehydrateQuery: ({ meta, state }) => meta?.offline === true && state.data !== undefined,
    },
    maxAge: Infinity,
    persister,
    queryClient: client,
  });
  return {
    client,
    forget() {
      client.clear();
      void persister.removeClient();
    },
    // An unreadable cache is discarded by the library, and the app starts without it.
    restored: restored.catch(() => undefined),
    stop,
  };
}
