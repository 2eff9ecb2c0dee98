import type { Shift } from '@rotalight/core/shifts/schemas';
import Moon from 'react-native-feather/icons/Moon';
import Slash from 'react-native-feather/icons/Slash';
import { useLabels } from '../../hooks/useLabels';
import { useRestWarning } from '../../hooks/useRestWarning';
import { Notice } from '../ui/Notice';

/** Why an open shift can't be taken, or else why it may be unwise. */
export function ShiftWarning({ shift }: { shift: Shift }) {
  const t = useLabels();
  const restWarning = useRestWarning(shift);
  if (shift.blockedReason) {
    const message = t(`error.${shift.blockedReason}`);
    return <Notice tone="amber" icon={Slash} message={message} />;
  }
  return (
    restWarning && (
      <Notice tone="grey" icon={Moon} message={restWarning.title} />
    )
  );
}
