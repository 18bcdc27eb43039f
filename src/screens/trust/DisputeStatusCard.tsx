import type { LucideIcon } from 'lucide-react-native';
import Gavel from 'lucide-react-native/icons/gavel';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import type { Dispute } from '../../hooks/useDisputes';
import { disputeStatusTones } from '../../theme/statusTones';
import { SummaryRow } from './SummaryRow';

interface DisputeStatusCardProps {
  status: Dispute['status'];
  children: ReactNode;
}

const statusIcons: Record<Dispute['status'], LucideIcon> = {
  open: ShieldAlert,
  in_review: Scale,
  resolved_client: Gavel,
  resolved_provider: Gavel,
  closed: Undo2,
};

export function DisputeStatusCard({ status, children }: DisputeStatusCardProps): ReactElement {
  const { t } = useTranslation('trust');
  const tone = disputeStatusTones[status];
  return (
    <Card stripTone={tone}>
      <SummaryRow
        icon={statusIcons[status]}
        tone={tone}
        title={t(`dispute.status.${status}.title`)}
        message={t(`dispute.status.${status}.message`)}
      />
      {children}
    </Card>
  );
}
