import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { Pill } from '../../components/Pill';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { Thread } from '../../hooks/useThreads';

/** The quote and the visit that the chat is about. It opens the need. */
export function ThreadContextCard({ thread }: { thread: Thread }): ReactElement | null {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { formatMoney, formatDate, formatDateTime } = useFormatters();
  const { needId, needStatus, quote, isLowestQuote, visit } = thread;
  // On a small phone the keyboard leaves room for the messages only.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!quote || isKeyboardVisible) return null;

  const captions = {
    active: t('quote.active', { date: formatDate(quote.startDate) }),
    accepted: t('quote.accepted'),
    withdrawn: t('quote.closed'),
    lost: t('quote.closed'),
  };

  return (
    <Card
      isPadded={false}
      className="z-10 mx-4 mt-3 gap-2 px-4 py-3"
      onPress={() => navigation.navigate('NeedDetail', { needId }, { pop: true })}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <Text variant="caption" color="secondary">
            {captions[quote.status]}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="heading">{formatMoney(quote.amountCents)}</Text>
            {isLowestQuote && <Pill tone="success" label={t('quote.lowest')} />}
            {quote.status === 'accepted' && <StatusPill kind="need" status={needStatus} />}
            {(quote.status === 'withdrawn' || quote.status === 'lost') && (
              <StatusPill kind="quote" status={quote.status} />
            )}
          </View>
        </View>
        <Icon icon={ChevronRight} size={18} color="secondary" />
      </View>
      {visit && (
        <IconText
          icon={visit.isConfirmed ? CalendarCheck : CalendarClock}
          color={visit.isConfirmed ? 'success' : 'warning'}
          weight="semibold"
          text={t(visit.isConfirmed ? 'visit.confirmed' : 'visit.proposed', {
            time: formatDateTime(visit.scheduledAt),
          })}
        />
      )}
    </Card>
  );
}
