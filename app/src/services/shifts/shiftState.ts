import type { Shift, ShiftDetail } from '@rotalight/core/shifts/schemas';
import { toMs } from '@rotalight/core/time/dates';

/** Checked in and not out, even if the agency has since cancelled the shift. */
export function isRunning({ attendance }: ShiftDetail): boolean {
  return attendance !== null && attendance.checkOutAt === null;
}

/** Assigned or requested, and neither begun nor over. */
export function isUpcoming(shift: ShiftDetail, now: Date): boolean {
  const isHeld = shift.status === 'assigned' || shift.status === 'requested';
  return isHeld && !shift.attendance && toMs(shift.endAt) >= now.getTime();
}

/** The worker's own attendance says more than the rota does. */
export function statusOf(
  shift: Pick<ShiftDetail, 'status'> & Partial<Pick<ShiftDetail, 'attendance'>>,
) {
  if (!shift.attendance) return shift.status;
  return shift.attendance.checkOutAt ? 'completed' : 'inProgress';
}

/** How the agency's answer to a request left the worker without the shift. */
export function partingOf({
  assigneeId,
  request,
}: Shift & Partial<ShiftDetail>) {
  if (assigneeId || !request) return null;
  const { kind, status } = request;
  if (kind === 'take') return status === 'rejected' ? 'declined' : null;
  return status === 'approved' ? 'released' : null;
}
