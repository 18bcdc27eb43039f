import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, readData } from '../api/client';
import { CASES_KEY } from '../api/query-client';
import type { Decision, QueryParameters, Schemas } from '../api/types';
import { useFilterParams } from './use-filter-params';
import { type PagedList, usePagedList } from './use-paged-list';

type VerificationCase = Schemas['VerificationCase'];

export const verificationStatuses = ['pending', 'approved', 'rejected', 'revoked'] as const;

function useFilter(): QueryParameters<'getVerificationCase'> {
  const { getOption, getText } = useFilterParams();
  return { status: getOption('status', verificationStatuses), search: getText('search') };
}

export function useVerificationQueue(): PagedList<Schemas['VerificationSummary']> {
  const filter = useFilter();
  return usePagedList(['verifications', filter], (cursor) =>
    readData(
      api.GET('/backoffice/api/verifications', { params: { query: { ...filter, cursor } } }),
    ),
  );
}

export function useVerification(id: string): UseQueryResult<VerificationCase> {
  const params = { path: { id }, query: useFilter() };
  return useQuery({
    queryKey: [CASES_KEY, 'verification', params],
    queryFn: () => readData(api.GET('/backoffice/api/verifications/{id}', { params })),
  });
}

export async function decideVerification(
  id: string,
  body: Decision<VerificationCase['allowedActions'][number]>,
): Promise<void> {
  await readData(
    api.POST('/backoffice/api/verifications/{id}/decisions', { params: { path: { id } }, body }),
  );
}
