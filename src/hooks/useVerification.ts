import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../contexts/ApiContext';
import type { RequestBody, Schemas } from '../services/apiTypes';
import { currentUserKey } from './useCurrentUser';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export type Verification = Schemas['Verification'];
type VerificationInput = RequestBody<'post', '/me/verification'>;

export function useVerification(): UseQueryResult<Verification> {
  const api = useApi();
  return useQuery({
    queryKey: [...currentUserKey, 'verification'],
    queryFn: ({ signal }) => api.get('/me/verification', { signal }),
  });
}

export function useSubmitVerification(): WriteMutation<Verification, VerificationInput> {
  const api = useApi();
  return useWriteMutation({
    mutationFn: (body: VerificationInput, idempotencyKey) =>
      api.post('/me/verification', { body, idempotencyKey }),
    // The provider profile and each need's detail also carry the status.
    invalidates: [currentUserKey, ['needs']],
  });
}
