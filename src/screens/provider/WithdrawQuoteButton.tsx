import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useWithdrawQuote, type Quote } from '../../hooks/useQuotes';

interface WithdrawQuoteButtonProps {
  quote: Quote;
  onWithdrawn: () => void;
}

export function WithdrawQuoteButton({
  quote,
  onWithdrawn,
}: WithdrawQuoteButtonProps): ReactElement {
  const { t } = useTranslation('provider');
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useWithdrawQuote(quote.id, () => {
    setIsConfirming(false);
    onWithdrawn();
  });

  function openSheet(): void {
    withdrawal.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button variant="dangerGhost" size="small" label={t('withdraw.action')} onPress={openSheet} />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('withdraw.title')}
        message={t(quote.boosted ? 'withdraw.boostedMessage' : 'withdraw.message')}
        confirmLabel={t('withdraw.confirm')}
        isDestructive
        isLoading={withdrawal.isPending}
        error={withdrawal.errorMessage}
        onConfirm={() => withdrawal.mutate()}
      />
    </>
  );
}
