import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Timeline, type TimelineStep } from '../../components/Timeline';
import type { Dispute, DisputeEvent } from '../../hooks/useDisputes';
import { useFormatters } from '../../hooks/useFormatters';
import { isStatement, isUnresolved } from './disputeStatements';

function getEventLabel(t: TFunction<'trust'>, event: DisputeEvent, dispute: Dispute): string {
  const { kind } = event;
  if (kind === 'in_review') return t('dispute.steps.review');
  if (kind !== 'opened' && kind !== 'replied') return t(`dispute.status.${kind}.title`);
  if (!isStatement(event)) return t('dispute.steps.opened.system');
  const actor = event.actorRole === dispute.viewerRole ? 'own' : event.actorRole;
  return t(`dispute.steps.${kind}.${actor}`);
}

export function DisputeTimeline({ dispute }: { dispute: Dispute }): ReactElement {
  const { t } = useTranslation('trust');
  const { formatDateTime } = useFormatters();
  const steps: TimelineStep[] = dispute.events.map((event) => ({
    key: String(event.id),
    label: getEventLabel(t, event, dispute),
    state: 'done',
    description: formatDateTime(event.createdAt),
  }));
  if (dispute.status === 'open') {
    steps.push({ key: 'waiting', label: t('dispute.steps.waiting'), state: 'current' });
  }
  if (isUnresolved(dispute)) {
    const state = dispute.status === 'in_review' ? 'current' : 'upcoming';
    steps.push({ key: 'decision', label: t('dispute.steps.decision'), state });
  }

  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('dispute.progress')}
      </Text>
      <Timeline steps={steps} />
    </Card>
  );
}
