import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApi } from '../contexts/ApiContext';
import type { ResponseBody, Schemas } from '../services/apiTypes';
import { threadKeys } from '../services/live/chatCache';
import type { ThreadKey } from '../services/live/chatQueue';
import { waitWithTimeout } from '../utils/waitWithTimeout';
import { getPageItems, usePagedQuery, type Page, type PagedQuery } from './usePagedQuery';

export type Thread = Schemas['Thread'];
export type ThreadSummary = Schemas['ThreadSummary'];

const refetchTimeoutMs = 2000;

function getCachedThreads(queryClient: QueryClient): ThreadSummary[] {
  return getPageItems(queryClient.getQueryData<InfiniteData<Page<ThreadSummary>>>(threadKeys.list));
}

export function useThreads(): PagedQuery<ThreadSummary, ResponseBody<'get', '/me/threads'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: threadKeys.list,
    fetchPage: (cursor, signal) => api.get('/me/threads', { query: { cursor }, signal }),
  });
}

export function useUnreadMessageCount(): number {
  return useThreads().data?.pages[0]?.unreadCount ?? 0;
}

/** Returns a function that finds a need's most recently active thread. */
export function useFindLatestThread(): (needId: string | null) => Promise<ThreadKey | undefined> {
  const queryClient = useQueryClient();
  const { refetch } = useThreads();
  return useCallback(
    async (needId) => {
      // Offline, the refetch pauses until the connection returns, so the cache answers instead.
      await waitWithTimeout(refetch(), refetchTimeoutMs);
      return getCachedThreads(queryClient).find((thread) => thread.needId === needId);
    },
    [queryClient, refetch],
  );
}

export function useThread(thread: ThreadKey): UseQueryResult<Thread> {
  const api = useApi();
  const queryClient = useQueryClient();
  const path = { id: thread.needId, providerId: thread.providerId };
  return useQuery<Thread>({
    queryKey: threadKeys.detail(thread),
    queryFn: ({ signal }) => api.get('/needs/{id}/threads/{providerId}', { path, signal }),
    // With its row of the list, a chat that was never opened can still be written in offline.
    placeholderData: () => {
      const summary = getCachedThreads(queryClient).find(
        ({ needId, providerId }) => needId === thread.needId && providerId === thread.providerId,
      );
      return summary && { ...summary, isLowestQuote: false, visit: null, sendRefusal: null };
    },
  });
}
