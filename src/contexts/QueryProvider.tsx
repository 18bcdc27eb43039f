import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { createOfflineCache } from '../services/offlineCache';
import { createQueryClient } from '../services/queryClient';

interface QueryProviderProps {
  /** Undefined while signed out, when nothing is stored. */
  userId: string | undefined;
  children: ReactNode;
}

/** Renders children once the offline cache is loaded, so a cached screen shows no skeleton. */
export function QueryProvider({ userId, children }: QueryProviderProps): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const offlineCache = useMemo(
    () => (userId === undefined ? null : createOfflineCache(queryClient, userId)),
    [queryClient, userId],
  );
  const [isRestored, setIsRestored] = useState(offlineCache === null);

  useEffect(() => {
    void offlineCache?.restore().then(() => setIsRestored(true));
  }, [offlineCache]);

  useEffect(
    () => (isRestored ? offlineCache?.startSaving() : undefined),
    [isRestored, offlineCache],
  );

  return isRestored ? (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  ) : null;
}
