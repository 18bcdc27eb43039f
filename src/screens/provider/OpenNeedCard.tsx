import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { CategoryTile } from '../../components/CategoryTile';
import { Divider } from '../../components/Divider';
import type { NeedDetail } from '../../hooks/useNeeds';
import { NeedContent } from '../need/NeedContent';
import { HeadlineAmount } from './HeadlineAmount';
import { NeedLocation } from './NeedLocation';
import { TimeLeft } from './TimeLeft';

export function OpenNeedCard({ need }: { need: NeedDetail }): ReactElement {
  const { t } = useTranslation('provider');
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <CategoryTile category={need.category} size="grid" />
        <View className="flex-1">
          <HeadlineAmount label={t('detail.budget')} amountCents={need.budgetCents} />
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1">
        <NeedLocation regionName={need.regionName} distanceKm={need.distanceKm} />
        <TimeLeft deadline={need.deadline} />
      </View>
      <Divider />
      <NeedContent need={need} />
    </Card>
  );
}
