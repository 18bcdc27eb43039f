import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CategoryTile } from '../../components/CategoryTile';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNeedTitle } from '../../hooks/useNeedTitle';
import type { Category } from '../../theme/categories';
import { NeedLocation, type NeedLocationProps } from './NeedLocation';

interface NeedCardHeadingProps {
  need: NeedLocationProps & { category: Category; title: string };
  amountCents: number;
  amountLabel: string;
}

// On a narrower screen, or with larger text, the amount would squeeze the title to a word a line.
const minWidthForAmountColumn = 350;

export function NeedCardHeading({
  need,
  amountCents,
  amountLabel,
}: NeedCardHeadingProps): ReactElement {
  const { formatMoney } = useFormatters();
  const getNeedTitle = useNeedTitle();
  const { width, fontScale } = useWindowDimensions();
  const hasAmountColumn = width / fontScale >= minWidthForAmountColumn;
  const amount = (
    <>
      <Text variant="heading">{formatMoney(amountCents)}</Text>
      <Text variant="caption" color="secondary">
        {amountLabel}
      </Text>
    </>
  );

  return (
    <View className="flex-row items-start gap-3">
      <CategoryTile category={need.category} />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading">{getNeedTitle(need)}</Text>
        <NeedLocation regionName={need.regionName} distanceKm={need.distanceKm} />
        {!hasAmountColumn && (
          <View className="flex-row flex-wrap items-baseline gap-1.5">{amount}</View>
        )}
      </View>
      {hasAmountColumn && <View className="items-end">{amount}</View>}
    </View>
  );
}
