import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import { useApi } from '../contexts/ApiContext';
import type { ResponseBody, Schemas } from '../services/apiTypes';
import type { Category } from '../theme/categories';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type BrowseNeed = Schemas['BrowseNeed'];
export type BrowseArea = Schemas['BrowseArea'];
type BrowsePage = ResponseBody<'get', '/needs'>;
type BrowseData = InfiniteData<BrowsePage, string | null>;
export type BrowseQuery = PagedQuery<BrowseNeed, BrowsePage>;

export interface BrowseFilter {
  sort: 'newest' | 'nearest';
  category?: Category;
  search?: string;
}

function getFilterKey({ sort, category, search }: BrowseFilter): unknown[] {
  return ['needs', 'browse', sort, category ?? 'all', search ?? ''];
}

/** The most recent results of `filter` around any point. They name their own area. */
function findLatestResults(queryClient: QueryClient, filter: BrowseFilter): BrowseData | undefined {
  const [latestQuery] = queryClient
    .getQueryCache()
    .findAll({ queryKey: getFilterKey(filter) })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  return latestQuery && queryClient.getQueryData<BrowseData>(latestQuery.queryKey);
}

/** Without `point`, the server searches around the provider's saved base. */
export function useBrowse(filter: BrowseFilter, point?: { lat: number; lng: number }): BrowseQuery {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  return usePagedQuery({
    queryKey: [...getFilterKey(filter), point ?? 'base'],
    fetchPage: (cursor, signal) =>
      api.get('/needs', { query: { ...filter, ...point, cursor }, signal }),
    // Offline, another filter's rows would stay on screen as if they were the new results.
    placeholderData: (previousData: BrowseData | undefined) =>
      (isOnline ? previousData : undefined) ?? findLatestResults(queryClient, filter),
    meta: { isPersisted: !filter.search },
  });
}
