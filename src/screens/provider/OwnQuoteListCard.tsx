import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Band } from '../../components/Band';
import { Card } from '../../components/Card';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import type { OwnQuote } from '../../hooks/useQuotes';
import { needStatusTones, quoteStatusTones } from '../../theme/statusTones';
import type { Tone } from '../../theme/tones';
import { NeedSummary } from './NeedSummary';
import { useLossText } from './useLossText';

function isOutbid({ status, group }: OwnQuote): boolean {
  return status === 'active' && group === 'action_required';
}

function getTone(quote: OwnQuote): Tone {
  const { status, need } = quote;
  if (isOutbid(quote)) return 'warning';
  if (status === 'accepted' && need.status !== 'awarded') return needStatusTones[need.status];
  return quoteStatusTones[status];
}

function QuoteProgress({ quote }: { quote: OwnQuote }): ReactElement {
  const { t } = useTranslation('provider');
  const { status, group, standing, need } = quote;
  const lossText = useLossText(status === 'lost' ? standing : null);
  const needStatus = need.status;

  const isClosedWithoutWork = needStatus === 'cancelled' || needStatus === 'expired';
  if (group !== 'closed' && needStatus !== 'open' && !isClosedWithoutWork) {
    return <Band tone={getTone(quote)} text={t(`myQuotes.next.${needStatus}`)} />;
  }
  return (
    <View className="gap-2">
      {status === 'accepted' || (status === 'lost' && isClosedWithoutWork) ? (
        <StatusPill kind="need" status={needStatus} />
      ) : (
        <StatusPill kind="quote" status={status} />
      )}
      {lossText ? (
        <Text variant="caption" color="secondary">
          {lossText}
        </Text>
      ) : null}
    </View>
  );
}

export const OwnQuoteListCard = memo(function OwnQuoteListCard({
  quote,
}: {
  quote: OwnQuote;
}): ReactElement {
  const { t } = useTranslation('provider');
  const navigation = useNavigation();
  const { need } = quote;
  const isActive = quote.status === 'active';
  return (
    <Card
      stripTone={getTone(quote)}
      onPress={() => navigation.navigate('NeedDetail', { needId: need.id })}
    >
      <NeedSummary
        need={need}
        amountCents={quote.amountCents}
        amountLabel={t('myQuotes.yourPrice')}
        standing={isActive ? quote.standing : null}
      />
      {isOutbid(quote) && <Band tone="warning" text={t('myQuotes.outbid')} />}
      {!isActive && <QuoteProgress quote={quote} />}
    </Card>
  );
});
