import { useApi } from '../contexts/ApiContext';
import type { Schemas } from '../services/apiTypes';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export type Visit = Schemas['Visit'];

// Need Detail and the chat header show the visit.
const invalidates = [['needs'], ['threads']];

export function useProposeVisit(id: string): WriteMutation<Visit, Date> {
  const api = useApi();
  return useWriteMutation({
    mutationFn: (time: Date) =>
      api.put('/needs/{id}/visit', { path: { id }, body: { scheduledAt: time.toISOString() } }),
    invalidates,
  });
}

/** Takes the time on screen, so that a proposal that changed meanwhile is not confirmed. */
export function useConfirmVisit(id: string): WriteMutation<Visit, string> {
  const api = useApi();
  return useWriteMutation({
    mutationFn: (expectedScheduledAt: string) =>
      api.post('/needs/{id}/visit/confirm', { path: { id }, body: { expectedScheduledAt } }),
    invalidates,
    showsErrorToast: true,
  });
}
