import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { IconTile } from '../../components/IconTile';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import type { NeedDetail } from '../../hooks/useNeeds';
import { AmountBreakdown } from './AmountBreakdown';
import { PartyRow } from './PartyRow';
import type { PaymentState } from './paymentState';
import { ResultCard, type ResultStyle } from './ResultCard';

const resultStyles: Record<Exclude<PaymentState, 'ready'>, ResultStyle> = {
  paid: { icon: CircleCheck, tone: 'success' },
  declined: { icon: CircleAlert, tone: 'danger' },
  unconfirmed: { icon: Hourglass, tone: 'warning' },
  unavailable: { icon: CreditCard, tone: 'neutral' },
  notDue: { icon: Clock, tone: 'neutral' },
  disputed: { icon: Scale, tone: 'warning' },
  cancelled: { icon: Ban, tone: 'neutral' },
};

const statesWithMethod: PaymentState[] = ['ready', 'declined', 'unconfirmed', 'paid'];

interface PaymentDetailsProps {
  need: NeedDetail;
  state: PaymentState;
}

export function PaymentDetails({ need, state }: PaymentDetailsProps): ReactElement {
  const { t } = useTranslation('payment');
  const { awardedProvider, awardedAmountCents } = need;
  return (
    // The key scrolls back to the top, where a new outcome appears.
    <ScrollBody key={state}>
      {state !== 'ready' && (
        <ResultCard
          {...resultStyles[state]}
          title={t(`state.${state}.title`)}
          message={t(`state.${state}.message`)}
        />
      )}
      {awardedProvider && awardedAmountCents !== null && state !== 'cancelled' && (
        <Card>
          <PartyRow label={t('payee')} name={awardedProvider.displayName} />
          <Divider />
          <AmountBreakdown amountCents={awardedAmountCents} />
        </Card>
      )}
      {statesWithMethod.includes(state) && (
        <Card className="flex-row items-center">
          <IconTile icon={CreditCard} />
          <View accessible className="flex-1">
            <Text variant="caption" color="secondary">
              {t('method')}
            </Text>
            <Text variant="subheading">{t('card')}</Text>
          </View>
          <Icon icon={Lock} size={18} color="secondary" />
        </Card>
      )}
      {state === 'ready' && <IconText icon={ShieldCheck} text={t('guarantee')} className="px-1" />}
    </ScrollBody>
  );
}
