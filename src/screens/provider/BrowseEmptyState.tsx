import { useNavigation } from '@react-navigation/native';
import Radar from 'lucide-react-native/icons/radar';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

interface BrowseEmptyStateProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function BrowseEmptyState({
  isFiltered,
  onClearFilters,
}: BrowseEmptyStateProps): ReactElement {
  const { t } = useTranslation('provider');
  const navigation = useNavigation();
  return isFiltered ? (
    <EmptyState
      icon={SearchX}
      title={t('browse.noMatchesTitle')}
      message={t('browse.noMatchesMessage')}
      action={{ label: t('browse.clearFilters'), onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon={Radar}
      title={t('browse.emptyTitle')}
      message={t('browse.emptyMessage')}
      action={{ label: t('area.edit'), onPress: () => navigation.navigate('ProviderProfileForm') }}
    />
  );
}
