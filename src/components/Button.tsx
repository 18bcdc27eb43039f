import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

export type ButtonVariant =
  'primary' | 'secondary' | 'outline' | 'ghost' | 'link' | 'danger' | 'dangerGhost';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  /** In place of `icon`, for a mark with colours of its own. */
  leading?: ReactElement;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

const variants: Record<ButtonVariant, { className?: string; color: ColorToken }> = {
  primary: { className: 'bg-primary', color: 'white' },
  secondary: { className: 'bg-primaryTint', color: 'accent' },
  outline: { className: 'border border-inputBorder bg-surface', color: 'text' },
  ghost: { color: 'secondary' },
  link: { color: 'accent' },
  danger: { className: 'bg-dangerFill', color: 'white' },
  dangerGhost: { color: 'danger' },
};

const sizes = {
  large: { className: 'min-h-[52px] px-4', textVariant: 'subheading' },
  small: { className: 'min-h-11 px-3', textVariant: 'body' },
} as const;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  leading,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className,
}: ButtonProps): ReactElement {
  const { className: variantClassName, color } = variants[variant];
  const iconElement = icon ? <Icon icon={icon} size={18} color={color} /> : leading;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70',
        variantClassName,
        sizes[size].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading ? <Spinner color={color} /> : iconElement}
      <Text
        variant={sizes[size].textVariant}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
