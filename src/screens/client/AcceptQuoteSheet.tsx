import { StackActions, useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconText } from '../../components/IconText';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/ToastContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useAcceptQuote, useCachedNeed, type ReceivedQuote } from '../../hooks/useNeeds';
import { hasErrorCode } from '../../services/apiError';
import { PersonSummary } from '../need/PersonSummary';
import { QuoteTerms } from './QuoteTerms';

interface AcceptQuoteSheetProps {
  needId: string;
  quote: ReceivedQuote;
  onClose: () => void;
}

/**
 * Mount it to open it. The sheet keeps the price that it opened with, so that a live update cannot
 * change the amount under the user's finger. The server's 409 brings the new price.
 */
export function AcceptQuoteSheet({
  needId,
  quote: initialQuote,
  onClose,
}: AcceptQuoteSheetProps): ReactElement {
  const { t } = useTranslation(['needs', 'common']);
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const getCachedNeed = useCachedNeed(needId);
  const acceptQuote = useAcceptQuote(needId);
  const [quote, setQuote] = useState<ReceivedQuote | null>(initialQuote);
  const [previousAmountCents, setPreviousAmountCents] = useState<number | null>(null);

  // The sheet also opens from the provider's profile.
  const returnToNeed = (): void => {
    onClose();
    navigation.dispatch(StackActions.popTo('NeedDetail', { needId }));
  };

  // The same component type as below, because iOS cannot replace one modal with another at once.
  if (!quote) {
    return (
      <ConfirmSheet
        isVisible
        title={t('accept.unavailableTitle')}
        message={t('accept.unavailableMessage')}
        confirmLabel={t('action.viewNeed')}
        cancelLabel={t('common:action.close')}
        onClose={onClose}
        onConfirm={returnToNeed}
      />
    );
  }

  const finishAcceptance = (): void => {
    haptics.notifySuccess();
    showToast(t('accept.success'));
    returnToNeed();
  };

  const showCurrentQuote = (error: Error): void => {
    if (!hasErrorCode(error, 'quote_changed') && !hasErrorCode(error, 'need_not_open')) return;
    const need = getCachedNeed();
    // An earlier attempt succeeded, and only its response was lost.
    if (need?.awardedQuoteId === quote.id) return finishAcceptance();

    const currentQuote = need?.status === 'open' && need.quotes.find(({ id }) => id === quote.id);
    // The refetch failed, so the server's error is all there is to show.
    if (currentQuote && currentQuote.amountCents === quote.amountCents) return;
    setPreviousAmountCents(quote.amountCents);
    setQuote(currentQuote || null);
    acceptQuote.reset();
  };

  const amount = formatMoney(quote.amountCents);
  const priceChangeMessage =
    previousAmountCents === null
      ? null
      : t('accept.priceChanged', { previous: formatMoney(previousAmountCents), current: amount });
  return (
    <ConfirmSheet
      isVisible
      title={t('accept.title')}
      message={t('accept.message')}
      confirmLabel={t('accept.confirm', { amount })}
      isLoading={acceptQuote.isPending}
      error={acceptQuote.errorMessage ?? priceChangeMessage}
      onClose={onClose}
      onConfirm={() =>
        acceptQuote.mutate(
          { quoteId: quote.id, expectedAmountCents: quote.amountCents },
          { onSuccess: finishAcceptance, onError: showCurrentQuote },
        )
      }
    >
      <View className="gap-2 rounded-card border border-border p-3">
        <PersonSummary person={quote.provider} />
        <QuoteTerms quote={quote} />
      </View>
      <IconText icon={Gavel} text={t('accept.closesAuction')} />
      <IconText icon={MapPin} text={t('accept.sharesContact')} />
    </ConfirmSheet>
  );
}
