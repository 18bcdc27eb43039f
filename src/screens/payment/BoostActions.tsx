import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { Text } from '../../components/Text';
import type { BoostOffer } from '../../hooks/useBoost';
import { useFormatters } from '../../hooks/useFormatters';
import type { BoostState } from './boostState';

interface BoostActionsProps {
  state: BoostState;
  offer: BoostOffer;
  isBuying: boolean;
  errorMessage: string | null;
  onBuy: () => void;
}

export function BoostActions({
  state,
  offer,
  isBuying,
  errorMessage,
  onBuy,
}: BoostActionsProps): ReactElement {
  const { t } = useTranslation(['payment', 'common']);
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();

  if (state === 'failed' || state === 'unconfirmed') {
    return (
      <>
        <FormError message={errorMessage} />
        <Button
          icon={RotateCw}
          label={t('common:action.retry')}
          isLoading={isBuying}
          onPress={onBuy}
        />
      </>
    );
  }
  if (state !== 'ready') {
    return <Button label={t('common:action.done')} onPress={() => navigation.goBack()} />;
  }

  const hasCredit = offer.creditCount > 0;
  return (
    <>
      <FormError message={errorMessage} />
      <Button
        icon={Zap}
        label={
          hasCredit
            ? t('boost.useCredit')
            : t('boost.buy', { amount: formatMoney(offer.priceCents) })
        }
        isLoading={isBuying}
        onPress={onBuy}
      />
      <Text variant="micro" color="secondary" className="pt-1 text-center">
        {t(hasCredit ? 'boost.creditNote' : 'boost.storeNote')}
      </Text>
    </>
  );
}
