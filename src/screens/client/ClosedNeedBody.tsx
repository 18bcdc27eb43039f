import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '../../components/IconText';
import { ScrollBody } from '../../components/ScrollBody';
import type { NeedDetail } from '../../hooks/useNeeds';
import { ContactCard } from '../need/ContactCard';
import { NeedDescription } from '../need/NeedDescription';
import { NeedTimeline } from '../need/NeedTimeline';
import { DisputeCard } from '../trust/DisputeCard';
import { VisitCard } from '../trust/VisitCard';
import { AcceptedQuoteCard } from './AcceptedQuoteCard';
import { NeedOutcome } from './NeedOutcome';
import { NeedReviews } from './NeedReviews';

interface ClosedNeedBodyProps {
  need: NeedDetail;
  onRefresh: () => Promise<unknown>;
  /** Follows the last card. */
  action?: ReactNode;
}

const unpaidStatuses: NeedDetail['status'][] = ['awarded', 'done_by_provider', 'completed'];

/** A need that takes no more quotes: awarded and every later status, expired or cancelled. */
export function ClosedNeedBody({ need, onRefresh, action }: ClosedNeedBodyProps): ReactElement {
  const { t } = useTranslation('needs');
  return (
    <ScrollBody onRefresh={onRefresh}>
      <NeedOutcome need={need} />
      <DisputeCard need={need} />
      <ContactCard need={need} />
      <VisitCard need={need} />
      <NeedReviews need={need} />
      <NeedTimeline need={need} />
      {unpaidStatuses.includes(need.status) && (
        <IconText icon={ShieldCheck} text={t('detail.exactPrice')} className="px-1" />
      )}
      <AcceptedQuoteCard need={need} />
      <NeedDescription need={need} />
      {action}
    </ScrollBody>
  );
}
