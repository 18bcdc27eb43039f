import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useFormatters } from '../../hooks/useFormatters';
import type { NeedDetail } from '../../hooks/useNeeds';
import { SavingsCard } from './SavingsCard';

/** The first card of a need that is no longer open. A dispute has a card of its own instead. */
export function NeedOutcome({ need }: { need: NeedDetail }): ReactElement | null {
  const { t } = useTranslation('needs');
  const { formatMoney } = useFormatters();
  const { status, hiddenReason, awardedAmountCents, savingsPercent, payment } = need;

  if (hiddenReason !== null) {
    return (
      <EmptyState
        tone="danger"
        icon={EyeOff}
        title={t('detail.hidden.title')}
        message={t('detail.hidden.message', { reason: hiddenReason })}
      />
    );
  }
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
    return (
      <EmptyState
        tone="success"
        icon={Undo2}
        title={t('detail.refunded.title', { amount: formatMoney(payment.amountCents) })}
        message={t('detail.refunded.message')}
      />
    );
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
