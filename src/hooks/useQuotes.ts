import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useApi } from '../contexts/ApiContext';
import { hasErrorCode } from '../services/apiError';
import type { RequestBody, Schemas } from '../services/apiTypes';
import { needKeys, type NeedDetail } from './useNeeds';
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

export function getActiveQuote({ ownQuote }: NeedDetail): Quote | undefined {
  return ownQuote?.status === 'active' ? ownQuote : undefined;
}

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

function useQuoteMutation<Variables = void>(
  mutationFn: (variables: Variables, idempotencyKey: string) => Promise<Quote>,
  onSuccess: () => void,
): WriteMutation<Quote, Variables> {
  const queryClient = useQueryClient();
  return useWriteMutation({
    mutationFn,
    // The need shows its new quote even if the connection drops before the refetch.
    onSuccess: (ownQuote) => {
      queryClient.setQueryData<NeedDetail>(
        needKeys.detail(ownQuote.needId),
        (need) => need && { ...need, ownQuote },
      );
      onSuccess();
    },
    invalidates: [['quotes'], needKeys.all, ['threads']],
  });
}

function matchesInput(quote: Quote | undefined, input: QuoteInput | undefined): boolean {
  const fields = ['amountCents', 'message', 'startDate'] as const;
  return quote !== undefined && fields.every((field) => quote[field] === input?.[field]);
}

/** Edits the need's active quote if there is one, and otherwise submits a new quote. */
export function useSaveQuote(
  need: NeedDetail,
  onSuccess: () => void,
): WriteMutation<Quote, QuoteInput> {
  const api = useApi();
  const activeQuote = getActiveQuote(need);
  const mutation = useQuoteMutation(
    (body: QuoteInput, idempotencyKey) =>
      activeQuote
        ? api.patch('/quotes/{id}', { path: { id: activeQuote.id }, body })
        : api.post('/needs/{id}/quotes', { path: { id: need.id }, body, idempotencyKey }),
    onSuccess,
  );

  // After a lost response, the refetched need shows whether the request reached the server.
  const wasSaved =
    hasErrorCode(mutation.error, 'network') && matchesInput(activeQuote, mutation.variables);
  const reportSuccess = useEffectEvent(onSuccess);
  useEffect(() => {
    if (wasSaved) reportSuccess();
  }, [wasSaved]);

  return mutation;
}

export function useWithdrawQuote(
  quoteId: string,
  onSuccess: () => void,
): WriteMutation<Quote, void> {
  const api = useApi();
  return useQuoteMutation(
    () => api.post('/quotes/{id}/withdraw', { path: { id: quoteId } }),
    onSuccess,
  );
}
