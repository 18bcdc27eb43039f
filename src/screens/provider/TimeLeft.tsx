import { differenceInHours } from 'date-fns/differenceInHours';
import { isAfter } from 'date-fns/isAfter';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '../../components/IconText';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

const urgentHours = 24;

export function TimeLeft({ deadline }: { deadline: string }): ReactElement {
  const { t } = useTranslation('provider');
  const { formatTimeUntil } = useFormatters();
  const now = useNow();
  // A cached need can outlive its deadline.
  if (!isAfter(deadline, now)) return <IconText icon={Clock} text={t('browse.deadlinePassed')} />;

  const isUrgent = differenceInHours(deadline, now) < urgentHours;
  return (
    <IconText
      icon={Clock}
      text={t('browse.timeLeft', { duration: formatTimeUntil(deadline) })}
      color={isUrgent ? 'warning' : 'secondary'}
      weight={isUrgent ? 'semibold' : 'regular'}
    />
  );
}
