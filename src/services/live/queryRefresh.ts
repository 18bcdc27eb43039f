import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

const queriesAwaitingRefresh = new WeakSet<Query>();

/** Runs callback once the query's request in flight has settled, or at once if there is none. */
export function runWhenIdle(queryClient: QueryClient, query: Query, callback: () => void): void {
  if (query.state.fetchStatus === 'idle') {
    callback();
    return;
  }
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.query !== query || query.state.fetchStatus !== 'idle') return;
    unsubscribe();
    // The query is still finishing its update while it notifies.
    queueMicrotask(callback);
  });
}

/**
 * Invalidates the matching queries. A request in flight may predate the change, and cancelling it
 * would starve the query during a burst of changes, so one more request follows it instead.
 */
export function refreshQueries(queryClient: QueryClient, filters: QueryFilters = {}): void {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    if (queriesAwaitingRefresh.has(query)) continue;
    queriesAwaitingRefresh.add(query);
    runWhenIdle(queryClient, query, () => {
      queriesAwaitingRefresh.delete(query);
      void queryClient.invalidateQueries(
        { predicate: (other) => other === query },
        { cancelRefetch: false },
      );
    });
  }
}
