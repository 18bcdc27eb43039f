import { differenceInHours } from 'date-fns/differenceInHours';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '../../components/IconText';
import { useFormatters } from '../../hooks/useFormatters';

const urgentHours = 24;

export function TimeLeft({ deadline }: { deadline: string }): ReactElement {
  const { t } = useTranslation('provider');
  const { formatTimeUntil } = useFormatters();
  const isUrgent = differenceInHours(deadline, new Date()) < urgentHours;
  return (
    <IconText
      icon={Clock}
      text={t('browse.timeLeft', { duration: formatTimeUntil(deadline) })}
      color={isUrgent ? 'warning' : 'secondary'}
      weight={isUrgent ? 'semibold' : 'regular'}
    />
  );
}
