import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewCard } from '../../components/ReviewCard';
import { SectionHeader } from '../../components/SectionHeader';
import type { NeedDetail } from '../../hooks/useNeeds';

export function NeedReviews({ need }: { need: NeedDetail }): ReactElement {
  const { t } = useTranslation('needs');
  const navigation = useNavigation();
  const { ownReview, receivedReview, awardedProvider } = need;
  const editAction = {
    label: t('action.editReview'),
    onPress: () => navigation.navigate('Review', { needId: need.id }),
  };

  return (
    <>
      {ownReview && (
        <>
          <SectionHeader
            title={t('detail.ownReview')}
            action={need.allowedActions.includes('edit_review') ? editAction : undefined}
          />
          <ReviewCard review={ownReview} authorName={need.client.displayName} />
        </>
      )}
      {receivedReview && awardedProvider && (
        <>
          <SectionHeader title={t('detail.receivedReview')} />
          <ReviewCard
            review={receivedReview}
            authorName={awardedProvider.displayName}
            onReport={() =>
              navigation.navigate('Report', {
                targetType: 'review',
                targetId: receivedReview.id,
                userId: awardedProvider.id,
              })
            }
          />
        </>
      )}
    </>
  );
}
