import { useIsFocused } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { QueryFallback } from '../../components/QueryFallback';
import { GUTTER } from '../../components/screenLayout';
import { ScrollBody } from '../../components/ScrollBody';
import { Spinner } from '../../components/Spinner';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useSession } from '../../contexts/AuthContext';
import { useQueuedMessages, useReadReceipts, type Message } from '../../hooks/useMessages';
import { getPageItems, loadNextPage, type PagedQuery } from '../../hooks/usePagedQuery';
import type { Thread } from '../../hooks/useThreads';
import { MessageBubble } from './MessageBubble';
import { createMessageRows, type MessageRow } from './messageRows';
import { MessageSkeleton } from './MessageSkeleton';

interface MessageListProps {
  thread: Thread;
  query: PagedQuery<Message>;
  onSelect: (row: MessageRow) => void;
}

// Follows new messages at the bottom, and keeps the reader's position further up.
const scrollAnchoring = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };
const contentStyle = { paddingHorizontal: GUTTER, paddingVertical: 12 };

function HistoryStatus({ query }: Pick<MessageListProps, 'query'>): ReactElement | null {
  if (!query.data) return <QueryFallback query={query} skeleton={<MessageSkeleton />} />;
  if (query.isFetchNextPageError) return <ErrorState onRetry={() => void loadNextPage(query)} />;
  if (!query.isFetchingNextPage) return null;
  return (
    <View className="py-3">
      <Spinner />
    </View>
  );
}

export function MessageList({ thread, query, onSelect }: MessageListProps): ReactElement {
  const { t } = useTranslation('chat');
  const { user } = useSession();
  const listRef = useRef<FlatList<MessageRow>>(null);
  const queuedMessages = useQueuedMessages(thread);
  const messages = useMemo(() => getPageItems(query.data), [query.data]);
  const rows = useMemo(
    () => createMessageRows(messages, queuedMessages, user.id),
    [messages, queuedMessages, user.id],
  );
  const isFocused = useIsFocused();
  useReadReceipts(thread, messages, isFocused);
  const newest = messages[0];
  const isNewestUnread = newest && newest.senderId !== user.id && !newest.readAt;
  useAnnouncement(isFocused && isNewestUnread ? newest.body : undefined);

  const lastQueuedId = queuedMessages.at(-1)?.clientMsgId;
  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastQueuedId]);

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) void loadNextPage(query);
  }

  // Offline, a thread without a last message has no history to wait for.
  const isKnownEmpty = query.isPaused && thread.lastMessage === null;
  const historyStatus = isKnownEmpty ? null : <HistoryStatus query={query} />;

  if (rows.length === 0) {
    return (
      <ScrollBody>
        {historyStatus}
        {(query.data || isKnownEmpty) && !thread.sendRefusal && (
          <EmptyState
            icon={MessagesSquare}
            title={t('start.title')}
            message={t(`start.${thread.viewerRole}`)}
          />
        )}
      </ScrollBody>
    );
  }
  // Inverted, so that the newest message stays in view when the keyboard shrinks the list.
  return (
    <FlatList
      ref={listRef}
      inverted
      aria-label={t('history')}
      data={rows}
      keyExtractor={({ listKey }) => listKey}
      renderItem={({ item }) => <MessageBubble {...item} onSelect={onSelect} />}
      ListFooterComponent={historyStatus}
      onEndReached={loadOlderMessages}
      onEndReachedThreshold={1}
      initialNumToRender={15}
      windowSize={7}
      maintainVisibleContentPosition={scrollAnchoring}
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
    />
  );
}
