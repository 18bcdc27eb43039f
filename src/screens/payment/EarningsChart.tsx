import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import type { Earnings } from '../../hooks/useEarnings';
import { useFormatters } from '../../hooks/useFormatters';

interface MonthRowProps {
  month: string;
  amountCents: number;
  maxCents: number;
  isCurrent: boolean;
}

// The rest of the row holds the amount, which follows the end of its bar.
const MAX_BAR_WIDTH_PERCENT = 60;

function getBarClassName(amountCents: number, isCurrent: boolean): string {
  if (amountCents === 0) return 'bg-border';
  return isCurrent ? 'bg-savings' : 'bg-accent';
}

function MonthRow({ month, amountCents, maxCents, isCurrent }: MonthRowProps): ReactElement {
  const { t } = useTranslation('payment');
  const { formatMoney, formatMonth, formatLongMonth } = useFormatters();
  const amount = formatMoney(amountCents);

  return (
    <View
      accessible
      role="img"
      aria-label={t('earnings.monthLabel', { month: formatLongMonth(month), amount })}
      className="flex-row items-center"
    >
      <Text
        variant="caption"
        color={isCurrent ? 'text' : 'secondary'}
        weight={isCurrent ? 'bold' : 'medium'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="w-12"
      >
        {formatMonth(month)}
      </Text>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View
          className={clsx('h-4 min-w-1 rounded-[4px]', getBarClassName(amountCents, isCurrent))}
          style={{ width: `${(MAX_BAR_WIDTH_PERCENT * amountCents) / maxCents}%` }}
        />
        <Text
          variant="caption"
          color={amountCents === 0 ? 'secondary' : 'text'}
          weight={amountCents === 0 ? 'regular' : 'semibold'}
        >
          {amount}
        </Text>
      </View>
    </View>
  );
}

/** One row a month, newest first like the list below it, back to the first month with a payment. */
export function EarningsChart({ months }: Pick<Earnings, 'months'>): ReactElement {
  const { t } = useTranslation('payment');
  const { formatMoney } = useFormatters();
  const amountsCents = months.map((month) => month.amountCents);
  const totalCents = amountsCents.reduce((sum, amountCents) => sum + amountCents, 0);
  const maxCents = Math.max(1, ...amountsCents);
  const firstPaidIndex = amountsCents.findIndex((amountCents) => amountCents > 0);
  const visibleMonths = months.slice(firstPaidIndex).reverse();

  return (
    <Card>
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View accessible>
          <Text variant="caption" color="secondary">
            {t('earnings.lastMonths')}
          </Text>
          <Text variant="heading">{formatMoney(totalCents)}</Text>
        </View>
        <Pill tone="success" label={t('earnings.noCommission')} />
      </View>
      <View className="gap-2">
        {visibleMonths.map(({ month, amountCents }, index) => (
          <MonthRow
            key={month}
            month={month}
            amountCents={amountCents}
            maxCents={maxCents}
            isCurrent={index === 0}
          />
        ))}
      </View>
    </Card>
  );
}
