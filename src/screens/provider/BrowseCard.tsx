import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import type { BrowseNeed } from '../../hooks/useBrowse';
import { NeedCardHeading } from './NeedCardHeading';
import { StandingRow } from './StandingRow';

export const BrowseCard = memo(function BrowseCard({ need }: { need: BrowseNeed }): ReactElement {
  const { t } = useTranslation('provider');
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('NeedDetail', { needId: need.id })}>
      <NeedCardHeading
        need={need}
        amountCents={need.budgetCents}
        amountLabel={t('browse.budget')}
      />
      <StandingRow standing={need.standing} deadline={need.deadline} />
    </Card>
  );
});
