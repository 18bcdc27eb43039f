import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/ApiContext';
import type { RequestBody, Schemas } from '../services/apiTypes';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export type Quote = Schemas['Quote'];
export type OwnQuote = Schemas['OwnQuote'];
export type Standing = Schemas['Standing'];
type QuoteInput = RequestBody<'post', '/needs/{id}/quotes'>;

const quoteKeys = {
  mine: ['quotes', 'mine'],
  messages: ['quotes', 'messages'],
};
const keysAffectedByQuote = [['quotes'], ['needs'], ['threads']];

export function useMyQuotes(): PagedQuery<OwnQuote> {
  const api = useApi();
  return usePagedQuery({
    queryKey: quoteKeys.mine,
    fetchPage: (cursor, signal) => api.get('/me/quotes', { query: { cursor }, signal }),
  });
}

export function useRecentQuoteMessages(): UseQueryResult<{ messages: string[] }> {
  const api = useApi();
  return useQuery({
    queryKey: quoteKeys.messages,
    queryFn: ({ signal }) => api.get('/me/quote-messages', { signal }),
  });
}

/** Edits the quote `activeQuoteId` if there is one, and otherwise submits a new quote. */
export function useSaveQuote(
  needId: string,
  activeQuoteId: string | undefined,
): WriteMutation<Quote, QuoteInput> {
  const api = useApi();
  return useWriteMutation({
    mutationFn: (body: QuoteInput, idempotencyKey) =>
      activeQuoteId
        ? api.patch('/quotes/{id}', { path: { id: activeQuoteId }, body })
        : api.post('/needs/{id}/quotes', { path: { id: needId }, body, idempotencyKey }),
    invalidates: keysAffectedByQuote,
  });
}

export function useWithdrawQuote(
  quoteId: string,
  onSuccess: () => void,
): WriteMutation<Quote, void> {
  const api = useApi();
  return useWriteMutation({
    mutationFn: () => api.post('/quotes/{id}/withdraw', { path: { id: quoteId } }),
    invalidates: keysAffectedByQuote,
    onSuccess,
  });
}
