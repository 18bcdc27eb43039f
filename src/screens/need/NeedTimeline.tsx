import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Timeline, type TimelineStep } from '../../components/Timeline';
import { useFormatters } from '../../hooks/useFormatters';
import type { NeedDetail } from '../../hooks/useNeeds';
import type { Schemas } from '../../services/apiTypes';

type NextStep = 'work' | 'confirmation' | 'payment' | 'review' | 'resolution';
type EventKind = Schemas['NeedEvent']['kind'];

const nextStepsByStatus: Record<Schemas['NeedStatus'], NextStep[]> = {
  open: [],
  awarded: ['work', 'confirmation', 'payment', 'review'],
  done_by_provider: ['confirmation', 'payment', 'review'],
  completed: ['payment', 'review'],
  paid: ['review'],
  disputed: ['resolution'],
  cancelled: [],
  expired: [],
};

const failureKinds: EventKind[] = ['cancel', 'expire', 'open_dispute'];
/** The other kinds always have the same actor. */
const kindsWithActor: EventKind[] = ['cancel', 'open_dispute', 'withdraw_dispute'];

export function NeedTimeline({ need }: { need: NeedDetail }): ReactElement | null {
  const { t } = useTranslation('needs');
  const { formatDate, formatDay, formatTime } = useFormatters();
  if (need.events.length === 0) return null;

  const formatEventTime = (time: string): string =>
    isToday(time) ? `${formatDay(time)}, ${formatTime(time)}` : formatDate(time);

  const eventSteps = need.events.map(({ kind, actorRole, createdAt }, index): TimelineStep => ({
    key: `${kind}-${index}`,
    label: t(`timeline.event.${kind}`),
    state: failureKinds.includes(kind) ? 'failed' : 'done',
    time: formatEventTime(createdAt),
    description:
      kindsWithActor.includes(kind) && actorRole !== need.viewerRole
        ? t(`timeline.actor.${actorRole}`)
        : undefined,
  }));

  const nextSteps = nextStepsByStatus[need.status].map((key, index): TimelineStep => {
    if (key === 'review' && need.ownReview) {
      const time = formatEventTime(need.ownReview.createdAt);
      return { key, label: t('timeline.reviewed'), state: 'done', time };
    }
    return {
      key,
      label: t(`timeline.next.${key}`),
      state: index === 0 ? 'current' : 'upcoming',
      time:
        key === 'confirmation' && need.autoCompleteAt
          ? t('timeline.automaticOn', { date: formatDate(need.autoCompleteAt) })
          : undefined,
    };
  });

  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('timeline.title')}
      </Text>
      <Timeline steps={[...eventSteps, ...nextSteps]} />
    </Card>
  );
}
