import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedList } from '../hooks/use-paged-list';
import { LoadMoreButton } from './LoadMoreButton';
import { QueryView } from './QueryView';

export interface Column<Row> {
  header: string;
  renderCell(row: Row): ReactNode;
}

interface PagedTableProps<Row> {
  list: PagedList<Row>;
  columns: Column<Row>[];
  emptyState: ReactNode;
}

export function PagedTable<Row extends { id: string | number }>({
  list,
  columns,
  emptyState,
}: PagedTableProps<Row>): ReactNode {
  const { t } = useTranslation();
  if (list.data?.length === 0) return emptyState;
  return (
    <QueryView query={list}>
      {(rows) => (
        <>
          <div className="card table-card">
            <table>
              <thead>
                <tr>
                  {columns.map(({ header }) => (
                    <th key={header} scope="col">
                      {header}
                    </th>
                  ))}
                </tr>
              </thead>
              <tbody>
                {rows.map((row) => (
                  <tr key={row.id}>
                    {columns.map(({ header, renderCell }) => (
                      <td key={header}>{renderCell(row)}</td>
                    ))}
                  </tr>
                ))}
              </tbody>
            </table>
          </div>
          <LoadMoreButton list={list} label={t('queue.loadMore')} />
        </>
      )}
    </QueryView>
  );
}
