import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '../../components/IconText';
import { SectionHeader } from '../../components/SectionHeader';
import type { Dispute } from '../../hooks/useDisputes';
import { findOtherPartyStatement, isStatement, isUnresolved } from './disputeStatements';
import { StatementCard } from './StatementCard';

export function DisputeEvidence({ dispute }: { dispute: Dispute }): ReactElement | null {
  const { t } = useTranslation('trust');
  const statements = dispute.events.filter(isStatement);
  if (statements.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('dispute.evidence')} />
      {statements.map((statement) => (
        <StatementCard key={statement.id} statement={statement} dispute={dispute} />
      ))}
      {isUnresolved(dispute) && !findOtherPartyStatement(dispute) && (
        <IconText icon={Hourglass} text={t('dispute.awaitingOther')} className="px-1" />
      )}
    </>
  );
}
