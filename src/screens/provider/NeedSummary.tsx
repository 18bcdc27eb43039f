import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CategoryTile } from '../../components/CategoryTile';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNeedTitle } from '../../hooks/useNeedTitle';
import type { Standing } from '../../hooks/useQuotes';
import type { Category } from '../../theme/categories';
import { NeedLocation, type NeedLocationProps } from './NeedLocation';
import { StandingPill } from './StandingPill';
import { TimeLeft } from './TimeLeft';

interface NeedSummaryProps {
  need: NeedLocationProps & { category: Category; title: string; deadline: string };
  amountCents: number;
  amountLabel: string;
  /** Shown with the time left. Null once the provider no longer competes for the need. */
  standing: Standing | null;
}

// On a narrower screen, or with larger text, the amount would squeeze the title to a word a line.
const minWidthForAmountColumn = 350;

function SpacedRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap items-center justify-between gap-2">{children}</View>;
}

/** The content that the cards of Browse and My Quotes share. */
export function NeedSummary({
  need,
  amountCents,
  amountLabel,
  standing,
}: NeedSummaryProps): ReactElement {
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
  const standingPill = standing && <StandingPill standing={standing} />;
  const timeLeft = standing && <TimeLeft deadline={need.deadline} />;

  return (
    <>
      <View className="flex-row items-start gap-3">
        <CategoryTile category={need.category} />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading" numberOfLines={3}>
            {getNeedTitle(need)}
          </Text>
          <NeedLocation regionName={need.regionName} distanceKm={need.distanceKm} />
        </View>
        {hasAmountColumn && <View className="items-end">{amount}</View>}
      </View>
      {hasAmountColumn && standing && (
        <SpacedRow>
          {standingPill}
          {timeLeft}
        </SpacedRow>
      )}
      {!hasAmountColumn && (
        <View className="gap-2">
          <SpacedRow>
            <View className="flex-row items-baseline gap-1.5">{amount}</View>
            {timeLeft}
          </SpacedRow>
          {standingPill}
        </View>
      )}
    </>
  );
}
