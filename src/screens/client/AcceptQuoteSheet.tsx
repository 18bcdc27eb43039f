import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DetailRow } from '../../components/DetailRow';
import { Text } from '../../components/Text';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/ToastContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useAcceptQuote, useCachedNeed, type ReceivedQuote } from '../../hooks/useNeeds';
import { hasErrorCode } from '../../services/apiError';
import { PersonSummary } from '../need/PersonSummary';

interface AcceptQuoteSheetProps {
  needId: string;
  quote: ReceivedQuote;
  onClose: () => void;
  onAccepted?: () => void;
}

/**
 * Mount it to open it. The sheet keeps the price that it opened with, so that a live update cannot
 * change the amount under the user's finger. The server's 409 brings the new price.
 */
export function AcceptQuoteSheet({
  needId,
  quote: initialQuote,
  onClose,
  onAccepted,
}: AcceptQuoteSheetProps): ReactElement {
  const { t } = useTranslation(['needs', 'common']);
  const { formatMoney, formatDate } = useFormatters();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const getCachedNeed = useCachedNeed(needId);
  const acceptQuote = useAcceptQuote(needId);
  const [quote, setQuote] = useState<ReceivedQuote | null>(initialQuote);
  const [previousAmountCents, setPreviousAmountCents] = useState<number | null>(null);

  if (!quote) {
    return (
      <BottomSheet
        isVisible
        title={t('accept.unavailableTitle')}
        onClose={onClose}
        footer={<Button label={t('common:action.done')} onPress={onClose} />}
      >
        <Text color="secondary">{t('accept.unavailableMessage')}</Text>
      </BottomSheet>
    );
  }

  const finishAcceptance = (): void => {
    haptics.notifySuccess();
    showToast(t('accept.success'));
    onClose();
    onAccepted?.();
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
  return (
    <ConfirmSheet
      isVisible
      title={t('accept.title')}
      message={t('accept.message')}
      confirmLabel={t('accept.confirm', { amount })}
      isLoading={acceptQuote.isPending}
      error={
        acceptQuote.errorMessage ??
        (previousAmountCents === null
          ? null
          : t('accept.priceChanged', {
              previous: formatMoney(previousAmountCents),
              current: amount,
            }))
      }
      onClose={onClose}
      onConfirm={() =>
        acceptQuote.mutate(
          { quoteId: quote.id, expectedAmountCents: quote.amountCents },
          { onSuccess: finishAcceptance, onError: showCurrentQuote },
        )
      }
    >
      <View className="flex-row">
        <PersonSummary person={quote.provider} />
      </View>
      <DetailRow label={t('accept.start')} value={formatDate(quote.startDate)} />
      {quote.savingsPercent > 0 && (
        <DetailRow
          label={t('accept.savings')}
          value={`${quote.savingsPercent}%`}
          valueColor="success"
        />
      )}
      <DetailRow isTotal label={t('accept.price')} value={amount} />
    </ConfirmSheet>
  );
}
