import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { useApi } from '../contexts/ApiContext';
import { useSession } from '../contexts/AuthContext';
import { useLive } from '../contexts/LiveContext';
import { threadKeys } from '../services/live/chatCache';
import type { Message, QueuedMessage, ThreadKey } from '../services/live/chatQueue';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type { Message, QueuedMessage, ThreadKey };

const pageSize = 50;

const subscribeToFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);
const getIsAppActive = (): boolean => focusManager.isFocused();

/** Newest first. */
export function useMessages(thread: ThreadKey): PagedQuery<Message> {
  const api = useApi();
  const path = { id: thread.needId, providerId: thread.providerId };
  return usePagedQuery({
    queryKey: threadKeys.messages(thread),
    fetchPage: (cursor, signal) =>
      api.get('/needs/{id}/threads/{providerId}/messages', {
        path,
        query: { cursor, limit: pageSize },
        signal,
      }),
    // A live message marks the cache as fresh, although earlier ones may be missing from it.
    staleTime: 0,
  });
}

/** Oldest first. */
export function useQueuedMessages({ needId, providerId }: ThreadKey): QueuedMessage[] {
  const { chatQueue } = useLive();
  const messages = useSyncExternalStore(chatQueue.subscribe, chatQueue.getMessages);
  return useMemo(
    () =>
      messages.filter((message) => message.needId === needId && message.providerId === providerId),
    [messages, needId, providerId],
  );
}

/** Reports messages, which are newest first, as read while the user can see them. */
export function useReadReceipts(
  { needId, providerId }: ThreadKey,
  messages: Message[],
  isScreenFocused: boolean,
): void {
  const { socket } = useLive();
  const { user } = useSession();
  const isConnected = useSyncExternalStore(socket.subscribe, () => socket.isConnected);
  const isAppActive = useSyncExternalStore(subscribeToFocus, getIsAppActive);
  const canReport = isScreenFocused && isAppActive && isConnected;
  const sequence = messages.find(
    ({ senderId, readAt }) => senderId !== user.id && !readAt,
  )?.sequence;

  useEffect(() => {
    if (canReport && sequence) {
      socket.send({ type: 'message.read', payload: { needId, providerId, sequence } });
    }
  }, [socket, canReport, needId, providerId, sequence]);
}
