import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import { createVault } from '../media/vault';
import type { Services } from '../services';
import { isTransientError } from './errors';
import { queryKeys } from './queryKeys';

/** Increment it when a persisted response changes shape; older caches are then discarded. */
const CACHE_VERSION = 1;
/** Keeps the stored value far below AsyncStorage's limit of about 2 MB on Android. */
const PERSISTED_PAGE_COUNT = 3;
const STALE_TIME_MS = 30_000;

/** The only queries written to disk. None holds a memory's body, a link or a signed address. */
const PERSISTED_KEYS = [
  queryKeys.user,
  queryKeys.credits,
  queryKeys.lovedOnes,
  queryKeys.memoryCounts,
  queryKeys.memoryLists,
];

export function createQueryClient(): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      // With networkMode "always" an offline request fails visibly instead of pausing.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
  PERSISTED_KEYS.forEach((key) => client.setQueryDefaults(key, { gcTime: Infinity }));
  return client;
}

function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  return state.data !== undefined && PERSISTED_KEYS.some(([name]) => name === queryKey[0]);
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, PERSISTED_PAGE_COUNT),
  };
}

/** Stores each query as a stale success, so that it is shown at launch and then refetched. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Encrypts the cache under the device key. The library removes a cache that cannot be decrypted. */
export function createPersister(
  services: Pick<Services, 'cipher' | 'secureStorage' | 'storage'>,
): Persister {
  const vault = createVault(services);
  return createAsyncStoragePersister({
    storage: services.storage,
    key: 'queryCache',
    serialize: (client) => vault.seal(serializeClient(client)),
    deserialize: async (sealed) => JSON.parse(await vault.open(sealed)),
  });
}

/** The buster names the account, so one account's cache is never restored for another. */
export function createPersistOptions(
  persister: Persister,
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister,
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  };
}
