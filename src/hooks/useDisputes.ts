import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../contexts/ApiContext';
import type { RequestBody, Schemas } from '../services/apiTypes';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export type Dispute = Schemas['Dispute'];
export type DisputeEvent = Schemas['DisputeEvent'];
type DisputeInput = RequestBody<'post', '/needs/{id}/disputes'>;
type DisputeReply = RequestBody<'post', '/disputes/{id}/replies'>;

const disputeKeys = {
  all: ['disputes'],
  detail: (disputeId: string) => ['disputes', disputeId],
} as const;

export function useDispute(id: string): UseQueryResult<Dispute> {
  const api = useApi();
  return useQuery({
    queryKey: disputeKeys.detail(id),
    queryFn: ({ signal }) => api.get('/disputes/{id}', { path: { id }, signal }),
  });
}

/** onOpened runs before the need is refetched, which would show that it takes no further dispute. */
export function useOpenDispute(
  needId: string,
  onOpened: (dispute: Dispute) => void,
): WriteMutation<Dispute, DisputeInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useWriteMutation({
    mutationFn: (body: DisputeInput, idempotencyKey) =>
      api.post('/needs/{id}/disputes', { path: { id: needId }, body, idempotencyKey }),
    onSuccess: (dispute) => {
      queryClient.setQueryData(disputeKeys.detail(dispute.id), dispute);
      onOpened(dispute);
    },
    invalidates: [['needs'], ['quotes']],
  });
}

export function useReplyToDispute(id: string): WriteMutation<Dispute, DisputeReply> {
  const api = useApi();
  return useWriteMutation({
    mutationFn: (body: DisputeReply, idempotencyKey) =>
      api.post('/disputes/{id}/replies', { path: { id }, body, idempotencyKey }),
    invalidates: [disputeKeys.all],
  });
}

export function useWithdrawDispute(id: string): WriteMutation<Dispute> {
  const api = useApi();
  return useWriteMutation({
    mutationFn: () => api.post('/disputes/{id}/withdraw', { path: { id } }),
    invalidates: [disputeKeys.all, ['needs'], ['quotes']],
  });
}
