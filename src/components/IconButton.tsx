import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';

const variants = {
  neutral: { className: 'bg-background', color: 'text' },
  tint: { className: 'bg-primaryTint', color: 'accent' },
  primary: { className: 'bg-primary', color: 'white' },
  plain: { className: 'bg-transparent', color: 'secondary' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers in place of the icon and the badge. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        variants[variant].className,
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} color={variants[variant].color} />
      <View className="absolute -right-1 -top-1">
        <CountBadge count={badgeCount} />
      </View>
    </Pressable>
  );
}
