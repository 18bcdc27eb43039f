import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, readData } from '../api/client';
import { CASES_KEY } from '../api/query-client';
import type { Decision, QueryParameters, Schemas } from '../api/types';
import { useFilterParams } from './use-filter-params';
import { type PagedList, usePagedList } from './use-paged-list';

type ReportCase = Schemas['ReportCase'];

export const reportStatuses = [
  'open',
  'dismissed',
  'content_hidden',
  'author_suspended',
  'suspension_lifted',
] as const;
export const reportTargetTypes = ['need', 'profile', 'review', 'message'] as const;
export const reportReasons = ['spam', 'offensive', 'fraud', 'other'] as const;

function useFilter(): QueryParameters<'getReportCase'> {
  const { getOption } = useFilterParams();
  return {
    status: getOption('status', reportStatuses),
    targetType: getOption('targetType', reportTargetTypes),
    reason: getOption('reason', reportReasons),
  };
}

export function useReportQueue(): PagedList<Schemas['ReportSummary']> {
  const filter = useFilter();
  return usePagedList(['reports', filter], (cursor) =>
    readData(api.GET('/backoffice/api/reports', { params: { query: { ...filter, cursor } } })),
  );
}

export function useReport(id: string): UseQueryResult<ReportCase> {
  const params = { path: { id }, query: useFilter() };
  return useQuery({
    queryKey: [CASES_KEY, 'report', params],
    queryFn: () => readData(api.GET('/backoffice/api/reports/{id}', { params })),
  });
}

export async function decideReport(
  id: string,
  body: Decision<ReportCase['allowedActions'][number]>,
): Promise<void> {
  await readData(
    api.POST('/backoffice/api/reports/{id}/decisions', { params: { path: { id } }, body }),
  );
}
