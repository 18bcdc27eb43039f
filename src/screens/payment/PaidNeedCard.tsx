import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { CategoryTile } from '../../components/CategoryTile';
import { Text } from '../../components/Text';
import type { PaidNeed } from '../../hooks/useEarnings';
import { useFormatters } from '../../hooks/useFormatters';
import { useNeedTitle } from '../../hooks/useNeedTitle';

export const PaidNeedCard = memo(function PaidNeedCard({ need }: { need: PaidNeed }): ReactElement {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const { formatMoney, formatDate } = useFormatters();
  const getNeedTitle = useNeedTitle();
  const title = getNeedTitle(need);
  const amount = formatMoney(need.amountCents);
  const date = formatDate(need.paidAt);
  return (
    <Card
      className="flex-row items-center"
      accessibilityLabel={t('earnings.paidNeedLabel', { title, amount, date })}
      onPress={() => navigation.navigate('Receipt', { needId: need.id })}
    >
      <CategoryTile category={need.category} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="caption" color="secondary">
            {date}
          </Text>
          <Text variant="subheading" weight="bold" color="success">
            {amount}
          </Text>
        </View>
      </View>
    </Card>
  );
});
