import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { getProblemCode } from './client';

export const agentQueryKey = ['agent'];

/** The key prefix of all case data, so that one call refreshes or drops it. */
export const CASES_KEY = 'cases';

function isAccessDenied(error: Error): boolean {
  const code = getProblemCode(error);
  return code === 'unauthenticated' || code === 'forbidden';
}

export function clearSignedInAgent(): void {
  queryClient.setQueryData(agentQueryKey, null);
  queryClient.removeQueries({ queryKey: [CASES_KEY] });
}

function handleError(error: Error): void {
  if (isAccessDenied(error)) clearSignedInAgent();
}

// Offline, a request fails and shows its error instead of pausing.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleError }),
  mutationCache: new MutationCache({ onError: handleError }),
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
