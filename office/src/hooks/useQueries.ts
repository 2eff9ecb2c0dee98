import { limits } from '@rotalight/core/api/limits';
import type { Page } from '@rotalight/core/api/paging';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../services/api';

// A query's key starts with its path. Every write refreshes all that is on screen.

type Options = {
  refetchInterval?: number;
  refetchIntervalInBackground?: boolean;
};

export function useRecord<Answer>(
  path: string,
  params?: object,
  options?: Options,
) {
  return useQuery({
    queryKey: [path, params],
    queryFn: () => api.get<Answer>(path, params),
    ...options,
  });
}

/** A list that the server pages. Its `data` is every row fetched so far. */
export function useList<Row>(
  path: string,
  filters?: object,
  options?: Options,
) {
  return useInfiniteQuery({
    queryKey: [path, filters, 'pages'],
    queryFn: ({ pageParam }) =>
      api.get<Page<Row>>(path, { ...filters, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    placeholderData: keepPreviousData,
    ...options,
  });
}

export type List<Row> = ReturnType<typeof useList<Row>>;

/** Every page of a list, for where a part of it would mislead. */
export function useWholeList<Row>(path: string): Row[] {
  const list = useList<Row>(path, { limit: limits.pageRows });
  const { data: rows = [], hasNextPage, fetchNextPage } = list;
  useEffect(() => {
    if (hasNextPage) void fetchNextPage();
  }, [rows.length, hasNextPage, fetchNextPage]);
  return rows;
}
