import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/types';
import { ClientNeedDetail } from '../client/ClientNeedDetail';
import { ProviderNeedDetail } from '../provider/ProviderNeedDetail';
import { NeedLoader } from './NeedLoader';

export function NeedDetailScreen({ route }: ScreenProps<'NeedDetail'>): ReactElement {
  const { t } = useTranslation('needs');
  const { needId } = route.params;
  return (
    // A link to another need reuses this screen, and the key closes the previous need's sheets.
    <NeedLoader key={needId} needId={needId} title={t('detail.title')}>
      {(need, refetch) =>
        need.viewerRole === 'client' ? (
          <ClientNeedDetail need={need} onRefresh={refetch} />
        ) : (
          <ProviderNeedDetail need={need} onRefresh={refetch} />
        )
      }
    </NeedLoader>
  );
}
