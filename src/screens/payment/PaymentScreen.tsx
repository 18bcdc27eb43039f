import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfig } from '../../hooks/useConfig';
import type { ScreenProps } from '../../navigation/types';
import { NeedLoader } from '../need/NeedLoader';
import { PaymentView } from './PaymentView';

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactElement {
  const { t } = useTranslation('payment');
  // Read here, so that it loads together with the need.
  const hasGateway = useConfig().data?.capabilities.payments !== false;
  return (
    <NeedLoader needId={route.params.needId} title={t('title')}>
      {(need) => <PaymentView need={need} hasGateway={hasGateway} />}
    </NeedLoader>
  );
}
