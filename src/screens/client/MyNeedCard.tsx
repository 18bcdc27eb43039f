import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Band } from '../../components/Band';
import { Card } from '../../components/Card';
import { CategoryTile } from '../../components/CategoryTile';
import { Icon } from '../../components/Icon';
import { PriceBar } from '../../components/PriceBar';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { MyNeed } from '../../hooks/useNeeds';
import { useNeedTitle } from '../../hooks/useNeedTitle';
import { useNow } from '../../hooks/useNow';
import { needStatusTones } from '../../theme/statusTones';

function NeedCaption({ need }: { need: MyNeed }): ReactElement {
  const { t } = useTranslation(['needs', 'common']);
  const { formatMoney, formatTimeUntil, formatDate } = useFormatters();
  const quoteCount = need.quoteAmountsCents.length;

  if (need.status === 'open') {
    return (
      <Text variant="caption" color="secondary">
        {quoteCount === 0 ? (
          need.regionName
        ) : (
          <Text variant="caption" weight="semibold" color="accent">
            {t('common:quoteCount', { count: quoteCount })}
          </Text>
        )}
        {` · ${t('list.endsIn', { duration: formatTimeUntil(need.deadline) })}`}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="secondary">
      {need.awardedAmountCents === null
        ? `${need.regionName} · ${formatDate(need.createdAt)}`
        : `${need.providerName ?? t('common:deletedUser')} · ${formatMoney(need.awardedAmountCents)}`}
    </Text>
  );
}

function NeedProgress({ need }: { need: MyNeed }): ReactElement {
  const { t } = useTranslation('needs');
  const { formatMoney, formatTimeUntil } = useFormatters();

  if (need.suggestsHigherBudget) {
    return <Band tone="primary" icon={TrendingUp} text={t('list.noQuotes')} />;
  }
  if (need.status === 'open') {
    return <PriceBar budgetCents={need.budgetCents} amountsCents={need.quoteAmountsCents} />;
  }
  if (need.autoCompleteAt !== null) {
    const duration = formatTimeUntil(need.autoCompleteAt);
    return <Band tone="warning" icon={Check} text={t('list.confirmWithin', { duration })} />;
  }
  if (need.status === 'completed' && need.awardedAmountCents !== null) {
    const amount = formatMoney(need.awardedAmountCents);
    return <Band tone="warning" icon={CreditCard} text={t('list.payNow', { amount })} />;
  }
  const hasSavings =
    need.status !== 'cancelled' && need.status !== 'disputed' && Boolean(need.savingsPercent);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <StatusPill kind="need" status={need.status} />
      {hasSavings && (
        <Text variant="caption" weight="semibold" color="success">
          {t('list.saved', { percent: need.savingsPercent })}
        </Text>
      )}
    </View>
  );
}

export const MyNeedCard = memo(function MyNeedCard({ need }: { need: MyNeed }): ReactElement {
  const navigation = useNavigation();
  const getNeedTitle = useNeedTitle();
  // Keeps the time left current.
  useNow();
  return (
    <Card
      stripTone={needStatusTones[need.status]}
      onPress={() => navigation.navigate('NeedDetail', { needId: need.id })}
    >
      <View className="flex-row items-center gap-3">
        <CategoryTile category={need.category} />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {getNeedTitle(need)}
          </Text>
          <NeedCaption need={need} />
        </View>
        <Icon icon={ChevronRight} color="secondary" />
      </View>
      <NeedProgress need={need} />
    </Card>
  );
});
