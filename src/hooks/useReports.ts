import { useApi } from '../contexts/ApiContext';
import type { RequestBody } from '../services/apiTypes';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

type ReportInput = RequestBody<'post', '/reports'>;

export function useSubmitReport(): WriteMutation<{ id: string }, ReportInput> {
  const api = useApi();
  return useWriteMutation({
    mutationFn: (body: ReportInput, idempotencyKey) =>
      api.post('/reports', { body, idempotencyKey }),
  });
}
