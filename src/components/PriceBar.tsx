import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { Text } from './Text';

interface PriceBarProps {
  budgetCents: number;
  amountsCents: readonly number[];
  /** The viewing provider's own quote, drawn in the primary colour. */
  ownAmountCents?: number | null;
  lowestLabel?: 'from' | 'lowest';
}

function getOffset(amountCents: number, budgetCents: number): DimensionValue {
  return `${Math.min(100, (amountCents * 100) / budgetCents)}%`;
}

function QuoteDot({ left, className }: { left: DimensionValue; className: string }): ReactElement {
  return (
    <View
      className={clsx(
        'absolute -ml-[9px] h-[18px] w-[18px] rounded-full border-[3px] border-surface',
        className,
      )}
      style={{ left }}
    />
  );
}

/** A scale from zero to the budget: each quote is a dot, and the lowest one's saving is green. */
export function PriceBar({
  budgetCents,
  amountsCents,
  ownAmountCents = null,
  lowestLabel = 'from',
}: PriceBarProps): ReactElement {
  const { t } = useTranslation('common');
  const { formatMoney } = useFormatters();
  const [lowestCents, ...higherAmountsCents] = [...new Set(amountsCents)].sort(
    (first, second) => first - second,
  );

  return (
    <View accessible className="gap-1.5">
      <View className="h-5 justify-center">
        <View className="h-2 rounded-l-full bg-border" />
        {lowestCents !== undefined && (
          <View
            className="absolute right-0 top-1.5 h-2 bg-savings"
            style={{ left: getOffset(lowestCents, budgetCents) }}
          />
        )}
        <View className="absolute right-0 top-0 h-5 w-[3px] rounded-full bg-text" />
        <View className="absolute left-0 right-0 top-px">
          {higherAmountsCents.map((amountCents) => (
            <QuoteDot
              key={amountCents}
              left={getOffset(amountCents, budgetCents)}
              className="bg-inputBorder"
            />
          ))}
          {lowestCents !== undefined && (
            <QuoteDot left={getOffset(lowestCents, budgetCents)} className="bg-success" />
          )}
          {ownAmountCents !== null && (
            <QuoteDot left={getOffset(ownAmountCents, budgetCents)} className="bg-accent" />
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {lowestCents === undefined ? (
          <Text variant="caption" color="secondary">
            {t('priceBar.noQuotes')}
          </Text>
        ) : (
          <View className="flex-row items-center gap-1.5">
            <View className="h-2.5 w-2.5 rounded-full bg-success" />
            <Text variant="caption" weight="semibold" color="success">
              {t(`priceBar.${lowestLabel}`, { amount: formatMoney(lowestCents) })}
            </Text>
          </View>
        )}
        <Text variant="caption" color="secondary">
          {t('priceBar.budget', { amount: formatMoney(budgetCents) })}
        </Text>
      </View>
    </View>
  );
}
