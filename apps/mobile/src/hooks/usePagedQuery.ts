import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@tiebeam/contracts';
import type { Cursor, PagedData } from '../lib/queryData';

export type PagedQuery<Item> = UseInfiniteQueryResult<PagedData<Item>>;

type PagedQueryOptions<Item> = Partial<UseInfiniteQueryOptions<Page<Item>, Error, PagedData<Item>, QueryKey, Cursor>>;

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>,
  options?: PagedQueryOptions<Item>,
): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as Cursor,
    getNextPageParam: (page) => page.nextCursor,
  });
}
