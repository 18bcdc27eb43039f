import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface StatRowProps {
  stats: readonly { value: string; label: string }[];
}

export function StatRow({ stats }: StatRowProps): ReactElement {
  return (
    <View className="flex-row">
      {stats.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          className={clsx('flex-1 items-center px-1', index > 0 && 'border-l border-border')}
        >
          <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="secondary" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
