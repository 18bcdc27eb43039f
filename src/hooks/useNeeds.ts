import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../contexts/ApiContext';
import { useSession } from '../contexts/AuthContext';
import { getAccountStorageKey } from '../services/accountStorage';
import type { RequestBody, Schemas } from '../services/apiTypes';
import { sendWithStoredKey } from '../services/storedIdempotencyKey';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export type NeedDetail = Schemas['NeedDetail'];
export type NeedInput = Schemas['NeedInput'];
export type MyNeed = Schemas['MyNeed'];
export type ReceivedQuote = Schemas['ReceivedQuote'];
type Acceptance = RequestBody<'post', '/needs/{id}/accept'>;

export const needKeys = {
  all: ['needs'] as const,
  mine: ['needs', 'mine'] as const,
  detail: (needId: string) => ['needs', 'detail', needId] as const,
};

export function useNeed(needId: string): UseQueryResult<NeedDetail> {
  const api = useApi();
  return useQuery({
    queryKey: needKeys.detail(needId),
    queryFn: ({ signal }) => api.get('/needs/{id}', { path: { id: needId }, signal }),
  });
}

/** Returns a reader of the cached need, for a callback that runs after a refetch. */
export function useCachedNeed(needId: string): () => NeedDetail | undefined {
  const queryClient = useQueryClient();
  return () => queryClient.getQueryData(needKeys.detail(needId));
}

export function useMyNeeds(): PagedQuery<MyNeed> {
  const api = useApi();
  return usePagedQuery({
    queryKey: needKeys.mine,
    fetchPage: (cursor, signal) => api.get('/me/needs', { query: { cursor }, signal }),
  });
}

export function usePostNeed(): WriteMutation<NeedDetail, NeedInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  // The draft outlives the form, so a need whose response was lost can be sent again after a restart.
  const storageKey = getAccountStorageKey(useSession().user.id, 'idempotencyKey.postNeed');
  return useWriteMutation({
    mutationFn: (body: NeedInput, newKey) =>
      sendWithStoredKey(storageKey, newKey, (idempotencyKey) =>
        api.post('/needs', { body, idempotencyKey }),
      ),
    onSuccess: (need) => queryClient.setQueryData(needKeys.detail(need.id), need),
    invalidates: [needKeys.mine],
  });
}

function useNeedMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<NeedDetail>,
): WriteMutation<NeedDetail, Variables> {
  const queryClient = useQueryClient();
  return useWriteMutation({
    mutationFn,
    onSuccess: (need) => queryClient.setQueryData(needKeys.detail(need.id), need),
    invalidates: [needKeys.all, ['quotes'], ['threads']],
    awaitsRefetch: false,
  });
}

export function useEditNeed(id: string): WriteMutation<NeedDetail, NeedInput> {
  const api = useApi();
  return useNeedMutation((body: NeedInput) => api.put('/needs/{id}', { path: { id }, body }));
}

export function useRaiseBudget(id: string): WriteMutation<NeedDetail, number> {
  const api = useApi();
  return useNeedMutation((budgetCents: number) =>
    api.post('/needs/{id}/raise-budget', { path: { id }, body: { budgetCents } }),
  );
}

export function useAcceptQuote(id: string): WriteMutation<NeedDetail, Acceptance> {
  const api = useApi();
  return useNeedMutation((body: Acceptance) =>
    api.post('/needs/{id}/accept', { path: { id }, body }),
  );
}

export function useCancelNeed(id: string): WriteMutation<NeedDetail> {
  const api = useApi();
  return useNeedMutation(() => api.post('/needs/{id}/cancel', { path: { id } }));
}

export function useMarkDone(id: string): WriteMutation<NeedDetail> {
  const api = useApi();
  return useNeedMutation(() => api.post('/needs/{id}/mark-done', { path: { id } }));
}

export function useMarkReceived(id: string): WriteMutation<NeedDetail> {
  const api = useApi();
  return useNeedMutation(() => api.post('/needs/{id}/mark-received', { path: { id } }));
}
