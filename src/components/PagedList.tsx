import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { loadNextPage } from '../hooks/usePagedQuery';
import { ErrorState } from './ErrorState';
import { QueryFallback } from './QueryFallback';
import { useBodyStyle } from './screenLayout';
import { SkeletonCards } from './SkeletonCards';
import { useRefreshControl } from './useRefreshControl';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<{ items: readonly Item[] }>, unknown>;

/** Rows are the items of the query's pages, unless the caller derives its own. */
type RowSource<Row> =
  | { query: PagedQuery<Row>; items?: undefined }
  | { query: PagedQuery<unknown>; items: readonly Row[] };

type PagedListProps<Row> = RowSource<Row> &
  Pick<
    FlashListProps<Row>,
    'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData' | 'onViewableItemsChanged'
  > & {
    empty: ReactElement;
    header?: ReactElement | null;
    footer?: ReactElement | null;
    skeleton?: ReactElement;
    /** Replaces the query's own refetch, for a screen with several queries. */
    onRefresh?: () => Promise<unknown>;
  };

function RowSeparator(): ReactElement {
  return <View className="h-3" />;
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  if (query.isFetchingNextPage) return <SkeletonCards count={1} />;
  if (query.isFetchNextPageError) return <ErrorState onRetry={() => void loadNextPage(query)} />;
  return null;
}

export function PagedList<Row>({
  query,
  items,
  empty,
  header,
  footer,
  skeleton,
  onRefresh,
  ...listProps
}: PagedListProps<Row>): ReactElement {
  const { padding, paddingBottom } = useBodyStyle();
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  const rows = useMemo(
    () => items ?? (query.data?.pages.flatMap((page) => page.items) as Row[] | undefined),
    [items, query.data],
  );

  // A tap on the current tab scrolls its list to the top.
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) void loadNextPage(query);
  }

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={rows}
      contentContainerStyle={{ padding, paddingBottom }}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={
        <View className="gap-3 pt-3">
          <NextPageStatus query={query} />
          {footer}
        </View>
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // New rows arrive at the top, where anchoring the scroll position would hide them.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
