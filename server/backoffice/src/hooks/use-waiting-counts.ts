import { useQuery } from '@tanstack/react-query';
import { api, readData } from '../api/client';
import { CASES_KEY } from '../api/query-client';
import type { Schemas } from '../api/types';

const REFETCH_INTERVAL_MS = 30_000;

export function useWaitingCounts(): Schemas['WaitingCounts'] | undefined {
  return useQuery({
    queryKey: [CASES_KEY, 'counts'],
    queryFn: () => readData(api.GET('/backoffice/api/counts')),
    refetchInterval: REFETCH_INTERVAL_MS,
  }).data;
}
