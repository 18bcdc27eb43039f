import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import type { Earnings } from '../../hooks/useEarnings';
import { useFormatters } from '../../hooks/useFormatters';

interface EarningsCardProps {
  earnings: Earnings;
  onPress?: () => void;
}

export function EarningsCard({ earnings, onPress }: EarningsCardProps): ReactElement {
  const { t } = useTranslation('payment');
  const { formatMoney } = useFormatters();
  const amount = formatMoney(earnings.paidThisMonthCents);
  const percent = earnings.winRatePercent;
  return (
    <Card onPress={onPress} accessibilityLabel={onPress && t('earnings.summaryLabel', { amount })}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={Wallet} tone="success" />
        <View accessible className="flex-1">
          <Text variant="caption" color="secondary">
            {t('earnings.paidThisMonth')}
          </Text>
          <Text variant="title">{amount}</Text>
        </View>
        {onPress && <Icon icon={ChevronRight} color="secondary" />}
      </View>
      <Divider />
      <StatRow
        stats={[
          {
            value: formatMoney(earnings.awaitingPaymentCents),
            label: t('earnings.awaitingPayment'),
          },
          {
            value: percent === null ? '–' : t('earnings.percent', { percent }),
            label: t('earnings.winRate'),
          },
        ]}
      />
    </Card>
  );
}
