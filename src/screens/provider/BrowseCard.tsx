import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import type { BrowseNeed } from '../../hooks/useBrowse';
import { NeedSummary } from './NeedSummary';

export const BrowseCard = memo(function BrowseCard({ need }: { need: BrowseNeed }): ReactElement {
  const { t } = useTranslation('provider');
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('NeedDetail', { needId: need.id })}>
      <NeedSummary
        need={need}
        amountCents={need.budgetCents}
        amountLabel={t('browse.budget')}
        standing={need.standing}
      />
    </Card>
  );
});
