import { useTranslation } from 'react-i18next';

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
  return {
    name: otherParty.displayName ?? t(otherParty.isDeleted ? 'common:deletedUser' : 'client'),
    needTitle: needTitle || t(`common:categoryFull.${needCategory}`),
  };
}
