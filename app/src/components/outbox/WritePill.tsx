import { useLabels } from '../../hooks/useLabels';
import type { Write } from '../../services/outbox/writeKinds';
import { Pill } from '../ui/Pill';

/** Stands in for a record's status until the server has it. */
export function WritePill({ write }: { write: Pick<Write, 'refusal'> }) {
  const t = useLabels();
  return write.refusal ? (
    <Pill label={t('state.refused')} tone="red" />
  ) : (
    <Pill label={t('state.queued')} tone="amber" />
  );
}
