import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  disputeStatusTones,
  needStatusTones,
  paymentStatusTones,
  quoteStatusTones,
  verificationStatusTones,
} from '../theme/statusTones';
import { Pill } from './Pill';

type StatusPillProps =
  | { kind: 'need'; status: keyof typeof needStatusTones }
  | { kind: 'quote'; status: keyof typeof quoteStatusTones }
  | { kind: 'verification'; status: keyof typeof verificationStatusTones }
  | { kind: 'dispute'; status: keyof typeof disputeStatusTones }
  | { kind: 'payment'; status: keyof typeof paymentStatusTones };

export function StatusPill({ kind, status }: StatusPillProps): ReactElement {
  const { t } = useTranslation('common');
  switch (kind) {
    case 'need':
      return <Pill label={t(`needStatus.${status}`)} tone={needStatusTones[status]} />;
    case 'quote':
      return <Pill label={t(`quoteStatus.${status}`)} tone={quoteStatusTones[status]} />;
    case 'verification':
      return (
        <Pill label={t(`verificationStatus.${status}`)} tone={verificationStatusTones[status]} />
      );
    case 'dispute':
      return <Pill label={t(`disputeStatus.${status}`)} tone={disputeStatusTones[status]} />;
    case 'payment':
      return <Pill label={t(`paymentStatus.${status}`)} tone={paymentStatusTones[status]} />;
  }
}
