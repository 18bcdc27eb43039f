import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-badge px-1.5">
      <Text variant="micro" weight="bold" color="white" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
