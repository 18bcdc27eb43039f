import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useQueuedMessages } from '../../hooks/useMessages';
import { useNow } from '../../hooks/useNow';
import type { ThreadSummary } from '../../hooks/useThreads';
import { ThreadAvatar } from './ThreadAvatar';
import { useThreadLabels } from './useThreadLabels';

function usePreview(thread: ThreadSummary): { text: string; isFailure?: boolean } {
  const { t } = useTranslation('chat');
  const { formatMoney } = useFormatters();
  const queuedMessage = useQueuedMessages(thread).at(-1);
  const { lastMessage, quote, otherParty } = thread;

  if (queuedMessage) {
    const isFailure = queuedMessage.refusalCode !== undefined;
    const { body } = queuedMessage;
    return { text: t(isFailure ? 'preview.failed' : 'preview.queued', { body }), isFailure };
  }
  if (!lastMessage) {
    return { text: quote ? t('preview.quote', { amount: formatMoney(quote.amountCents) }) : '' };
  }
  const { body, isHidden, senderId } = lastMessage;
  if (!body) return { text: t(isHidden ? 'message.hidden' : 'message.erased') };
  return { text: senderId === otherParty.id ? body : t('preview.own', { body }) };
}

export const ThreadRow = memo(function ThreadRow({
  thread,
}: {
  thread: ThreadSummary;
}): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { formatTime, formatDate } = useFormatters();
  const { title, subtitle } = useThreadLabels(thread);
  const preview = usePreview(thread);
  const { needId, providerId, lastActivityAt, unreadCount } = thread;
  const isUnread = unreadCount > 0;
  const isToday = isSameDay(lastActivityAt, useNow());
  const time = isToday ? formatTime(lastActivityAt) : formatDate(lastActivityAt);
  const previewColor = isUnread ? 'text' : 'secondary';
  const label = [
    title,
    subtitle,
    isUnread && t('unread', { count: unreadCount }),
    preview.text,
    time,
  ];

  return (
    <Card
      onPress={() => navigation.navigate('Chat', { needId, providerId })}
      accessibilityLabel={label.filter(Boolean).join('. ')}
    >
      <View className="flex-row gap-3">
        <ThreadAvatar thread={thread} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="subheading" numberOfLines={1} className="flex-1">
              {title}
            </Text>
            <Text variant="micro" color={isUnread ? 'accent' : 'secondary'}>
              {time}
            </Text>
          </View>
          <Text variant="caption" weight="medium" color="accent" numberOfLines={1}>
            {subtitle}
          </Text>
          <View className="flex-row items-center gap-2 pt-1">
            <Text
              color={preview.isFailure ? 'danger' : previewColor}
              weight={isUnread ? 'semibold' : 'regular'}
              numberOfLines={1}
              className="flex-1"
            >
              {preview.text}
            </Text>
            <CountBadge count={unreadCount} />
          </View>
        </View>
      </View>
    </Card>
  );
});
