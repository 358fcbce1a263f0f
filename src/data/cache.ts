import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { Storage } from '@/device/Device';

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { ApiError } from './ApiError';
import { KEPT_OFFLINE } from './queries';

const CACHE_FORMAT = '1';
const PAGES_KEPT = 3;
// Android cannot read back a value over 2 MB, and a character takes up to 3 bytes.
const MAX_CHARACTERS = 650_000;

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
    serialize,
    storage,
  });
  const [stop, restored] = persistQueryClient({
    buster: CACHE_FORMAT,
    dehydrateOptions: {
      // By data and not by status: a refresh that failed offline must not drop what was kept.
      shouldDehydrateQuery: ({ meta, state }) => meta?.offline === true && state.data !== undefined,
    },
    // Otherwise whatever no screen asks for within 5 minutes of a launch is dropped.
    hydrateOptions: { defaultOptions: { queries: KEPT_OFFLINE } },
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

/** Keeps the start of each list, and the newest answers that fit. */
function serialize(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map((query) => {
    const { pageParams, pages } = query.state.data as Partial<InfiniteData<unknown>>;
    const data = {
      pageParams: pageParams?.slice(0, PAGES_KEPT),
      pages: pages?.slice(0, PAGES_KEPT),
    };
    return pages ? { ...query, state: { ...query.state, data } } : query;
  });
  let room = MAX_CHARACTERS;
  const kept = queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      // No one answer takes over half of what is left, so a long list leaves room for a briefing.
      const fits = size <= room / 2;
      room -= fits ? size : 0;
      return fits;
    });
  return JSON.stringify({ ...cache, clientState: { ...cache.clientState, queries: kept } });
}
