import { keepPreviousData } from '@tanstack/react-query';
import { useApi } from '../contexts/ApiContext';
import type { ResponseBody, Schemas } from '../services/apiTypes';
import type { Category } from '../theme/categories';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type BrowseNeed = Schemas['BrowseNeed'];
export type BrowseArea = Schemas['BrowseArea'];
export type BrowseQuery = PagedQuery<BrowseNeed, ResponseBody<'get', '/needs'>>;

export interface BrowseFilter {
  sort: 'newest' | 'nearest';
  category?: Category;
  search?: string;
}

/** Without `point`, the server searches around the provider's saved base. */
export function useBrowse(filter: BrowseFilter, point?: { lat: number; lng: number }): BrowseQuery {
  const api = useApi();
  const isOnline = useIsOnline();
  const query = { ...filter, ...point };
  return usePagedQuery({
    queryKey: ['needs', 'browse', query],
    fetchPage: (cursor, signal) => api.get('/needs', { query: { ...query, cursor }, signal }),
    // Offline, the previous filter's rows would stay on screen as if they were the new results.
    placeholderData: isOnline ? keepPreviousData : undefined,
    meta: { isPersisted: !filter.search },
  });
}
