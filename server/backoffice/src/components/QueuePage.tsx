import { CheckCheck, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import type { Case, CaseKind } from '../api/types';
import { useFormat } from '../hooks/use-format';
import type { PagedList } from '../hooks/use-paged-list';
import { useWaitingCounts } from '../hooks/use-waiting-counts';
import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { type Column, PagedTable } from './PagedTable';
import { RowLink } from './RowLink';
import { StatusBadge } from './StatusBadge';

interface QueuePageProps<Row> {
  kind: CaseKind;
  list: PagedList<Row>;
  filters: ReactNode;
  /** The first column, which links to the case. */
  describeRow(row: Row): { leading: ReactNode; title: string; subtitle?: string };
  columns: Column<Row>[];
}

function EmptyQueue({ kind, isFiltered }: { kind: CaseKind; isFiltered: boolean }): ReactNode {
  const { t } = useTranslation();
  if (!isFiltered) {
    return (
      <EmptyState
        icon={CheckCheck}
        tone="success"
        title={t('queue.emptyTitle')}
        message={t(`${kind}.emptyMessage`)}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      tone="accent"
      title={t('queue.noMatchTitle')}
      message={t('queue.noMatchMessage')}
    >
      <Link className="button secondary" to={`/${kind}s`}>
        {t('queue.clearFilters')}
      </Link>
    </EmptyState>
  );
}

export function QueuePage<Row extends Pick<Case, 'id' | 'status' | 'createdAt'>>({
  kind,
  list,
  filters,
  describeRow,
  columns,
}: QueuePageProps<Row>): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatDateTime } = useFormat();
  const { search } = useLocation();
  const count = useWaitingCounts()?.[kind];

  const allColumns: Column<Row>[] = [
    {
      header: t(`${kind}.subject`),
      renderCell: (row) => <RowLink to={{ pathname: row.id, search }} {...describeRow(row)} />,
    },
    ...columns,
    { header: t('queue.status'), renderCell: ({ status }) => <StatusBadge status={status} /> },
    {
      header: t('queue.received'),
      renderCell: ({ createdAt }) => (
        <time dateTime={createdAt}>
          {formatAge(createdAt)}
          <small>{formatDateTime(createdAt)}</small>
        </time>
      ),
    },
  ];

  return (
    <Page
      title={t(`${kind}.queueTitle`)}
      subtitle={count ? t(search ? 'case.waitingCount' : 'queue.subtitle', { count }) : undefined}
    >
      <div className="filters">{filters}</div>
      <PagedTable
        list={list}
        columns={allColumns}
        emptyState={<EmptyQueue kind={kind} isFiltered={search !== ''} />}
      />
    </Page>
  );
}
