import type { ReactNode } from 'react';
import type { PagedList } from '../hooks/use-paged-list';
import { ErrorMessage } from './ErrorMessage';

export function LoadMoreButton({
  list,
  label,
}: {
  list: PagedList<unknown>;
  label: string;
}): ReactNode {
  if (!list.hasNextPage) return null;
  return (
    <div className="load-more">
      <ErrorMessage error={list.error} />
      <button
        className="button secondary"
        aria-disabled={list.isFetchingNextPage}
        onClick={() => void list.fetchNextPage({ cancelRefetch: false })}
      >
        {label}
      </button>
    </div>
  );
}
