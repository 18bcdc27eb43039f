import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

interface HeadlineAmountProps {
  label: string;
  amountCents: number;
  /** Drawn at the end of the amount's row. */
  children?: ReactNode;
}

export function HeadlineAmount({
  label,
  amountCents,
  children,
}: HeadlineAmountProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <View accessible>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="display">{formatMoney(amountCents)}</Text>
        {children}
      </View>
    </View>
  );
}
