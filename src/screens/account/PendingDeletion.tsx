import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { DeletionStatus } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { UnfinishedNeeds } from './UnfinishedNeeds';

export function PendingDeletion({ escalatesAt, unfinishedNeeds }: DeletionStatus): ReactElement {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  const isWaiting = escalatesAt !== null && unfinishedNeeds.length > 0;
  useAnnouncement(t('deletion.pending.title'));
  return (
    <>
      <EmptyState
        icon={Hourglass}
        tone="warning"
        title={t('deletion.pending.title')}
        message={
          isWaiting
            ? t('deletion.pending.message', { date: formatDate(escalatesAt) })
            : t('deletion.pending.messageFinished')
        }
      />
      <UnfinishedNeeds needs={unfinishedNeeds} />
    </>
  );
}
