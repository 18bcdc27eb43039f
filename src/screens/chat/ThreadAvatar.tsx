import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { CategoryTile } from '../../components/CategoryTile';
import type { ThreadSummary } from '../../hooks/useThreads';

/** A client who is still anonymous is shown by the need's category. */
export function ThreadAvatar({ thread }: { thread: ThreadSummary }): ReactElement {
  const { displayName, isDeleted } = thread.otherParty;
  if (displayName === null && !isDeleted) return <CategoryTile category={thread.needCategory} />;
  return <Avatar name={displayName} />;
}
