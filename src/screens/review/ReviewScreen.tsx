import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { ReviewCard } from '../../components/ReviewCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNeed } from '../../hooks/useNeeds';
import type { ScreenProps } from '../../navigation/types';
import { ReviewForm } from './ReviewForm';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation('review');
  const { displayName } = useCurrentUser();
  const query = useNeed(route.params.needId);

  const need = query.data;
  if (need?.allowedActions.some((action) => action === 'review' || action === 'edit_review')) {
    return <ReviewForm need={need} />;
  }
  return (
    <Screen header={<StackHeader title={t('title')} subtitle={need?.title} />}>
      <QueryView query={query}>
        {({ ownReview }) => (
          <ScrollBody>
            <EmptyState
              icon={ownReview ? Lock : Star}
              tone="neutral"
              title={t(ownReview ? 'locked.title' : 'notAllowed.title')}
              message={t(ownReview ? 'locked.message' : 'notAllowed.message')}
            />
            {ownReview && <ReviewCard review={ownReview} authorName={displayName} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
