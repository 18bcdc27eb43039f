import type { ReactElement, ReactNode } from 'react';

import { QueryFallback, type QueryState } from './QueryFallback';
import { ScrollBody } from './ScrollBody';

interface QueryViewProps<Data> {
  query: QueryState & { data: Data | undefined };
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Cached data stays on screen when a refetch fails. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <ScrollBody>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollBody>
  );
}
