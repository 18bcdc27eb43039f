import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { ReviewCard } from '../../components/ReviewCard';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import type { NeedDetail } from '../../hooks/useNeeds';

export function PaidNeedSections({ need }: { need: NeedDetail }): ReactElement {
  const { t } = useTranslation(['provider', 'common']);
  const navigation = useNavigation();
  const { id: needId, client, ownReview, receivedReview } = need;
  const editAction = {
    label: t('common:action.edit'),
    onPress: () => navigation.navigate('Review', { needId }),
  };

  return (
    <>
      <RowGroup>
        <ListRow
          icon={ReceiptText}
          label={t('detail.receipt')}
          onPress={() => navigation.navigate('Receipt', { needId })}
        />
      </RowGroup>
      {receivedReview && (
        <>
          <SectionHeader title={t('detail.receivedReview')} />
          <ReviewCard
            review={receivedReview}
            authorName={client.displayName}
            onReport={() =>
              navigation.navigate('Report', {
                targetType: 'review',
                targetId: receivedReview.id,
                userId: client.id,
              })
            }
          />
        </>
      )}
      {ownReview && (
        <>
          <SectionHeader
            title={t('detail.ownReview')}
            action={need.allowedActions.includes('edit_review') ? editAction : undefined}
          />
          <ReviewCard review={ownReview} authorName={need.awardedProvider?.displayName ?? null} />
        </>
      )}
    </>
  );
}
