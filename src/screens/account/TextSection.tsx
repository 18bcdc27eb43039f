import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/tones';

interface TextSectionProps {
  icon: LucideIcon;
  title: string;
  text: string;
  tone?: Tone;
  children?: ReactNode;
}

export function TextSection({ icon, title, text, tone, children }: TextSectionProps): ReactElement {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} size="small" />
        <Text role="heading" variant="subheading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text color="secondary">{text}</Text>
      {children}
    </Card>
  );
}
