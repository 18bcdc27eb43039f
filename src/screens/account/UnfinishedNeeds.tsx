import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { DeletionStatus } from '../../hooks/useAccount';
import { useNeedTitle } from '../../hooks/useNeedTitle';
import { categoryIcons } from '../../theme/categories';

interface UnfinishedNeedsProps {
  needs: DeletionStatus['unfinishedNeeds'];
}

/** The awarded needs that delay erasure. */
export function UnfinishedNeeds({ needs }: UnfinishedNeedsProps): ReactElement | null {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const getNeedTitle = useNeedTitle();
  if (needs.length === 0) return null;
  return (
    <RowGroup title={t('deletion.unfinished')}>
      {needs.map((need) => (
        <ListRow
          key={need.id}
          icon={categoryIcons[need.category]}
          label={getNeedTitle(need)}
          onPress={() => navigation.navigate('NeedDetail', { needId: need.id })}
        />
      ))}
    </RowGroup>
  );
}
