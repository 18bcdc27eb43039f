import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface HeroCardProps {
  title: string;
  message: string;
  /** Decorative. It is drawn beside the title. */
  illustration: ReactElement;
  children?: ReactNode;
}

export function HeroCard({ title, message, illustration, children }: HeroCardProps): ReactElement {
  return (
    <View className="gap-3 overflow-hidden rounded-card bg-primary p-4">
      <View className="absolute -right-12 -top-20 h-40 w-40 rounded-full bg-overlay" />
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="heading" color="white" className="flex-1">
          {title}
        </Text>
        <View aria-hidden>{illustration}</View>
      </View>
      <Text color="white">{message}</Text>
      {children}
    </View>
  );
}
