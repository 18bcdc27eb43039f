import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '../../components/Band';
import { EmptyState } from '../../components/EmptyState';
import { IconText } from '../../components/IconText';
import { ScrollBody } from '../../components/ScrollBody';
import { useFormatters } from '../../hooks/useFormatters';
import type { NeedDetail } from '../../hooks/useNeeds';
import { ContactCard } from '../need/ContactCard';
import { NeedDescription } from '../need/NeedDescription';
import { NeedTimeline } from '../need/NeedTimeline';
import { DisputeCard } from '../trust/DisputeCard';
import { VisitCard } from '../trust/VisitCard';
import { HiddenNeedNotice } from './HiddenNeedNotice';
import { NeedReviews } from './NeedReviews';
import { SavingsCard } from './SavingsCard';

interface ClosedNeedBodyProps {
  need: NeedDetail;
  onRefresh: () => Promise<unknown>;
}

const unpaidStatuses: NeedDetail['status'][] = ['awarded', 'done_by_provider', 'completed'];

function NeedOutcome({ need }: { need: NeedDetail }): ReactElement | null {
  const { t } = useTranslation('needs');
  const { formatMoney } = useFormatters();
  const { status, awardedAmountCents, savingsPercent, payment } = need;

  if (awardedAmountCents === null || savingsPercent === null) {
    const reason = status === 'expired' ? 'expired' : 'cancelled';
    return (
      <EmptyState
        tone="neutral"
        icon={reason === 'expired' ? CalendarX : Ban}
        title={t(`detail.closed.${reason}.title`)}
        message={t(`detail.closed.${reason}.message`)}
      />
    );
  }
  if (payment?.status === 'refunded') {
    const amount = formatMoney(payment.amountCents);
    return <Band tone="success" icon={Undo2} text={t('detail.refunded', { amount })} />;
  }
  if (status === 'cancelled' || status === 'disputed') return null;
  return (
    <SavingsCard
      budgetCents={need.budgetCents}
      amountCents={awardedAmountCents}
      savingsPercent={savingsPercent}
    />
  );
}

/** A need that takes no more quotes: awarded and every later status, expired or cancelled. */
export function ClosedNeedBody({ need, onRefresh }: ClosedNeedBodyProps): ReactElement {
  const { t } = useTranslation('needs');
  return (
    <ScrollBody onRefresh={onRefresh}>
      <HiddenNeedNotice need={need} />
      <NeedOutcome need={need} />
      <DisputeCard need={need} />
      <ContactCard need={need} />
      <VisitCard need={need} />
      <NeedTimeline need={need} />
      {unpaidStatuses.includes(need.status) && (
        <IconText icon={ShieldCheck} text={t('detail.exactPrice')} className="px-1" />
      )}
      <NeedDescription need={need} />
      <NeedReviews need={need} />
    </ScrollBody>
  );
}
