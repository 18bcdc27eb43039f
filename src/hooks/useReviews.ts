import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../contexts/ApiContext';
import type { RequestBody, Schemas } from '../services/apiTypes';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export type Review = Schemas['Review'];
export type ProviderReview = Schemas['ProviderReview'];
export type PublicProvider = Schemas['PublicProvider'];
type ReviewInput = RequestBody<'post', '/needs/{id}/reviews'>;

export function usePublicProvider(id: string): UseQueryResult<PublicProvider> {
  const api = useApi();
  return useQuery({
    queryKey: ['providers', id],
    queryFn: ({ signal }) => api.get('/providers/{id}', { path: { id }, signal }),
  });
}

export function useProviderReviews(id: string): PagedQuery<ProviderReview> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['providers', id, 'reviews'],
    fetchPage: (cursor, signal) =>
      api.get('/providers/{id}/reviews', { path: { id }, query: { cursor }, signal }),
  });
}

/** Publishes the user's review of a need, or replaces the one with `reviewId`. */
export function useSaveReview(
  needId: string,
  reviewId: string | undefined,
): WriteMutation<Review, ReviewInput> {
  const api = useApi();
  return useWriteMutation({
    mutationFn: (body: ReviewInput, idempotencyKey) =>
      reviewId
        ? api.put('/reviews/{id}', { path: { id: reviewId }, body })
        : api.post('/needs/{id}/reviews', { path: { id: needId }, body, idempotencyKey }),
    invalidates: [['needs'], ['quotes'], ['providers']],
  });
}
