import type { Page } from '@cordon/contract/paging';
import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import type { Http } from '@/data/http';

import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { KEPT_OFFLINE } from '@/data/queries';

import { useRuntime } from './useRuntime';

interface ReadOptions {
  enabled?: boolean;
  /** Goes on showing the last answer while a changed key, such as a filter, loads. */
  keepPrevious?: boolean;
  /** Saves the answer on the phone, to show without a connection. */
  offline?: boolean;
  refetchInterval?: number;
  staleTime?: number;
}

export type Read<Value> = UseQueryResult<Value>;
export type PagedRead<Item> = UseInfiniteQueryResult<Item[]>;

export function useRead<Value>(
  queryKey: QueryKey,
  read: (http: Http) => Promise<Value>,
  { keepPrevious, offline, ...options }: ReadOptions = {},
): Read<Value> {
  const { http } = useRuntime();
  return useQuery<Value>({
    ...options,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...(offline && KEPT_OFFLINE),
    queryFn: () => read(http),
    queryKey,
  });
}

/** Its `data` is the items of every page read so far. */
export function usePagedRead<Item>(
  queryKey: QueryKey,
  read: (http: Http, cursor: string | undefined) => Promise<Page<Item>>,
  { offline, ...options }: Omit<ReadOptions, 'keepPrevious'> = {},
): PagedRead<Item> {
  const { http } = useRuntime();
  return useInfiniteQuery({
    ...options,
    ...(offline && KEPT_OFFLINE),
    queryKey,
    queryFn: ({ pageParam }) => read(http, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: itemsOf<Item>,
  });
}

function itemsOf<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}
