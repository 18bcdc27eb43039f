import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { toneStyles, type Tone } from '../theme/tones';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({
  title,
  count,
  tone = 'primary',
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1">
      <View className="shrink flex-row items-center gap-2">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        {count !== undefined && (
          <View className="min-w-6 items-center rounded-full border border-border bg-surface px-2 py-0.5">
            <Text variant="micro" weight="semibold" color={toneStyles[tone].color}>
              {count}
            </Text>
          </View>
        )}
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="-my-2.5 min-h-11 justify-center active:opacity-60"
        >
          <Text variant="caption" weight="medium" color="accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
