import type { Site } from '@rotalight/core/sites/schemas';
import { useWholeList } from '../../hooks/useQueries';

/** Every one of the agency's sites, and the same as options to choose from. */
export function useSites() {
  const sites = useWholeList<Site>('/admin/sites');
  const options = sites.map(({ id, name }) => ({ value: id, label: name }));
  return { sites, options };
}
