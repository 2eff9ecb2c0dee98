import type { Shift } from '@rotalight/core/shifts/schemas';
import { useLabels } from '../../hooks/useLabels';
import { statusOf } from '../../services/shifts/shiftState';
import type { Tone } from '../../styles/tokens';
import { Pill } from '../ui/Pill';

const statusTones: Record<Shift['status'], Tone> = {
  open: 'grey',
  requested: 'amber',
  assigned: 'blue',
  inProgress: 'green',
  completed: 'grey',
  cancelled: 'red',
};

export function ShiftStatusPill({ shift }: { shift: Shift }) {
  const t = useLabels();
  const status = statusOf(shift);
  return (
    <Pill tone={statusTones[status]} label={t(`shift.status.${status}`)} />
  );
}
