import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item, PageType extends Page<Item> = Page<Item>> = UseInfiniteQueryResult<
  InfiniteData<PageType>
>;

type Cursor = string | null;

interface PagedQueryOptions<PageType> extends Omit<
  UseInfiniteQueryOptions<PageType, Error, InfiniteData<PageType>, QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam'
> {
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<PageType>;
}

/** An infinite query over one of the API's {items, nextCursor} lists. */
export function usePagedQuery<PageType extends Page<unknown>>({
  fetchPage,
  ...options
}: PagedQueryOptions<PageType>): UseInfiniteQueryResult<InfiniteData<PageType>> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    // Null and not undefined, because the offline cache stores the cursor as JSON.
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}

/** fetchNextPage alone would cancel a refetch in flight, and leave the loaded pages outdated. */
export async function loadNextPage(query: UseInfiniteQueryResult<unknown, unknown>): Promise<void> {
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

export function getPageItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
