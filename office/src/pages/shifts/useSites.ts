import { limits } from '@rotalight/core/api/limits';
import type { Site } from '@rotalight/core/sites/schemas';
import { useEffect } from 'react';
import { useList } from '../../hooks/useQueries';

/** Every one of the agency's sites, and the same as a `Select` takes them. */
export function useSites() {
  const list = useList<Site>('/admin/sites', { limit: limits.pageRows });
  const { data: sites = [], hasNextPage, fetchNextPage } = list;
  useEffect(() => {
    if (hasNextPage) void fetchNextPage();
  }, [sites.length, hasNextPage, fetchNextPage]);

  const options = sites.map(({ id, name }) => ({ value: id, label: name }));
  return { sites, options };
}
