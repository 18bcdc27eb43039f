import type { ReactElement } from 'react';

import { QueryFallback, type QueryState } from '../../components/QueryFallback';
import { SkeletonCards } from '../../components/SkeletonCards';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Stands in for one card of a screen. Offline, the screen's banner explains its absence. */
export function SummaryFallback({ query }: { query: QueryState }): ReactElement | null {
  if (!useIsOnline()) return null;
  return <QueryFallback query={query} skeleton={<SkeletonCards count={1} />} />;
}
