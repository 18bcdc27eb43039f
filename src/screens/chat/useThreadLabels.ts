import { useTranslation } from 'react-i18next';

import { useNeedTitle } from '../../hooks/useNeedTitle';
import type { ThreadSummary } from '../../hooks/useThreads';

interface ThreadLabels {
  title: string;
  subtitle: string;
}

export function useThreadLabels(thread: ThreadSummary): ThreadLabels {
  const { t } = useTranslation(['chat', 'common']);
  const getNeedTitle = useNeedTitle();
  const { displayName, isDeleted } = thread.otherParty;
  const needTitle = getNeedTitle({ title: thread.needTitle, category: thread.needCategory });
  // Clients are anonymous until the award, so only the need tells their threads apart.
  if (displayName === null && !isDeleted) return { title: needTitle, subtitle: t('client') };
  return { title: displayName ?? t('common:deletedUser'), subtitle: needTitle };
}
