import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../contexts/ApiContext';
import type { Schemas } from '../services/apiTypes';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type Earnings = Schemas['Earnings'];
export type PaidNeed = Schemas['PaidNeed'];

// These figures are derived from needs, so whatever invalidates the needs invalidates them.
const earningsKeys = {
  summary: ['needs', 'earnings'],
  paidNeeds: ['needs', 'paid'],
  savings: ['needs', 'savings'],
};

export function useEarnings(): UseQueryResult<Earnings> {
  const api = useApi();
  return useQuery({
    queryKey: earningsKeys.summary,
    queryFn: ({ signal }) => api.get('/me/earnings', { signal }),
  });
}

export function usePaidNeeds(): PagedQuery<PaidNeed> {
  const api = useApi();
  return usePagedQuery({
    queryKey: earningsKeys.paidNeeds,
    fetchPage: (cursor, signal) =>
      api.get('/me/earnings/paid-needs', { query: { cursor }, signal }),
  });
}

export function useSavings(): UseQueryResult<Schemas['Savings']> {
  const api = useApi();
  return useQuery({
    queryKey: earningsKeys.savings,
    queryFn: ({ signal }) => api.get('/me/savings', { signal }),
  });
}
