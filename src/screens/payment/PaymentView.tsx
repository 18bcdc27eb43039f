import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import type { NeedDetail } from '../../hooks/useNeeds';
import { usePayNeed } from '../../hooks/usePayments';
import { PaymentActions } from './PaymentActions';
import { PaymentDetails } from './PaymentDetails';
import { getPaymentState, isAttemptBlocked } from './paymentState';

interface PaymentViewProps {
  need: NeedDetail;
  hasGateway: boolean;
}

export function PaymentView({ need, hasGateway }: PaymentViewProps): ReactElement {
  const { t } = useTranslation('payment');
  const { formatExactMoney } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const payNeed = usePayNeed(need.id);
  const [confirmation, setConfirmation] = useState<{ error?: string } | null>(null);
  // Outlasts a later attempt that is blocked, which says nothing about the charge.
  const [requestError, setRequestError] = useState<Error | null>(null);
  const state = getPaymentState(need, hasGateway, requestError);
  const formattedAmount = formatExactMoney(need.awardedAmountCents ?? 0);

  function finishAttempt(_payment: unknown, error: Error | null): void {
    if (isAttemptBlocked(error)) {
      setConfirmation({ error: getErrorMessage(error) });
    } else {
      setRequestError(error);
      setConfirmation(null);
    }
  }

  return (
    <Screen
      header={<StackHeader title={t('title')} subtitle={need.title} />}
      footer={
        <PaymentActions
          need={need}
          state={state}
          formattedAmount={formattedAmount}
          onPay={() => setConfirmation({})}
        />
      }
    >
      <PaymentDetails need={need} state={state} />
      <ConfirmSheet
        isVisible={confirmation !== null}
        onClose={() => setConfirmation(null)}
        title={t('confirm.title', { amount: formattedAmount })}
        message={t('confirm.message')}
        confirmLabel={t('confirm.action')}
        onConfirm={() => payNeed.mutate(undefined, { onSettled: finishAttempt })}
        isLoading={payNeed.isPending}
        error={confirmation?.error}
      />
    </Screen>
  );
}
