import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../contexts/ApiContext';
import { useSession } from '../contexts/AuthContext';
import type { RequestBody, User } from '../services/apiTypes';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

type UserChanges = RequestBody<'patch', '/me'>;

export const currentUserKey = ['me'] as const;

export function useCurrentUser(): User {
  const api = useApi();
  const session = useSession();
  return useQuery({
    queryKey: currentUserKey,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    // The stored user renders at once, and counts as stale so that it is refetched.
    initialData: session.user,
    initialDataUpdatedAt: 0,
  }).data;
}

export function useUpdateUser(): WriteMutation<User, UserChanges> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useWriteMutation({
    mutationFn: (body: UserChanges) => api.patch('/me', { body }),
    onSuccess: async (user) => {
      // A response to an earlier GET must not overwrite the update.
      await queryClient.cancelQueries({ queryKey: currentUserKey, exact: true });
      queryClient.setQueryData(currentUserKey, user);
    },
  });
}
