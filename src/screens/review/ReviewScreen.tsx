import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NeedDetail } from '../../hooks/useNeeds';
import type { ScreenProps } from '../../navigation/types';
import { NeedLoader } from '../need/NeedLoader';
import { ReviewForm } from './ReviewForm';
import { ReviewUnavailable } from './ReviewUnavailable';

function canWriteReview({ allowedActions }: NeedDetail): boolean {
  return allowedActions.includes('review') || allowedActions.includes('edit_review');
}

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation('review');
  return (
    <NeedLoader needId={route.params.needId} title={t('title')}>
      {(need) =>
        canWriteReview(need) ? <ReviewForm need={need} /> : <ReviewUnavailable need={need} />
      }
    </NeedLoader>
  );
}
