import { StackActions, useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { DeletionStatus } from '../../hooks/useAccount';
import type { Problem } from '../../services/apiError';

interface DeletionRefusalProps {
  problem: Problem;
  unfinishedNeeds: DeletionStatus['unfinishedNeeds'];
}

/** Names the dispute that blocks the deletion, and links to it. */
export function DeletionRefusal({ problem, unfinishedNeeds }: DeletionRefusalProps): ReactElement {
  const { t } = useTranslation(['account', 'errors']);
  const navigation = useNavigation();
  const title = unfinishedNeeds.find((need) => need.id === problem.needId)?.title;
  const message = title
    ? t('deletion.blocked.message', { title })
    : t('errors:deletion_blocked_by_dispute');
  useAnnouncement(message);
  return (
    <EmptyState
      icon={Scale}
      tone="danger"
      title={t('deletion.blocked.title')}
      message={message}
      action={{
        label: t('deletion.blocked.action'),
        onPress: () =>
          navigation.dispatch(StackActions.replace('Dispute', { disputeId: problem.disputeId })),
      }}
    />
  );
}
