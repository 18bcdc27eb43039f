import Info from 'lucide-react-native/icons/info';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '../../components/Band';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useDispute, type Dispute } from '../../hooks/useDisputes';
import { useFormatters } from '../../hooks/useFormatters';
import { useNeedTitle } from '../../hooks/useNeedTitle';
import type { ScreenProps } from '../../navigation/types';
import { DisputeEvidence } from './DisputeEvidence';
import { DisputeFooter } from './DisputeFooter';
import { hasOwnStatement, isUnresolved } from './disputeStatements';
import { DisputeStatusCard } from './DisputeStatusCard';
import { DisputeTimeline } from './DisputeTimeline';
import { SupportNote } from './SupportNote';

function DisputeSummary({ dispute }: { dispute: Dispute }): ReactElement {
  const { t } = useTranslation('trust');
  const { formatMoney } = useFormatters();
  const isEscalated = dispute.openedBy === null;
  return (
    <DisputeStatusCard hasStrip status={dispute.status}>
      {dispute.resolutionNote ? (
        <SupportNote tone="primary" title={t('supportNote')} text={dispute.resolutionNote} />
      ) : null}
      {isUnresolved(dispute) && isEscalated && (
        <Band tone="neutral" icon={Info} text={t('dispute.escalated')} />
      )}
      {isUnresolved(dispute) && !hasOwnStatement(dispute) && (
        <Band tone="warning" icon={MessageSquareWarning} text={t('dispute.awaitingOwn')} />
      )}
      <Divider />
      {!isEscalated && (
        <DetailRow label={t('dispute.reason')} value={t(`dispute.reasons.${dispute.reason}`)} />
      )}
      <DetailRow label={t('dispute.amount')} value={formatMoney(dispute.need.amountCents)} />
    </DisputeStatusCard>
  );
}

export function DisputeScreen({ route }: ScreenProps<'Dispute'>): ReactElement {
  const { t } = useTranslation('trust');
  const getNeedTitle = useNeedTitle();
  const query = useDispute(route.params.disputeId);
  const subtitle = query.data && getNeedTitle(query.data.need);
  return (
    <Screen
      header={<StackHeader title={t('dispute.title')} subtitle={subtitle} />}
      footer={query.data && <DisputeFooter dispute={query.data} />}
    >
      <QueryView query={query}>
        {(dispute) => (
          <ScrollBody onRefresh={query.refetch}>
            <DisputeSummary dispute={dispute} />
            {/* A party who has yet to answer needs the complaint before the timeline. */}
            {!hasOwnStatement(dispute) && <DisputeEvidence dispute={dispute} />}
            <DisputeTimeline dispute={dispute} />
            {hasOwnStatement(dispute) && <DisputeEvidence dispute={dispute} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
