import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewCard } from '../../components/ReviewCard';
import type { ProviderReview } from '../../hooks/useReviews';

export const ProviderReviewCard = memo(function ProviderReviewCard({
  review,
}: {
  review: ProviderReview;
}): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const navigation = useNavigation();
  const reportReview = (): void =>
    navigation.navigate('Report', { targetType: 'review', targetId: review.id });
  return (
    <ReviewCard
      review={review}
      authorName={review.authorName}
      caption={t('profile.paidNeed', { category: t(`common:category.${review.category}`) })}
      onReport={review.isOwn ? undefined : reportReview}
    />
  );
});
