import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { getSelectionProps, type SelectionRole } from './selectionProps';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  role?: SelectionRole;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'button',
}: ChipProps): ReactElement {
  const color = isSelected ? 'white' : 'text';
  // The chip is 36 high inside a touch target of 44.
  return (
    <Pressable
      {...getSelectionProps(role, isSelected)}
      aria-label={label}
      onPress={() => onPress()}
      className="py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="caption" weight="medium" color={color}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
