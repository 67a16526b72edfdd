import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { CACHE_MAX_AGE_MS, serializeCache } from './cacheSerialization';
import { isAccessError, isTransientError } from './errors';
import { buildUserStorageKey } from './userStorage';

const STALE_TIME_MS = 10_000;
const MAX_RETRY_COUNT = 2;

/** Spread into the options of a query that is useless after a restart, such as a search. */
export const UNPERSISTED_QUERY_OPTIONS = { gcTime: 60_000, meta: { isPersisted: false } };

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the persisted cache.
        gcTime: Infinity,
        retry: (retryCount, error): boolean => retryCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // By default an offline mutation pauses without telling the user.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * An invalidation restarts a fetch in flight only when the query has data. A first fetch would deliver a response
 * from before the change and mark it fresh.
 */
function restartInvalidatedFirstFetches(queryClient: QueryClient): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'invalidate' || event.query.state.data !== undefined) return;
    void queryClient.resetQueries({
      predicate: (query) => query === event.query,
      type: 'active',
      fetchStatus: 'fetching',
    });
  });
}

function shouldPersistQuery({ state, meta }: Query): boolean {
  return state.data !== undefined && !isAccessError(state.error) && meta?.isPersisted !== false;
}

/** Restores the user's cached queries, and persists changes until `close` is called. */
export async function openQueryCache(userId: string): Promise<{ queryClient: QueryClient; close(): void }> {
  let isClosed = false;
  const queryClient = createQueryClient();
  restartInvalidatedFirstFetches(queryClient);
  const persister = createAsyncStoragePersister({
    key: buildUserStorageKey(userId, 'cache'),
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A throttled write can run after sign-out has cleared the user's data.
      setItem: (key, value) => (isClosed ? undefined : AsyncStorage.setItem(key, value)),
    },
  });
  const options = { queryClient, persister, buster: Constants.expoConfig?.version };

  // The library deletes an unreadable cache and rethrows; the app then starts with an empty one.
  await persistQueryClientRestore({ ...options, maxAge: CACHE_MAX_AGE_MS }).catch(() => queryClient.clear());
  await queryClient.invalidateQueries();
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });

  return {
    queryClient,
    close() {
      isClosed = true;
      unsubscribe();
    },
  };
}
