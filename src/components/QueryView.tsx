import type { ReactElement, ReactNode } from 'react';

import { hasErrorCode } from '../services/apiError';
import { QueryFallback, type QueryState } from './QueryFallback';
import { ScrollBody } from './ScrollBody';

interface QueryViewProps<Data> {
  query: QueryState & { data: Data | undefined };
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Cached data stays on screen when a refetch fails, unless the resource is gone. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const isGone = hasErrorCode(query.error, 'not_found');
  if (query.data !== undefined && !isGone) return children(query.data);
  return (
    <ScrollBody>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollBody>
  );
}
