import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Message, ThreadKey } from './chatQueue';
import { refreshQueries, runWhenIdle } from './queryRefresh';

type MessagePages = InfiniteData<{ items: Message[]; nextCursor: string | null }>;

interface ReadReceipt extends ThreadKey {
  readerId: string;
  sequence: number;
  readAt: string;
}

export const threadKeys = {
  list: ['threads', 'list'],
  ofNeed: (needId: string): QueryKey => ['threads', needId],
  detail: ({ needId, providerId }: ThreadKey): QueryKey => [
    'threads',
    needId,
    providerId,
    'detail',
  ],
  messages: ({ needId, providerId }: ThreadKey): QueryKey => [
    'threads',
    needId,
    providerId,
    'messages',
  ],
};

/** Applies update now, and again after a request in flight, whose response would undo it. */
function updateMessages(
  queryClient: QueryClient,
  thread: ThreadKey,
  update: (items: Message[], pageIndex: number, data: MessagePages) => Message[],
): void {
  const queryKey = threadKeys.messages(thread);
  const query = queryClient.getQueryCache().find({ queryKey });
  const applyUpdate = (): void =>
    void queryClient.setQueryData<MessagePages>(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page, index) => ({
            ...page,
            items: update(page.items, index, data),
          })),
        },
    );
  applyUpdate();
  if (query && query.state.fetchStatus !== 'idle') runWhenIdle(queryClient, query, applyUpdate);
}

export function addMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = threadKeys.messages(message);
  const newestSequence =
    queryClient.getQueryData<MessagePages>(queryKey)?.pages[0]?.items[0]?.sequence;

  updateMessages(queryClient, message, (items, pageIndex, { pages }) => {
    const isKnown = pages.some((page) => page.items.some(({ id }) => id === message.id));
    if (pageIndex > 0 || isKnown) return items;
    return [message, ...items].sort((first, second) => second.sequence - first.sequence);
  });
  // Sequences have no gaps, so a gap means that a message was missed.
  if (message.sequence > (newestSequence ?? 0) + 1) refreshQueries(queryClient, { queryKey });
  refreshQueries(queryClient, { queryKey: threadKeys.list });
}

export function applyReadReceipt(queryClient: QueryClient, receipt: ReadReceipt): void {
  const { readerId, sequence, readAt } = receipt;
  updateMessages(queryClient, receipt, (items) =>
    items.map((message) =>
      message.senderId !== readerId && message.sequence <= sequence && !message.readAt
        ? { ...message, readAt }
        : message,
    ),
  );
}
