import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ReviewCard } from '../../components/ReviewCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { NeedDetail } from '../../hooks/useNeeds';
import { ViewNeedButton } from '../need/ViewNeedButton';

/** Shown before the need is paid, and after the review's edit deadline. */
export function ReviewUnavailable({ need }: { need: NeedDetail }): ReactElement {
  const { t } = useTranslation('review');
  const { displayName } = useCurrentUser();
  const { ownReview } = need;
  return (
    <Screen
      header={<StackHeader title={t('title')} subtitle={need.title} />}
      footer={<ViewNeedButton needId={need.id} />}
    >
      <ScrollBody>
        <EmptyState
          icon={ownReview ? Lock : Star}
          tone="neutral"
          title={t(ownReview ? 'locked.title' : 'notAllowed.title')}
          message={t(ownReview ? 'locked.message' : 'notAllowed.message')}
        />
        {ownReview && <ReviewCard review={ownReview} authorName={displayName} />}
      </ScrollBody>
    </Screen>
  );
}
