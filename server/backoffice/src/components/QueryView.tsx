import { RotateCw, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

const SKELETON_ROW_COUNT = 5;

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch(): Promise<unknown> };
  children(data: Data): ReactNode;
}

/** Loaded data stays on the page when a later refetch fails. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);

  if (query.isError) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('states.errorTitle')}
        message={t('states.errorMessage')}
      >
        <button className="button primary" onClick={() => void query.refetch()}>
          <RotateCw />
          {t('states.retry')}
        </button>
      </EmptyState>
    );
  }
  return (
    <div className="card skeleton" role="progressbar" aria-label={t('states.loading')}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <div key={index} />
      ))}
    </div>
  );
}
