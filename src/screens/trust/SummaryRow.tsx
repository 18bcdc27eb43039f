import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/tones';

interface SummaryRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

/** The head of a card: an icon tile beside a title and its explanation. */
export function SummaryRow({ icon, tone, title, message }: SummaryRowProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 justify-center gap-0.5">
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {message}
        </Text>
      </View>
    </View>
  );
}
