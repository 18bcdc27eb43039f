import { useApi } from '../contexts/ApiContext';
import type { Schemas } from '../services/apiTypes';
import { currentUserKey } from './useCurrentUser';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export type Block = Schemas['Block'];

const blocksKey = [...currentUserKey, 'blocks'];
const invalidates = [blocksKey, ['needs'], ['quotes'], ['threads'], ['providers']];

export function useBlocks(): PagedQuery<Block> {
  const api = useApi();
  return usePagedQuery({
    queryKey: blocksKey,
    fetchPage: (cursor, signal) => api.get('/me/blocks', { query: { cursor }, signal }),
  });
}

/** onCreated runs before the refetch, which can remove the caller's own screen content. */
export function useCreateBlock(onCreated: () => void): WriteMutation<unknown, string> {
  const api = useApi();
  return useWriteMutation({
    mutationFn: (userId: string) => api.put('/me/blocks/{userId}', { path: { userId } }),
    onSuccess: onCreated,
    invalidates,
  });
}

export function useDeleteBlock(onDeleted: () => void): WriteMutation<unknown, string> {
  const api = useApi();
  return useWriteMutation({
    mutationFn: (userId: string) => api.delete('/me/blocks/{userId}', { path: { userId } }),
    onSuccess: onDeleted,
    invalidates,
    showsErrorToast: true,
  });
}
