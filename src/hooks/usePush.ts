import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PushPermission } from '../adapters/push';
import { useAdapters } from '../contexts/AdaptersContext';
import { useApi } from '../contexts/ApiContext';

interface PushPermissionState {
  permission: PushPermission | undefined;
  requestPermission: () => Promise<void>;
}

const pushKeys = { permission: ['push', 'permission'], registration: ['push', 'registration'] };

export function usePushPermission(): PushPermissionState {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  // Read again on every return to the app, which may be from the system's settings.
  const { data: permission } = useQuery({
    queryKey: pushKeys.permission,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { isPersisted: false },
  });
  return {
    permission,
    requestPermission: async () => {
      queryClient.setQueryData(pushKeys.permission, await push.requestPermission());
    },
  };
}

/** Registers the device's token once a launch. As a query, it waits for a connection and retries. */
export function usePushRegistration(): void {
  const api = useApi();
  const { push } = useAdapters();
  const { permission } = usePushPermission();
  useQuery({
    queryKey: pushKeys.registration,
    queryFn: async () => {
      const token = await push.getToken();
      if (token) await api.put('/me/push-token', { body: { token } });
      return token;
    },
    enabled: permission === 'granted',
    staleTime: 'static',
    retry: 5,
    meta: { isPersisted: false },
  });
}
