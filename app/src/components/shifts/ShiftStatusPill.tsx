import type { Shift } from '@rotalight/core/shifts/schemas';
import { useLabels } from '../../hooks/useLabels';
import { partingOf, statusOf } from '../../services/shifts/shiftState';
import type { Tone } from '../../styles/tokens';
import { Pill } from '../ui/Pill';

const statusTones = {
  open: 'grey',
  requested: 'amber',
  assigned: 'blue',
  inProgress: 'green',
  completed: 'grey',
  cancelled: 'red',
  declined: 'red',
  released: 'grey',
} satisfies Record<string, Tone>;

export function ShiftStatusPill({ shift }: { shift: Shift }) {
  const t = useLabels();
  const status = partingOf(shift) ?? statusOf(shift);
  return (
    <Pill tone={statusTones[status]} label={t(`shift.status.${status}`)} />
  );
}
