import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { CASES_KEY } from '../api/query-client';

export type PagedList<Item> = UseInfiniteQueryResult<Item[]>;

export function usePagedList<Item>(
  key: unknown[],
  fetchPage: (cursor?: string) => Promise<{ items: Item[]; nextCursor: string | null }>,
): PagedList<Item> {
  return useInfiniteQuery({
    queryKey: [CASES_KEY, ...key],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
