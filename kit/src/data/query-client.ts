import { DAY_MS, SECOND_MS } from '@chef-hire/core/common/durations';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClient,
  removeOldestQuery,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { getStorageKey, plainStorage } from '../device/storage';
import { ApiError } from './api-error';

const CACHE_MAX_AGE_MS = 14 * DAY_MS;
const MAX_RETRY_COUNT = 1;
const PERSIST_THROTTLE_MS = 250;

/** Android cannot read back an AsyncStorage value above 2 MB. */
const MAX_PERSISTED_CHARACTER_COUNT = 600_000;

export type LiveTopic = 'engagements' | 'messages' | 'account';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query on the device until sign-out, for offline use and a fast start. */
      isPersisted?: boolean;
      /** Refetches the query on these live events, on reconnect and on a slow poll. */
      liveTopics?: readonly LiveTopic[];
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Components that mount during one navigation share one request.
      staleTime: SECOND_MS,
      gcTime: CACHE_MAX_AGE_MS,
      refetchOnReconnect: 'always',
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && error instanceof ApiError && error.isTransient,
    },
    // An offline mutation fails at once. By default it would be sent later, unannounced.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Refetches every query whose path starts with one of `pathPrefixes`. */
export function invalidatePaths(...pathPrefixes: `/api/${string}`[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [, path] }) =>
      typeof path === 'string' && pathPrefixes.some((prefix) => path.startsWith(prefix)),
  });
}

/** Keeps the most recently fetched queries that fit in MAX_PERSISTED_CHARACTER_COUNT. */
function serializeCache(cache: PersistedClient): string {
  let characterCount = 0;
  const queries = [...cache.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      characterCount += JSON.stringify(query).length;
      // A query without parameters, such as the profile, is needed at every start.
      const [, , parameters] = query.queryKey;
      return parameters === undefined || characterCount <= MAX_PERSISTED_CHARACTER_COUNT;
    });
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage: plainStorage,
  key: getStorageKey('plain', 'queries'),
  throttleTime: PERSIST_THROTTLE_MS,
  serialize: serializeCache,
  retry: removeOldestQuery,
});

/** Restores the cache if it was saved under `cacheId`, and saves each change until unsubscribed. */
export function persistQueryCache(cacheId: string): ReturnType<typeof persistQueryClient> {
  return persistQueryClient({
    queryClient,
    persister,
    buster: cacheId,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      // A query whose last refetch failed still has data worth keeping.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  });
}
