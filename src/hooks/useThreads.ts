import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../contexts/ApiContext';
import type { ResponseBody, Schemas } from '../services/apiTypes';
import { threadKeys } from '../services/live/chatCache';
import type { ThreadKey } from '../services/live/chatQueue';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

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
  const path = { id: thread.needId, providerId: thread.providerId };
  return useQuery({
    queryKey: threadKeys.detail(thread),
    queryFn: ({ signal }) => api.get('/needs/{id}/threads/{providerId}', { path, signal }),
  });
}
