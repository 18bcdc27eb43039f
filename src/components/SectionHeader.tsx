import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '../theme/tones';
import { Pill } from './Pill';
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
        {count !== undefined && <Pill label={String(count)} tone={tone} />}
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
