import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../contexts/ApiContext';
import type { ResponseBody } from '../services/apiTypes';

export type Config = ResponseBody<'get', '/config'>;

const configStaleTimeMs = 10 * 60 * 1000;

/** The server's capabilities and the operator's contact details. */
export function useConfig(): UseQueryResult<Config> {
  const api = useApi();
  return useQuery({
    queryKey: ['config'],
    queryFn: ({ signal }) => api.get('/config', { signal }),
    staleTime: configStaleTimeMs,
  });
}
