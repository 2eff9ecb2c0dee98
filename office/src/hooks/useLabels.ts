import type { LabelKey } from '@rotalight/core/labels/defaults';
import { resolveLabels } from '@rotalight/core/labels/resolve';
import { useMemo } from 'react';
import { useAgency } from './useAgency';

/** For what has to read in the office as it did on the worker's phone. */
export function useLabels() {
  const own = useAgency().config.labels;
  const labels = useMemo(() => resolveLabels(own), [own]);
  return (key: LabelKey) => labels[key];
}
