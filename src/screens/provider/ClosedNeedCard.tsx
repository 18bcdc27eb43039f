import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { NeedDetail } from '../../hooks/useNeeds';
import { useLossText } from './useLossText';

const outcomeIcons = { cancelled: CircleX, expired: Hourglass, awardedToOther: CircleMinus };

/** How a need closed, for a provider who did not win it. */
export function ClosedNeedCard({ need }: { need: NeedDetail }): ReactElement {
  const { t } = useTranslation('provider');
  const { status, standing } = need;
  const lossText = useLossText(standing);
  const outcome = status === 'cancelled' || status === 'expired' ? status : 'awardedToOther';
  return (
    <Card stripTone="neutral">
      <View className="flex-row items-center gap-3">
        <IconTile icon={outcomeIcons[outcome]} tone="neutral" />
        <Text role="heading" variant="subheading" className="flex-1">
          {t(`detail.outcome.${outcome}`)}
        </Text>
      </View>
      {lossText ? <Text color="secondary">{lossText}</Text> : null}
    </Card>
  );
}
