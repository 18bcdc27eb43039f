import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../contexts/ApiContext';
import type { RequestBody, ResponseBody, Schemas } from '../services/apiTypes';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export type Notification = Schemas['Notification'];
export type NotificationKind = Schemas['NotificationKind'];
export type NotificationGroup = Schemas['NotificationGroup'];

type NotificationPage = ResponseBody<'get', '/me/notifications'>;
type Preferences = Schemas['NotificationPreferences'];
type PreferenceUpdate = RequestBody<'patch', '/me/notification-preferences'>;
type ReadRequest = RequestBody<'post', '/me/notifications/read'>;

const notificationKeys = {
  list: ['notifications', 'list'],
  preferences: ['notifications', 'preferences'],
};

export function useNotifications(): PagedQuery<Notification, NotificationPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: notificationKeys.list,
    fetchPage: (cursor, signal) => api.get('/me/notifications', { query: { cursor }, signal }),
  });
}

export function useUnreadNotificationCount(): number {
  return useNotifications().data?.pages[0]?.unreadCount ?? 0;
}

/** Without ids, marks all of them. */
export function useReadNotifications(options: {
  showsErrorToast: boolean;
}): WriteMutation<void, ReadRequest> {
  const api = useApi();
  return useWriteMutation({
    ...options,
    mutationFn: (body: ReadRequest) => api.post('/me/notifications/read', { body }),
    invalidates: [notificationKeys.list],
  });
}

export function useNotificationPreferences(): UseQueryResult<Preferences> {
  const api = useApi();
  return useQuery({
    queryKey: notificationKeys.preferences,
    queryFn: ({ signal }) => api.get('/me/notification-preferences', { signal }),
  });
}

export function useUpdateNotificationPreference(): WriteMutation<Preferences, PreferenceUpdate> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useWriteMutation({
    mutationFn: (body: PreferenceUpdate) => api.patch('/me/notification-preferences', { body }),
    onSuccess: (preferences) => queryClient.setQueryData(notificationKeys.preferences, preferences),
    invalidates: [notificationKeys.preferences],
    showsErrorToast: true,
  });
}
