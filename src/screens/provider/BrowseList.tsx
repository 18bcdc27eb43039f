import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PagedList } from '../../components/PagedList';
import { SkeletonCards } from '../../components/SkeletonCards';
import type { BrowseQuery } from '../../hooks/useBrowse';
import { getPageItems } from '../../hooks/usePagedQuery';
import { useWatchedNeeds } from '../../hooks/useWatchedNeeds';
import { BrowseCard } from './BrowseCard';

interface BrowseListProps {
  query: BrowseQuery;
  notice: ReactElement | null;
  empty: ReactElement;
}

// The server limits how many needs are watched, so the watch follows the scroll a block at a time.
const blockRowCount = 20;

export function BrowseList({ query, notice, empty }: BrowseListProps): ReactElement {
  const [blockIndex, setBlockIndex] = useState(0);
  const watchedNeeds = getPageItems(query.data).slice(
    blockIndex * blockRowCount,
    (blockIndex + 2) * blockRowCount,
  );
  useWatchedNeeds(watchedNeeds.map((need) => need.id));
  // The previous results stay on screen, dimmed, while those of a new filter load.
  const isOutdated = query.isPlaceholderData && query.isFetching;

  return (
    <View
      aria-busy={isOutdated}
      className={clsx('flex-1', isOutdated ? 'opacity-40' : 'opacity-100')}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <BrowseCard need={item} />}
        keyExtractor={(need) => need.id}
        header={query.data && notice}
        empty={isOutdated ? <SkeletonCards /> : empty}
        onViewableItemsChanged={({ viewableItems: [firstItem] }) =>
          setBlockIndex(Math.floor((firstItem?.index ?? 0) / blockRowCount))
        }
      />
    </View>
  );
}
