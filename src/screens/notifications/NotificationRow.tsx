import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Band } from '../../components/Band';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNeedTitle } from '../../hooks/useNeedTitle';
import type { Notification } from '../../hooks/useNotifications';
import { useNow } from '../../hooks/useNow';
import { notificationKinds } from './notificationKinds';

interface NotificationRowProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const getNeedTitle = useNeedTitle();
  const { formatRelativeTime } = useFormatters();
  // Keeps the relative time current.
  useNow();
  const { kind, needTitle, needCategory, note, read, createdAt } = notification;
  const { icon, tone } = notificationKinds[kind];
  const subject = needCategory && getNeedTitle({ title: needTitle ?? '', category: needCategory });
  const time = formatRelativeTime(createdAt);
  const label = [!read && t('unread'), t(`kind.${kind}`), subject, note, time];

  return (
    <Card
      onPress={() => onPress(notification)}
      accessibilityLabel={label.filter(Boolean).join('. ')}
    >
      <View className="flex-row gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text weight={read ? 'regular' : 'semibold'}>{t(`kind.${kind}`)}</Text>
          {subject ? (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {subject}
            </Text>
          ) : null}
          <View className="flex-row items-center gap-1.5 pt-0.5">
            {!read && <View className="h-2 w-2 rounded-full bg-accent" />}
            <Text variant="micro" color={read ? 'secondary' : 'accent'}>
              {time}
            </Text>
          </View>
        </View>
      </View>
      {note ? <Band tone="neutral" text={t('supportNote', { note })} /> : null}
    </Card>
  );
});
