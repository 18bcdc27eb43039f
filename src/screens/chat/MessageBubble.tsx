import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { ColorToken } from '../../theme/colors';
import { DaySeparator } from './DaySeparator';
import type { MessageRow, MessageStatus } from './messageRows';

interface BubbleStyle {
  className: string;
  bodyColor: ColorToken;
  markColor: ColorToken;
  icon?: LucideIcon;
}

const sentStyle = {
  className: 'border-primary bg-primary',
  bodyColor: 'white',
  markColor: 'white',
} as const;

const bubbleStyles: Record<MessageStatus, BubbleStyle> = {
  received: { className: 'border-surface bg-surface', bodyColor: 'text', markColor: 'secondary' },
  queued: {
    className: 'border-accent bg-primaryTint',
    bodyColor: 'text',
    markColor: 'secondary',
    icon: Clock,
  },
  failed: {
    className: 'border-danger bg-dangerTint',
    bodyColor: 'text',
    markColor: 'danger',
    icon: CircleAlert,
  },
  sent: { ...sentStyle, icon: Check },
  read: { ...sentStyle, icon: CheckCheck },
};

interface MessageBubbleProps extends MessageRow {
  /** Opens the actions of a received or failed message. */
  onSelect: (row: MessageRow) => void;
}

export const MessageBubble = memo(function MessageBubble({
  onSelect,
  ...row
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormatters();
  const { body, isHidden, status, isFirstOfDay } = row;
  const { className, bodyColor, markColor, icon } = bubbleStyles[status];
  const isReceived = status === 'received';
  const text = body || t(isHidden ? 'message.hidden' : 'message.erased');
  const time = formatTime(row.time);
  const mark = status === 'queued' || status === 'failed' ? t(`mark.${status}`) : time;
  const hasActions = status === 'failed' || (isReceived && body !== '');
  const selectRow = hasActions ? () => onSelect(row) : undefined;

  return (
    <View className="pt-2">
      {isFirstOfDay && <DaySeparator time={row.time} />}
      <Pressable
        role={hasActions ? 'button' : undefined}
        aria-label={t(`messageLabel.${status}`, { text, time })}
        onPress={selectRow}
        onLongPress={selectRow}
        className={clsx(
          'max-w-[82%] gap-0.5 rounded-card border px-3 py-2',
          isReceived ? 'self-start rounded-bl' : 'self-end rounded-br',
          hasActions ? 'active:opacity-70' : 'active:opacity-100',
          className,
        )}
      >
        <Text color={body ? bodyColor : markColor}>{text}</Text>
        <View className={clsx('flex-row items-center gap-1', !isReceived && 'justify-end')}>
          <Text variant="micro" weight="regular" color={markColor} className="shrink">
            {mark}
          </Text>
          {icon && <Icon icon={icon} size={14} color={markColor} />}
        </View>
      </Pressable>
    </View>
  );
});
