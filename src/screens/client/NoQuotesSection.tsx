import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { NeedDetail } from '../../hooks/useNeeds';
import { NeedDescription } from '../need/NeedDescription';

interface NoQuotesSectionProps {
  need: NeedDetail;
  onRaiseBudget: () => void;
}

export function NoQuotesSection({ need, onRaiseBudget }: NoQuotesSectionProps): ReactElement {
  const { t } = useTranslation('needs');
  const navigation = useNavigation();
  const editButton = need.allowedActions.includes('edit') && (
    <Button
      variant="secondary"
      size="small"
      icon={Pencil}
      label={t('action.edit')}
      onPress={() => navigation.navigate('EditNeed', { needId: need.id })}
    />
  );

  return (
    <View className="gap-3 pt-3">
      {need.suggestsHigherBudget && need.allowedActions.includes('raise_budget') ? (
        <EmptyState
          icon={TrendingUp}
          title={t('detail.suggestion.title')}
          message={t('detail.suggestion.message')}
          action={{ label: t('action.raiseBudget'), onPress: onRaiseBudget }}
        />
      ) : (
        <EmptyState
          icon={Hourglass}
          title={t('detail.waiting.title')}
          message={t('detail.waiting.message')}
        />
      )}
      <NeedDescription need={need} action={editButton} />
    </View>
  );
}
