import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';

import type { KeyValueStore } from '@/dependencies/storage';
import { MEGABYTE, MINUTE_MS } from '@/domain/limits';
import { openBoundedStorage } from '@/services/local/boundedStorage';
import { scopeStorage } from '@/services/local/scopedStorage';

/** A query whose key starts with this is stored on the phone and never evicted. */
export const PINNED = 'pinned';
/** A query whose key starts with this is stored on the phone while the cache has room. */
export const CACHED = 'cached';

const MAX_CACHE_LENGTH = 4 * MEGABYTE;
/** Every restored page is fetched again, so this also limits the reads of a reopened list. */
const MAX_STORED_PAGE_COUNT = 5;

export function createQueryClient(): QueryClient {
  // Services reject at once while offline, so nothing waits silently for the network.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: MINUTE_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

/** Stores the earliest valid `dataUpdatedAt`, so that restored data that can change is refetched. */
function serializeQuery({ state, ...query }: PersistedQuery): string {
  return JSON.stringify({
    ...query,
    state: { ...state, data: limitPages(state.data), dataUpdatedAt: 1 },
  });
}

function persistQueries(queryClient: QueryClient, keyPrefix: string, storage: KeyValueStore): void {
  const persister = experimental_createQueryPersister({
    storage,
    prefix: 'query',
    maxAge: Infinity,
    serialize: serializeQuery,
  });
  queryClient.setQueryDefaults([keyPrefix], { persister: persister.persisterFn });

  // The persister stores fetched data by itself, but not data from `setQueryData`.
  queryClient.getQueryCache().subscribe(event => {
    const isManualUpdate =
      event.type === 'updated' && event.action.type === 'success' && event.action.manual;
    if (isManualUpdate && event.query.queryKey[0] === keyPrefix) {
      persister.persistQuery(event.query).catch(console.warn);
    }
  });
}

export async function openPersistentQueryClient(storage: KeyValueStore): Promise<QueryClient> {
  const queryClient = createQueryClient();
  const cacheStorage = await openBoundedStorage(
    scopeStorage(storage, `${CACHED}/`),
    MAX_CACHE_LENGTH,
  );
  persistQueries(queryClient, PINNED, scopeStorage(storage, `${PINNED}/`));
  persistQueries(queryClient, CACHED, cacheStorage);
  return queryClient;
}
