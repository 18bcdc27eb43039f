import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/tones';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card isPadded={false} className="gap-4 px-5 py-6">
      <View className="items-center gap-1.5">
        <IconTile icon={icon} tone={tone} size="large" />
        <Text role="heading" variant="heading" className="mt-2 text-center">
          {title}
        </Text>
        <Text color="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}
