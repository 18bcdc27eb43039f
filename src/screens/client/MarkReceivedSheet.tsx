import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useMarkReceived, type NeedDetail } from '../../hooks/useNeeds';

interface MarkReceivedSheetProps {
  need: NeedDetail;
  onClose: () => void;
}

export function MarkReceivedSheet({ need, onClose }: MarkReceivedSheetProps): ReactElement {
  const { t } = useTranslation('needs');
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const markReceived = useMarkReceived(need.id);

  function openPayment(): void {
    onClose();
    navigation.navigate('Payment', { needId: need.id });
  }

  return (
    <ConfirmSheet
      isVisible
      title={t('receive.title')}
      message={t('receive.message', { amount: formatMoney(need.awardedAmountCents ?? 0) })}
      confirmLabel={t('receive.confirm')}
      cancelLabel={t('receive.notYet')}
      isLoading={markReceived.isPending}
      error={markReceived.errorMessage}
      onConfirm={() => markReceived.mutate(undefined, { onSuccess: openPayment })}
      onClose={onClose}
    />
  );
}
