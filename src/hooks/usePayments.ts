import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersContext';
import { useApi } from '../contexts/ApiContext';
import type { Schemas } from '../services/apiTypes';
import { needKeys, type NeedDetail } from './useNeeds';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export type Payment = Schemas['Payment'];
export type Receipt = Schemas['Receipt'];

/** A decline and a gateway timeout resolve too, with a failed or a pending payment. */
export function usePayNeed(needId: string): WriteMutation<Payment> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { haptics } = useAdapters();
  return useWriteMutation({
    mutationFn: () => api.post('/needs/{id}/payments', { path: { id: needId } }),
    invalidates: [needKeys.all, ['providers']],
    onSuccess: (payment) => {
      // The outcome must show even if the refetch that follows fails.
      queryClient.setQueryData<NeedDetail>(
        needKeys.detail(needId),
        (need) => need && { ...need, payment },
      );
      if (payment.status === 'succeeded') haptics.notifySuccess();
      else haptics.notifyError();
    },
  });
}

export function useReceipt(needId: string): UseQueryResult<Receipt> {
  const api = useApi();
  return useQuery({
    queryKey: [...needKeys.all, 'receipt', needId],
    queryFn: ({ signal }) => api.get('/needs/{id}/receipt', { path: { id: needId }, signal }),
  });
}
