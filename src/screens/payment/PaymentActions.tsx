import { StackActions, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { NeedDetail } from '../../hooks/useNeeds';
import { ViewNeedButton } from '../need/ViewNeedButton';
import type { PaymentState } from './paymentState';

interface PaymentActionsProps {
  need: NeedDetail;
  state: PaymentState;
  formattedAmount: string;
  onPay: () => void;
}

export function PaymentActions({
  need,
  state,
  formattedAmount,
  onPay,
}: PaymentActionsProps): ReactElement {
  const { t } = useTranslation(['payment', 'common']);
  const navigation = useNavigation();
  const params = { needId: need.id };

  if (state === 'ready') {
    return <Button icon={Lock} label={t('pay', { amount: formattedAmount })} onPress={onPay} />;
  }
  if (state === 'declined' || state === 'unconfirmed') {
    return <Button icon={RotateCw} label={t('common:action.retry')} onPress={onPay} />;
  }
  if (state !== 'paid') return <ViewNeedButton needId={need.id} />;

  const canReview = need.allowedActions.includes('review');
  return (
    <>
      {canReview && (
        <Button
          icon={Star}
          label={t('leaveReview')}
          onPress={() => navigation.dispatch(StackActions.replace('Review', params))}
        />
      )}
      <Button
        variant={canReview ? 'link' : 'secondary'}
        size={canReview ? 'small' : 'large'}
        label={t('viewReceipt')}
        onPress={() => navigation.navigate('Receipt', params)}
      />
    </>
  );
}
