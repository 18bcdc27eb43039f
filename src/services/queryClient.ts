import { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from './apiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** isPersisted: false keeps a query out of the offline cache. */
    queryMeta: { isPersisted?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15_000,
        // A collected query would also leave the offline cache, which has its own size limit.
        gcTime: Infinity,
        // By the time of the retry an unreachable server counts as offline, so the query pauses.
        retry: (failureCount, error) => failureCount < 1 && hasErrorCode(error, 'network'),
      },
      mutations: {
        // The default mode would pause an offline write and send it later without the user.
        networkMode: 'always',
        // A short time would poll for as long as a write outlives its screen.
        gcTime: Infinity,
      },
    },
  });
}
