import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Case } from '../api/types';
import { Badge, type Tone } from './Badge';

const toneByStatus: Record<Case['status'], Tone> = {
  pending: 'warning',
  open: 'warning',
  in_review: 'accent',
  approved: 'success',
  resolved_client: 'success',
  resolved_provider: 'success',
  rejected: 'danger',
  revoked: 'danger',
  content_hidden: 'danger',
  author_suspended: 'danger',
  closed: 'neutral',
  dismissed: 'neutral',
  suspension_lifted: 'neutral',
};

export function StatusBadge({ status }: { status: Case['status'] }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={toneByStatus[status]}>{t(`status.${status}`)}</Badge>;
}
