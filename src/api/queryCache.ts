import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {
  QueryClient,
  type QueryKey,
  QueryObserver,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import {persistQueryClient} from '@tanstack/react-query-persist-client';

import type {UserStorage} from '@/runtime/UserStorage';
import type {Unsubscribe} from '@/utils/Emitter';

import type {ResourceName} from './generated';

export const QUERY_CACHE_KEY = 'queryCache';
const UNUSED_QUERY_LIFETIME_MS = 24 * 60 * 60_000;
const PERSIST_INTERVAL_MS = 3000;

/** For a query with many possible keys, such as a search. */
export const TRANSIENT_QUERY_OPTIONS = {
  gcTime: 5 * 60_000,
  meta: {isPersisted: false},
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The API client retries. NetInfo can be wrong, so a call is tried while offline too.
      queries: {
        retry: false,
        networkMode: 'offlineFirst',
        gcTime: UNUSED_QUERY_LIFETIME_MS,
      },
      mutations: {networkMode: 'always'},
    },
  });
}

/** Restores the cache and keeps saving it. A query opts out with `meta: {isPersisted: false}`. */
export async function persistQueryCache(
  queryClient: QueryClient,
  storage: UserStorage,
): Promise<Unsubscribe> {
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: QUERY_CACHE_KEY,
      storage,
      throttleTime: PERSIST_INTERVAL_MS,
    }),
    dehydrateOptions: {
      // By default a failed refetch would drop the data, which is when it is needed most.
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  });
  await restoration.catch(console.warn);
  return unsubscribe;
}

/** Refetches the observed queries whose key starts with `queryKey`. */
export async function refetchResource(
  queryClient: QueryClient,
  ...queryKey: [] | [resource: ResourceName, ...subkey: unknown[]]
): Promise<void> {
  // Invalidation alone would reuse a first fetch that started before the change.
  await queryClient.cancelQueries({queryKey, type: 'active'});
  await queryClient.invalidateQueries({queryKey});
}

/** `useQuery` without React: reports the current data, if any, and each change. */
export function observeQuery<Data, Key extends QueryKey>(
  queryClient: QueryClient,
  options: QueryObserverOptions<Data, Error, Data, Data, Key>,
  listener: (data: Data) => void = () => {},
): Unsubscribe {
  const observer = new QueryObserver(queryClient, options);
  let previousData: Data | undefined;
  const reportData = () => {
    const {data} = observer.getCurrentResult();
    if (data !== undefined && data !== previousData) {
      previousData = data;
      listener(data);
    }
  };
  const unsubscribe = observer.subscribe(reportData);
  reportData();
  return unsubscribe;
}
