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
          <Text variant="micro" color={read ? 'secondary' : 'accent'} className="pt-0.5">
            {time}
          </Text>
        </View>
        <View className="w-2.5 pt-1.5">
          {!read && <View className="h-2.5 w-2.5 rounded-full bg-accent" />}
        </View>
      </View>
      {note ? <Band tone="neutral" text={t('supportNote', { note })} /> : null}
    </Card>
  );
});
