import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useProviderReviews, usePublicProvider, type ProviderReview } from '../../hooks/useReviews';
import { hasErrorCode } from '../../services/apiError';
import { ProviderIdentityCard } from './ProviderIdentityCard';
import { ProviderMenu } from './ProviderMenu';
import { ProviderReviewCard } from './ProviderReviewCard';
import { RatingCard } from './RatingCard';

interface ProviderProfileViewProps {
  providerId: string;
  footer?: ReactNode;
}

function renderReview({ item }: { item: ProviderReview }): ReactElement {
  return <ProviderReviewCard review={item} />;
}

export function ProviderProfileView({
  providerId,
  footer,
}: ProviderProfileViewProps): ReactElement {
  const { t } = useTranslation('review');
  const isOwnProfile = useCurrentUser().id === providerId;
  const providerQuery = usePublicProvider(providerId);
  const reviewsQuery = useProviderReviews(providerId);
  const refetchAll = (): Promise<unknown> =>
    Promise.all([providerQuery.refetch(), reviewsQuery.refetch()]);
  // A profile that was hidden since it was cached must not stay on screen.
  const data = hasErrorCode(providerQuery.error, 'not_found') ? undefined : providerQuery.data;

  return (
    <Screen
      header={
        <StackHeader
          title={t('profile.title')}
          actions={data && !isOwnProfile && <ProviderMenu provider={data} />}
        />
      }
      footer={data && footer}
    >
      <QueryView query={{ ...providerQuery, data, refetch: refetchAll }}>
        {(provider) => (
          <PagedList
            query={reviewsQuery}
            renderItem={renderReview}
            keyExtractor={(review) => review.id}
            onRefresh={refetchAll}
            header={
              <>
                <ProviderIdentityCard provider={provider} />
                {provider.completedCount > 0 && <RatingCard provider={provider} />}
              </>
            }
            empty={
              <EmptyState
                icon={Star}
                tone="neutral"
                title={t('profile.noReviews.title')}
                message={t('profile.noReviews.message')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
