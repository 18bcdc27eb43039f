import { isFuture } from 'date-fns/isFuture';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { Visit } from '../../hooks/useVisit';
import type { Tone } from '../../theme/tones';

interface VisitSummaryProps {
  visit: Visit;
  canConfirm: boolean;
}

type VisitStatus = 'sent' | 'received' | 'confirmed' | 'lapsed';

const statusTones: Record<VisitStatus, Tone> = {
  sent: 'primary',
  received: 'warning',
  confirmed: 'success',
  lapsed: 'neutral',
};

function getVisitStatus(visit: Visit, canConfirm: boolean): VisitStatus {
  if (visit.confirmedAt) return 'confirmed';
  if (canConfirm) return 'received';
  return isFuture(visit.scheduledAt) ? 'sent' : 'lapsed';
}

export function VisitSummary({ visit, canConfirm }: VisitSummaryProps): ReactElement {
  const { t } = useTranslation('visit');
  const { formatDay, formatMonth, formatTime } = useFormatters();
  const status = getVisitStatus(visit, canConfirm);
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text role="heading" variant="subheading">
          {t('title')}
        </Text>
        <Pill tone={statusTones[status]} label={t(`status.${status}`)} />
      </View>
      <View className="flex-row items-center gap-3">
        <View aria-hidden className="min-w-[52px] overflow-hidden rounded-control bg-primaryTint">
          <View className="items-center bg-primary px-2 py-0.5">
            <Text variant="micro" weight="semibold" color="white">
              {formatMonth(visit.scheduledAt)}
            </Text>
          </View>
          <Text variant="heading" color="accent" className="py-1 text-center">
            {new Date(visit.scheduledAt).getDate()}
          </Text>
        </View>
        <View accessible className="flex-1">
          <Text variant="subheading">{formatDay(visit.scheduledAt)}</Text>
          <Text color="secondary">{t('at', { time: formatTime(visit.scheduledAt) })}</Text>
        </View>
      </View>
    </>
  );
}
