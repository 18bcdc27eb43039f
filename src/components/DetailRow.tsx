import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorToken;
  isTotal?: boolean;
}

export function DetailRow({
  label,
  value,
  valueColor,
  isTotal = false,
}: DetailRowProps): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4">
      <Text variant={isTotal ? 'subheading' : 'body'} color={isTotal ? 'text' : 'secondary'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'body'} color={valueColor} className="shrink">
        {value}
      </Text>
    </View>
  );
}
