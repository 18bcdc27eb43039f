import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersContext';
import { useApi } from '../contexts/ApiContext';
import { sendPendingSignOuts } from '../services/pendingSignOuts';

/**
 * Sends the sign-outs that have not reached the server, once per query client: at launch and after
 * each change of account. As a query, it waits for a connection and retries with backoff.
 */
export function usePendingSignOuts(): void {
  const { baseUrl } = useApi();
  const { tokenStorage } = useAdapters();
  useQuery({
    queryKey: ['pendingSignOuts'],
    queryFn: () => sendPendingSignOuts(baseUrl, tokenStorage).then(() => null),
    staleTime: 'static',
    retry: true,
    meta: { isPersisted: false },
  });
}
