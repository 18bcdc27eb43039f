import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../contexts/ApiContext';
import type { ResponseBody, Schemas } from '../services/apiTypes';
import { threadKeys } from '../services/live/chatCache';
import type { ThreadKey } from '../services/live/chatQueue';
import { getPageItems, usePagedQuery, type Page, type PagedQuery } from './usePagedQuery';

export type Thread = Schemas['Thread'];
export type ThreadSummary = Schemas['ThreadSummary'];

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

export function useThread(thread: ThreadKey): UseQueryResult<Thread> {
  const api = useApi();
  const queryClient = useQueryClient();
  const path = { id: thread.needId, providerId: thread.providerId };
  return useQuery<Thread>({
    queryKey: threadKeys.detail(thread),
    queryFn: ({ signal }) => api.get('/needs/{id}/threads/{providerId}', { path, signal }),
    // With its row of the list, a chat that was never opened can still be written in offline.
    placeholderData: () => {
      const list = queryClient.getQueryData<InfiniteData<Page<ThreadSummary>>>(threadKeys.list);
      const summary = getPageItems(list).find(
        ({ needId, providerId }) => needId === thread.needId && providerId === thread.providerId,
      );
      return summary && { ...summary, isLowestQuote: false, visit: null, sendRefusal: null };
    },
  });
}
