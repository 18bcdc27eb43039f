import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import Calendar from 'lucide-react-native/icons/calendar';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { NARROW_WINDOW_WIDTH } from '../../components/screenLayout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { ReceivedQuote } from '../../hooks/useNeeds';
import { getAthensToday, parseCalendarDate } from '../../utils/calendarDate';
import { MessageButton } from '../need/MessageButton';
import { PersonSummary } from '../need/PersonSummary';
import { BoostedPill } from './BoostedPill';

interface QuoteCardProps {
  needId: string;
  quote: ReceivedQuote;
  /** Absent when the client may not accept. */
  onAccept?: (quote: ReceivedQuote) => void;
}

function StartDatePill({ startDate }: { startDate: string }): ReactElement {
  const { t } = useTranslation('needs');
  const { formatDate } = useFormatters();
  const dayCount = differenceInCalendarDays(
    parseCalendarDate(startDate),
    parseCalendarDate(getAthensToday()),
  );
  if (dayCount <= 0) return <Pill icon={Calendar} label={t('quote.startsToday')} />;
  if (dayCount === 1) return <Pill icon={Calendar} label={t('quote.startsTomorrow')} />;
  return <Pill icon={Calendar} label={t('quote.startsOn', { date: formatDate(startDate) })} />;
}

export const QuoteCard = memo(function QuoteCard({
  needId,
  quote,
  onAccept,
}: QuoteCardProps): ReactElement {
  const { t } = useTranslation(['needs', 'common']);
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  // Beside the price, a narrow window or large text would leave too little room for the name.
  const isPriceBelowName = width / fontScale < NARROW_WINDOW_WIDTH;
  const { provider } = quote;
  const threadParams = { needId, providerId: provider.id };
  const name = provider.displayName ?? t('common:deletedUser');
  const amount = formatMoney(quote.amountCents);

  return (
    <Card isHighlighted={quote.isCheapest}>
      <View className={isPriceBelowName ? 'gap-2' : 'flex-row items-start gap-2'}>
        <PersonSummary
          className={isPriceBelowName ? undefined : 'flex-1'}
          person={provider}
          ratingSuffix={
            provider.completedCount > 0
              ? t('common:jobCount', { count: provider.completedCount })
              : undefined
          }
          onPress={() => navigation.navigate('ProviderProfile', threadParams)}
        />
        <View className={isPriceBelowName ? 'flex-row items-baseline gap-2' : 'items-end'}>
          <Text variant="heading">{amount}</Text>
          {quote.savingsPercent > 0 && (
            <Text
              variant="caption"
              weight="semibold"
              color="success"
              aria-label={t('list.saved', { percent: quote.savingsPercent })}
            >
              {`−${quote.savingsPercent}%`}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {quote.boosted && <BoostedPill />}
        {quote.isCheapest && <Pill tone="success" label={t('quote.cheapest')} />}
        <StartDatePill startDate={quote.startDate} />
      </View>
      {quote.message !== '' && <Text color="secondary">{quote.message}</Text>}
      <View className="flex-row gap-2">
        <MessageButton thread={threadParams} recipientName={name} />
        {onAccept && (
          <Button
            size="small"
            className="flex-1"
            label={t('quote.accept')}
            accessibilityLabel={t('quote.acceptLabel', { amount, name })}
            onPress={() => onAccept(quote)}
          />
        )}
      </View>
    </Card>
  );
});
