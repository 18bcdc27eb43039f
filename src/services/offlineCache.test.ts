import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { getAccountStorageKey } from './accountStorage';
import { ApiError } from './apiError';
import { createOfflineCache, maxCacheLength } from './offlineCache';
import { createQueryClient } from './queryClient';

const queryKey = ['needs'];

/** Runs changeQueries in one launch of the app, and waits until the cache is written. */
async function saveQueries(changeQueries: (queryClient: QueryClient) => unknown): Promise<void> {
  const queryClient = createQueryClient();
  const stopSaving = createOfflineCache(queryClient, 'eleni').startSaving();
  await changeQueries(queryClient);
  await jest.runAllTimersAsync();
  stopSaving();
}

async function restoreQueries(userId = 'eleni'): Promise<QueryClient> {
  const queryClient = createQueryClient();
  await createOfflineCache(queryClient, userId).restore();
  return queryClient;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('restores a query after a restart', async () => {
  await saveQueries((client) => client.setQueryData(queryKey, 'cached'));
  expect((await restoreQueries()).getQueryData(queryKey)).toBe('cached');
});

it('marks a restored query for refetching', async () => {
  await saveQueries((client) => client.setQueryData(queryKey, 'cached'));
  expect((await restoreQueries()).getQueryState(queryKey)?.isInvalidated).toBe(true);
});

it('restores nothing for another user', async () => {
  await saveQueries((client) => client.setQueryData(queryKey, 'cached'));
  expect((await restoreQueries('nikos')).getQueryData(queryKey)).toBeUndefined();
});

it('keeps the data of a query whose refetch failed', async () => {
  await saveQueries(async (client) => {
    client.setQueryData(queryKey, 'cached');
    await client.prefetchQuery({
      queryKey,
      queryFn: () => Promise.reject(new Error('500')),
      staleTime: 0,
    });
  });
  expect((await restoreQueries()).getQueryState(queryKey)).toMatchObject({
    data: 'cached',
    status: 'success',
  });
});

it('omits a resource that the server reports as gone', async () => {
  await saveQueries(async (client) => {
    client.setQueryData(queryKey, 'cached');
    await client.prefetchQuery({
      queryKey,
      queryFn: () => Promise.reject(new ApiError({ code: 'not_found', status: 404 })),
      staleTime: 0,
    });
  });
  expect((await restoreQueries()).getQueryData(queryKey)).toBeUndefined();
});

it('keeps only the first page of a list', async () => {
  await saveQueries((client) =>
    client.setQueryData(queryKey, { pages: ['first', 'second'], pageParams: [null, 'cursor'] }),
  );
  expect((await restoreQueries()).getQueryData(queryKey)).toEqual({
    pages: ['first'],
    pageParams: [null],
  });
});

it('omits a query that opts out', async () => {
  await saveQueries((client) =>
    client.prefetchQuery({ queryKey, queryFn: () => 'search', meta: { isPersisted: false } }),
  );
  expect((await restoreQueries()).getQueryData(queryKey)).toBeUndefined();
});

it('drops the oldest queries beyond the size limit', async () => {
  const largeData = 'x'.repeat(maxCacheLength * 0.6);
  await saveQueries((client) => {
    client.setQueryData(['older'], largeData, { updatedAt: 1 });
    client.setQueryData(['newer'], largeData, { updatedAt: 2 });
  });
  const queries = (await restoreQueries()).getQueryCache().getAll();
  expect(queries.map((query) => query.queryKey)).toEqual([['newer']]);
});

it('writes nothing after it has stopped', async () => {
  const queryClient = createQueryClient();
  const stopSaving = createOfflineCache(queryClient, 'eleni').startSaving();
  queryClient.setQueryData(queryKey, 'cached');

  stopSaving();
  await jest.runAllTimersAsync();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('discards a corrupt entry', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await AsyncStorage.setItem(getAccountStorageKey('eleni', 'queries'), '{');

  await restoreQueries();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
