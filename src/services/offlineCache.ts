import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getAccountStorageKey } from './accountStorage';
import { hasErrorCode } from './apiError';

type StoredQuery = DehydratedState['queries'][number];

export interface OfflineCache {
  /** Loads the stored queries into the query client. Never rejects. */
  restore: () => Promise<void>;
  /** Stores every later change, until the returned function is called. */
  startSaving: () => () => void;
}

const maxAgeMs = 30 * 24 * 60 * 60 * 1000;
// Android cannot read an entry above about 2 MB, and a Greek character takes two bytes.
export const maxCacheLength = 800_000;

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Data survives a failed refetch, unless the failure says that the resource is gone. */
function shouldStoreQuery({ state, meta }: Query): boolean {
  return (
    state.data !== undefined &&
    meta?.isPersisted !== false &&
    !hasErrorCode(state.error, 'not_found')
  );
}

/** Keeps the first page, drops a failed refetch's error, and marks the data for refetching. */
function toStoredQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPagedData(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data,
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Serialises the most recently updated queries that fit in maxCacheLength. */
function serializeClient(client: PersistedClient): string {
  let totalLength = 0;
  const queries = client.clientState.queries
    .map(toStoredQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      totalLength += JSON.stringify(query).length;
      return totalLength <= maxCacheLength;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createOfflineCache(queryClient: QueryClient, userId: string): OfflineCache {
  let isSaving = false;
  const persister = createAsyncStoragePersister({
    key: getAccountStorageKey(userId, 'queries'),
    serialize: serializeClient,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so the last one can arrive after sign-out has removed the entry.
      setItem: (key, value) => (isSaving ? AsyncStorage.setItem(key, value) : undefined),
    },
  });
  // Another app version may expect other response shapes.
  const options = { queryClient, persister, buster: Constants.expoConfig?.version };

  return {
    restore: () =>
      persistQueryClientRestore({ ...options, maxAge: maxAgeMs }).catch(() => undefined),
    startSaving: () => {
      isSaving = true;
      const unsubscribe = persistQueryClientSubscribe({
        ...options,
        dehydrateOptions: { shouldDehydrateQuery: shouldStoreQuery },
      });
      return () => {
        isSaving = false;
        unsubscribe();
      };
    },
  };
}
