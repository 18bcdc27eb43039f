import type { ReactElement } from 'react';

import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useNeed, type NeedDetail } from '../../hooks/useNeeds';
import { hasErrorCode } from '../../services/apiError';

interface NeedLoaderProps {
  needId: string;
  /** The header's title until the need has loaded. */
  title: string;
  children: (need: NeedDetail, refetch: () => Promise<unknown>) => ReactElement;
}

/** Draws the loading, error and not-found states of a screen whose header depends on the need. */
export function NeedLoader({ needId, title, children }: NeedLoaderProps): ReactElement {
  const query = useNeed(needId);
  // A cached need outlives a failed refetch, but not the loss of access to it.
  if (query.data && !hasErrorCode(query.error, 'not_found')) {
    return children(query.data, query.refetch);
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}
