import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Pill } from '../../components/Pill';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useIsBoostAvailable } from '../../hooks/useBoost';
import { useFormatters } from '../../hooks/useFormatters';
import type { NeedDetail } from '../../hooks/useNeeds';
import type { Quote } from '../../hooks/useQuotes';

export function OwnQuoteCard({ need, quote }: { need: NeedDetail; quote: Quote }): ReactElement {
  const { t } = useTranslation(['provider', 'common']);
  const { formatLongDate, formatMoney } = useFormatters();
  const navigation = useNavigation();
  const canBoost = useIsBoostAvailable() && need.allowedActions.includes('boost');
  const { id: quoteId, needId, providerId, amountCents } = quote;
  const isActive = quote.status === 'active' && need.status === 'open';
  const gapCents = amountCents - (need.standing?.lowestAmountCents ?? amountCents);

  return (
    <Card>
      <View className="flex-row items-start justify-between gap-3">
        <View className="shrink gap-1.5">
          <Text role="heading" variant="subheading">
            {t('ownQuote.title')}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            <StatusPill kind="quote" status={quote.status} />
            {isActive && quote.boosted && (
              <Pill tone="warning" icon={Zap} label={t('ownQuote.boosted')} />
            )}
          </View>
        </View>
        <Text variant="title">{formatMoney(amountCents)}</Text>
      </View>
      {isActive && gapCents > 0 && (
        <Band
          tone="warning"
          icon={TrendingDown}
          text={t('ownQuote.outbid', { amount: formatMoney(gapCents) })}
        />
      )}
      {quote.message ? <Text>{quote.message}</Text> : null}
      <IconText
        icon={Calendar}
        text={t('ownQuote.start', { date: formatLongDate(quote.startDate) })}
      />
      {isActive && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            size="small"
            icon={MessageCircle}
            label={t('common:action.message')}
            className="grow"
            onPress={() => navigation.navigate('Chat', { needId, providerId })}
          />
          {canBoost && (
            <Button
              variant="outline"
              size="small"
              icon={Zap}
              label={t('ownQuote.boost')}
              className="grow"
              onPress={() => navigation.navigate('Boost', { needId, quoteId })}
            />
          )}
        </View>
      )}
    </Card>
  );
}
