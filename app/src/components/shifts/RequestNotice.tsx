import type { Shift, ShiftDetail } from '@rotalight/core/shifts/schemas';
import Clock from 'react-native-feather/icons/Clock';
import XCircle from 'react-native-feather/icons/XCircle';
import { useLabels } from '../../hooks/useLabels';
import { partingOf, statusOf } from '../../services/shifts/shiftState';
import { Notice } from '../ui/Notice';

/** Says that a request waits, or why it was declined. */
export function RequestNotice({
  shift,
}: {
  shift: Shift & Partial<ShiftDetail>;
}) {
  const t = useLabels();
  const { request } = shift;
  if (!request) return null;

  if (request.status === 'pending') {
    const message = t(`request.${request.kind}.pending`);
    return <Notice tone="amber" icon={Clock} message={message} />;
  }

  const stillMatters =
    request.kind === 'take'
      ? partingOf(shift) === 'declined'
      : statusOf(shift) === 'assigned';
  if (request.status !== 'rejected' || !stillMatters) return null;
  return (
    <Notice
      tone="red"
      icon={XCircle}
      message={t(`request.${request.kind}.rejected`, {
        reason: request.reviewerNote ?? '',
      })}
    />
  );
}
