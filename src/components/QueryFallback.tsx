import type { FetchStatus } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { hasErrorCode } from '../services/apiError';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonCards } from './SkeletonCards';

export interface QueryState {
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryState;
  skeleton?: ReactElement;
}

/** What to show while `query` has no data. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState onRetry={() => void query.refetch()} />;
  }
  return skeleton ?? <SkeletonCards />;
}
