import { useContext, useEffect } from 'react';

import { LiveContext } from '../contexts/LiveContext';

/** Keeps needs live for a provider who has not quoted on them. Their parties need no watch. */
export function useWatchedNeeds(needIds: readonly string[]): void {
  const needWatcher = useContext(LiveContext)?.needWatcher;
  // Compared by value, so that callers need not memoise the array.
  const joinedIds = needIds.join();

  useEffect(
    () => (joinedIds ? needWatcher?.watchNeeds(joinedIds.split(',')) : undefined),
    [needWatcher, joinedIds],
  );
}
