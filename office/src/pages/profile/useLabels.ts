import { resolveLabels } from '@rotalight/core/labels/resolve';
import { useMemo } from 'react';
import { useAgency } from '../../hooks/useAgency';

/** The agency's own field names, so that a profile reads here as on the phone. */
export function useLabels() {
  const { labels } = useAgency().config;
  return useMemo(() => resolveLabels(labels), [labels]);
}
