import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/tones';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface RowContentProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  description?: string;
}

/** The layout that list, switch and radio rows share. `children` go at the end of the row. */
export function RowContent({
  label,
  icon,
  tone,
  description,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-3">
      {icon && <IconTile icon={icon} tone={tone} size="small" />}
      <View className="flex-1">
        <Text weight="medium" color={tone === 'danger' ? 'danger' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
