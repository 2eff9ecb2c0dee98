import type { Page } from '@rotalight/core/api/paging';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useAccount } from './useAccount';

function allItems<Item>({ pages }: InfiniteData<Page<Item>>) {
  return pages.flatMap(page => page.items);
}

/** A list that the server pages. Its `data` is every item fetched so far. */
export function usePagedQuery<Item>(
  key: QueryKey,
  path: string,
  filters: object = {},
) {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: [...key, filters],
    queryFn: ({ pageParam }) =>
      api.get<Page<Item>>(path, { ...filters, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: allItems<Item>,
  });
}
