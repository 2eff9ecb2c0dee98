import type { Shift } from '@rotalight/core/shifts/schemas';
import { useLabels } from '../../hooks/useLabels';
import { Row } from '../ui/layout';
import { Pill } from '../ui/Pill';

export function ShiftTags({ shift }: { shift: Shift }) {
  const t = useLabels();
  const needsApproval = shift.needsApproval && shift.status === 'open';
  if (!shift.loneWorker && !needsApproval) return null;

  return (
    <Row gap="sm" wraps>
      {shift.loneWorker && <Pill tone="blue" label={t('shift.loneWorking')} />}
      {needsApproval && <Pill tone="grey" label={t('shift.needsApproval')} />}
    </Row>
  );
}
