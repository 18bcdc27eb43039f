import Gavel from 'lucide-react-native/icons/gavel';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pill } from '../../components/Pill';
import type { Standing } from '../../hooks/useQuotes';
import { TimeLeft } from './TimeLeft';
import { useStandingText } from './useStandingText';

interface StandingRowProps {
  standing: Standing;
  deadline: string;
}

export function StandingRow({ standing, deadline }: StandingRowProps): ReactElement {
  const { describeOpen } = useStandingText();
  const rankIcon = standing.rank === null ? undefined : Gavel;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Pill {...describeOpen(standing)} icon={standing.quoteCount === 0 ? Sparkles : rankIcon} />
      <TimeLeft deadline={deadline} />
    </View>
  );
}
