import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, actions, children }: TabHeaderProps): ReactElement {
  return (
    <View className="gap-3 px-4 pb-3 pt-2">
      <View className="min-h-11 flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {actions ? <View className="flex-row gap-2">{actions}</View> : null}
      </View>
      {children}
    </View>
  );
}
