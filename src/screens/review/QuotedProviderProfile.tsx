import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNeed, type ReceivedQuote } from '../../hooks/useNeeds';
import { AcceptQuoteSheet } from '../client/AcceptQuoteSheet';
import { ProviderProfileView } from './ProviderProfileView';

interface QuotedProviderProfileProps {
  providerId: string;
  needId: string;
}

/** The profile opened from a need, with the provider's quote in the footer while it can be accepted. */
export function QuotedProviderProfile({
  providerId,
  needId,
}: QuotedProviderProfileProps): ReactElement {
  const { t } = useTranslation('review');
  const { formatMoney } = useFormatters();
  const need = useNeed(needId).data;
  const [quoteToAccept, setQuoteToAccept] = useState<ReceivedQuote | null>(null);

  const quote = need?.allowedActions.includes('accept')
    ? need.quotes.find(({ provider }) => provider.id === providerId)
    : undefined;
  const footer = quote && (
    <View className="flex-row items-center gap-6">
      <View accessible>
        <Text variant="caption" color="secondary">
          {t('profile.quote')}
        </Text>
        <Text variant="title">{formatMoney(quote.amountCents)}</Text>
      </View>
      <Button
        className="flex-1"
        label={t('profile.accept')}
        onPress={() => setQuoteToAccept(quote)}
      />
    </View>
  );

  return (
    <>
      <ProviderProfileView providerId={providerId} footer={footer} />
      {quoteToAccept && (
        <AcceptQuoteSheet
          needId={needId}
          quote={quoteToAccept}
          onClose={() => setQuoteToAccept(null)}
        />
      )}
    </>
  );
}
