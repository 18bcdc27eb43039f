import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '../../components/Band';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useMessages } from '../../hooks/useMessages';
import { useThread, type Thread } from '../../hooks/useThreads';
import type { ScreenProps } from '../../navigation/types';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import type { MessageRow } from './messageRows';
import { FailedMessageSheet, ReceivedMessageSheet } from './MessageSheets';
import { MessageSkeleton } from './MessageSkeleton';
import { ThreadContextCard } from './ThreadContextCard';

function ChatFooter({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation('errors');
  if (thread.sendRefusal) return <Band tone="neutral" icon={Lock} text={t(thread.sendRefusal)} />;
  // The key keeps a draft from following a link into another thread.
  return <Composer key={`${thread.needId} ${thread.providerId}`} thread={thread} />;
}

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation('chat');
  const threadQuery = useThread(route.params);
  const messagesQuery = useMessages(route.params);
  const [selectedRow, setSelectedRow] = useState<MessageRow | null>(null);
  const closeSheet = (): void => setSelectedRow(null);
  const thread = threadQuery.data;

  return (
    <Screen
      header={thread ? <ChatHeader thread={thread} /> : <StackHeader title={t('title')} />}
      footer={thread && <ChatFooter thread={thread} />}
      offlineMessage={thread && t('offline')}
    >
      <QueryView query={threadQuery} skeleton={<MessageSkeleton />}>
        {(loadedThread) => (
          <>
            <ThreadContextCard thread={loadedThread} />
            <MessageList thread={loadedThread} query={messagesQuery} onSelect={setSelectedRow} />
          </>
        )}
      </QueryView>
      {selectedRow?.status === 'failed' && (
        <FailedMessageSheet
          row={selectedRow}
          canRetry={!thread?.sendRefusal}
          onClose={closeSheet}
        />
      )}
      {selectedRow?.status === 'received' && thread && (
        <ReceivedMessageSheet
          row={selectedRow}
          senderId={thread.otherParty.id}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
