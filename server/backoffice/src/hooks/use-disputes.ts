import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, readData } from '../api/client';
import { CASES_KEY } from '../api/query-client';
import type { Decision, QueryParameters, Schemas } from '../api/types';
import { useFilterParams } from './use-filter-params';
import { type PagedList, usePagedList } from './use-paged-list';

type DisputeCase = Schemas['DisputeCase'];

export const disputeStatuses = [
  'unresolved',
  'in_review',
  'resolved_client',
  'resolved_provider',
  'closed',
] as const;
export const disputeReasons = ['not_done', 'quality', 'price', 'other'] as const;

function useFilter(): QueryParameters<'getDisputeCase'> {
  const { getOption } = useFilterParams();
  return {
    status: getOption('status', disputeStatuses),
    reason: getOption('reason', disputeReasons),
  };
}

export function useDisputeQueue(): PagedList<Schemas['DisputeSummary']> {
  const filter = useFilter();
  return usePagedList(['disputes', filter], (cursor) =>
    readData(api.GET('/backoffice/api/disputes', { params: { query: { ...filter, cursor } } })),
  );
}

export function useDispute(id: string): UseQueryResult<DisputeCase> {
  const params = { path: { id }, query: useFilter() };
  return useQuery({
    queryKey: [CASES_KEY, 'dispute', params],
    queryFn: () => readData(api.GET('/backoffice/api/disputes/{id}', { params })),
  });
}

export async function decideDispute(
  id: string,
  body: Decision<DisputeCase['allowedActions'][number]>,
): Promise<void> {
  await readData(
    api.POST('/backoffice/api/disputes/{id}/decisions', { params: { path: { id } }, body }),
  );
}

export function useDisputeMessages(id: string): PagedList<Schemas['CaseMessage']> {
  return usePagedList(['messages', id], (cursor) =>
    readData(
      api.GET('/backoffice/api/disputes/{id}/messages', {
        params: { path: { id }, query: { cursor } },
      }),
    ),
  );
}
