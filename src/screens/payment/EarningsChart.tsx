import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import type { Earnings } from '../../hooks/useEarnings';
import { useFormatters } from '../../hooks/useFormatters';

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;

function getBarClassName(amountCents: number, isCurrent: boolean): string {
  if (amountCents === 0) return 'bg-border';
  return isCurrent ? 'bg-savings' : 'bg-accent';
}

export function EarningsChart({ months }: Pick<Earnings, 'months'>): ReactElement {
  const { t } = useTranslation('payment');
  const { formatMoney, formatMonth, formatLongMonth } = useFormatters();
  const amountsCents = months.map((month) => month.amountCents);
  const totalCents = amountsCents.reduce((sum, amountCents) => sum + amountCents, 0);
  const maxCents = Math.max(1, ...amountsCents);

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
      <View className="gap-0.5">
        <Text aria-hidden variant="micro" color="secondary">
          {formatMoney(maxCents)}
        </Text>
        <View className="flex-row gap-1.5 border-t border-border">
          {months.map(({ month, amountCents }, index) => {
            const isCurrent = index === months.length - 1;
            const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * amountCents) / maxCents);
            return (
              <View
                key={month}
                accessible
                role="img"
                aria-label={t('earnings.monthLabel', {
                  month: formatLongMonth(month),
                  amount: formatMoney(amountCents),
                })}
                className="flex-1 items-center gap-1.5"
              >
                <View className="w-full justify-end" style={{ height: MAX_BAR_HEIGHT }}>
                  <View
                    className={clsx('rounded-[4px]', getBarClassName(amountCents, isCurrent))}
                    style={{ height }}
                  />
                </View>
                {/* Twelve month names do not fit a narrow screen, so every second one is shown. */}
                {index % 2 === 1 && (
                  <View className="w-11 items-center">
                    <Text
                      variant="micro"
                      color={isCurrent ? 'text' : 'secondary'}
                      weight={isCurrent ? 'bold' : 'medium'}
                      numberOfLines={1}
                      maxFontSizeMultiplier={1.2}
                    >
                      {formatMonth(month)}
                    </Text>
                  </View>
                )}
              </View>
            );
          })}
        </View>
      </View>
    </Card>
  );
}
