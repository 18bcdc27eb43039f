import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Ticket from 'lucide-react-native/icons/ticket';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import {
  useBoostOffer,
  useBuyBoost,
  useIsBoostAvailable,
  type BoostOutcome,
} from '../../hooks/useBoost';
import { useNeed } from '../../hooks/useNeeds';
import type { ScreenProps } from '../../navigation/types';
import { BoostActions } from './BoostActions';
import { BoostPitch } from './BoostPitch';
import { getBoostState, type BoostState } from './boostState';
import { ResultCard, type ResultStyle } from './ResultCard';

const resultStyles: Record<Exclude<BoostState, 'ready'>, ResultStyle> = {
  boosted: { icon: Zap, tone: 'success' },
  credited: { icon: Ticket, tone: 'primary' },
  failed: { icon: CircleAlert, tone: 'danger' },
  unconfirmed: { icon: Hourglass, tone: 'warning' },
  unavailable: { icon: ZapOff, tone: 'neutral' },
  inactive: { icon: Ban, tone: 'neutral' },
};

const statesWithPitch: BoostState[] = ['ready', 'boosted', 'failed'];

export function BoostScreen({ route }: ScreenProps<'Boost'>): ReactElement {
  const { needId, quoteId } = route.params;
  const { t } = useTranslation('payment');
  const needQuery = useNeed(needId);
  const offerQuery = useBoostOffer();
  const isAvailable = useIsBoostAvailable();
  const buyBoost = useBuyBoost(quoteId);
  // The mutation drops its data at each retry, which would offer a paid boost for sale again.
  const [outcome, setOutcome] = useState<BoostOutcome>();

  const need = needQuery.data;
  const offer = offerQuery.data;
  const header = <StackHeader title={t('boost.title')} subtitle={need?.title} />;
  if (!need || !offer) {
    return (
      <Screen header={header}>
        <ScrollBody>
          <QueryFallback query={need ? offerQuery : needQuery} />
        </ScrollBody>
      </Screen>
    );
  }

  const state = getBoostState(need, { quoteId, isAvailable, outcome });
  return (
    <Screen
      header={header}
      footer={
        <BoostActions
          state={state}
          offer={offer}
          isBuying={buyBoost.isPending}
          errorMessage={buyBoost.errorMessage}
          onBuy={() => buyBoost.mutate(undefined, { onSuccess: setOutcome })}
        />
      }
    >
      {/* The key scrolls back to the top, where a new outcome appears. */}
      <ScrollBody key={state}>
        {state !== 'ready' && (
          <ResultCard
            {...resultStyles[state]}
            title={t(`boost.state.${state}.title`)}
            message={t(`boost.state.${state}.message`)}
          />
        )}
        {need.ownQuote && statesWithPitch.includes(state) && (
          <BoostPitch amountCents={need.ownQuote.amountCents} />
        )}
      </ScrollBody>
    </Screen>
  );
}
