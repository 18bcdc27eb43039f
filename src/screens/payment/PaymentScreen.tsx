import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useConfig } from '../../hooks/useConfig';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useNeed } from '../../hooks/useNeeds';
import { usePayNeed } from '../../hooks/usePayments';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/apiError';
import { PaymentActions } from './PaymentActions';
import { PaymentDetails } from './PaymentDetails';
import { getPaymentState } from './paymentState';

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactElement {
  const { needId } = route.params;
  const { t } = useTranslation('payment');
  const { formatExactMoney } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const needQuery = useNeed(needId);
  const hasGateway = useConfig().data?.capabilities.payments !== false;
  const payNeed = usePayNeed(needId);
  const [confirmation, setConfirmation] = useState<{ error?: string } | null>(null);
  // Outlasts a later attempt that is blocked offline, which says nothing about the charge.
  const [requestError, setRequestError] = useState<Error | null>(null);

  const need = needQuery.data;
  const formattedAmount = formatExactMoney(need?.awardedAmountCents ?? 0);

  function finishAttempt(_payment: unknown, error: Error | null): void {
    if (hasErrorCode(error, 'offline') || hasErrorCode(error, 'rate_limited')) {
      setConfirmation({ error: getErrorMessage(error) });
    } else {
      setRequestError(error);
      setConfirmation(null);
    }
  }

  return (
    <Screen
      header={<StackHeader title={t('title')} subtitle={need?.title} />}
      footer={
        need && (
          <PaymentActions
            need={need}
            state={getPaymentState(need, hasGateway, requestError)}
            formattedAmount={formattedAmount}
            onPay={() => setConfirmation({})}
          />
        )
      }
    >
      <QueryView query={needQuery}>
        {(loadedNeed) => (
          <PaymentDetails
            need={loadedNeed}
            state={getPaymentState(loadedNeed, hasGateway, requestError)}
          />
        )}
      </QueryView>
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
