import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

interface SavingsCardProps {
  budgetCents: number;
  amountCents: number;
  savingsPercent: number;
}

export function SavingsCard({
  budgetCents,
  amountCents,
  savingsPercent,
}: SavingsCardProps): ReactElement {
  const { t } = useTranslation('needs');
  const { formatMoney } = useFormatters();
  const hasSavings = savingsPercent > 0;

  return (
    <View
      accessible
      className="flex-row flex-wrap items-end justify-between gap-x-3 overflow-hidden rounded-card bg-successFill p-4"
    >
      <View className="absolute -right-8 -top-12 h-40 w-40 rounded-full bg-overlay" />
      <View>
        <Text variant="caption" color="white">
          {t(hasSavings ? 'detail.saved' : 'detail.agreedPrice')}
        </Text>
        <Text variant="display" color="white">
          {hasSavings ? `${savingsPercent}%` : formatMoney(amountCents)}
        </Text>
      </View>
      <View className="items-end">
        {hasSavings && (
          <Text variant="title" color="white">
            {formatMoney(amountCents)}
          </Text>
        )}
        <Text variant="caption" color="white">
          {t('detail.ofBudget', { amount: formatMoney(budgetCents) })}
        </Text>
      </View>
    </View>
  );
}
