import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, readData } from '../api/client';
import { agentQueryKey, clearSignedInAgent } from '../api/query-client';
import type { Schemas } from '../api/types';

/** The data is null once the server has denied access to any request, this one included. */
export function useAgent(): UseQueryResult<Schemas['Agent'] | null> {
  return useQuery({
    queryKey: agentQueryKey,
    queryFn: () => readData(api.GET('/backoffice/api/me')),
    staleTime: Infinity,
  });
}

export function useGoogleClientId(): UseQueryResult<string> {
  return useQuery({
    queryKey: ['config'],
    queryFn: async () => (await readData(api.GET('/backoffice/api/config'))).googleClientId,
    staleTime: Infinity,
  });
}

export function useSignIn(): UseMutationResult<Schemas['Agent'], Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (idToken) => readData(api.POST('/backoffice/api/sign-in', { body: { idToken } })),
    onSuccess: (agent) => queryClient.setQueryData(agentQueryKey, agent),
  });
}

export function useSignOut(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => readData(api.POST('/backoffice/api/sign-out')),
    onSuccess: clearSignedInAgent,
  });
}
