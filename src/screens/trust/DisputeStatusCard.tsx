import type { LucideIcon } from 'lucide-react-native';
import Gavel from 'lucide-react-native/icons/gavel';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import type { Dispute } from '../../hooks/useDisputes';
import type { Tone } from '../../theme/tones';
import { SummaryRow } from './SummaryRow';

interface DisputeStatusCardProps {
  status: Dispute['status'];
  hasStrip?: boolean;
  children: ReactNode;
}

// A resolution is not green, because one of the two parties who see it has lost.
const statusStyles: Record<Dispute['status'], { icon: LucideIcon; tone: Tone }> = {
  open: { icon: ShieldAlert, tone: 'danger' },
  in_review: { icon: Scale, tone: 'warning' },
  resolved_client: { icon: Gavel, tone: 'primary' },
  resolved_provider: { icon: Gavel, tone: 'primary' },
  closed: { icon: Undo2, tone: 'neutral' },
};

export function DisputeStatusCard({
  status,
  hasStrip = false,
  children,
}: DisputeStatusCardProps): ReactElement {
  const { t } = useTranslation('trust');
  const { icon, tone } = statusStyles[status];
  return (
    <Card stripTone={hasStrip ? tone : undefined}>
      <SummaryRow
        icon={icon}
        tone={tone}
        title={t(`dispute.status.${status}.title`)}
        message={t(`dispute.status.${status}.message`)}
      />
      {children}
    </Card>
  );
}
