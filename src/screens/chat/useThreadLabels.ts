import { useTranslation } from 'react-i18next';

import { useNeedTitle } from '../../hooks/useNeedTitle';
import type { ThreadSummary } from '../../hooks/useThreads';

interface ThreadLabels {
  name: string;
  needTitle: string;
}

/** Fills in for a name or title that was erased, or that this user may not see. */
export function useThreadLabels({
  otherParty,
  needTitle,
  needCategory,
}: ThreadSummary): ThreadLabels {
  const { t } = useTranslation(['chat', 'common']);
  const getNeedTitle = useNeedTitle();
  return {
    name: otherParty.displayName ?? t(otherParty.isDeleted ? 'common:deletedUser' : 'client'),
    needTitle: getNeedTitle({ title: needTitle, category: needCategory }),
  };
}
