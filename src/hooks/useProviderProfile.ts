import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/ApiContext';
import type { RequestBody, Schemas } from '../services/apiTypes';
import { currentUserKey, useCurrentUser } from './useCurrentUser';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export type OwnProviderProfile = Schemas['OwnProviderProfile'];
type ProviderProfileInput = RequestBody<'put', '/me/provider-profile'>;

const ownProviderProfileKey = [...currentUserKey, 'providerProfile'];

/** Stays disabled for a user who is not a provider. */
export function useOwnProviderProfile(): UseQueryResult<OwnProviderProfile> {
  const api = useApi();
  const { isProvider } = useCurrentUser();
  return useQuery({
    queryKey: ownProviderProfileKey,
    queryFn: ({ signal }) => api.get('/me/provider-profile', { signal }),
    enabled: isProvider,
  });
}

export function useSaveProviderProfile(): WriteMutation<OwnProviderProfile, ProviderProfileInput> {
  const api = useApi();
  return useWriteMutation({
    mutationFn: (body: ProviderProfileInput) => api.put('/me/provider-profile', { body }),
    invalidates: [currentUserKey, ['needs'], ['providers']],
  });
}
