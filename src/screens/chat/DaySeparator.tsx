import type { ReactElement } from 'react';

import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

export function DaySeparator({ time }: { time: string }): ReactElement {
  const { formatDay } = useFormatters();
  // "Today" becomes "Yesterday" while the chat stays open.
  useNow();
  return (
    <Text role="heading" variant="caption" color="secondary" className="pb-3 pt-2 text-center">
      {formatDay(time)}
    </Text>
  );
}
