import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { DeletionStatus } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { categoryIcons } from '../../theme/categories';

export function PendingDeletion({ status }: { status: DeletionStatus }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { escalatesAt, unfinishedNeeds } = status;
  const isWaiting = escalatesAt !== null && unfinishedNeeds.length > 0;
  return (
    <>
      <EmptyState
        icon={Hourglass}
        tone="warning"
        title={t('deletion.pending.title')}
        message={
          isWaiting
            ? t('deletion.pending.message', { date: formatDate(escalatesAt) })
            : t('deletion.pending.messageFinished')
        }
      />
      {isWaiting && (
        <RowGroup title={t('deletion.pending.unfinished')}>
          {unfinishedNeeds.map(({ id, title, category }) => (
            <ListRow
              key={id}
              icon={categoryIcons[category]}
              label={title || t(`common:category.${category}`)}
              onPress={() => navigation.navigate('NeedDetail', { needId: id })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
