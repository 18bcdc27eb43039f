import { api, readData } from '../api/client';
import type { Schemas } from '../api/types';
import { useFilterParams } from './use-filter-params';
import { type PagedList, usePagedList } from './use-paged-list';

export const auditTypes = ['all', 'decisions', 'views'] as const;

export function useAuditLog(): PagedList<Schemas['AuditEntry']> {
  const type = useFilterParams().getOption('type', auditTypes);
  return usePagedList(['audit-log', type], (cursor) =>
    readData(api.GET('/backoffice/api/audit-log', { params: { query: { type, cursor } } })),
  );
}
