import type { CheckOut } from '@rotalight/core/attendance/schemas';
import { correctDeviceTime } from '@rotalight/core/time/deviceTime';
import type { CallerContext } from '../../context';
import { brokenRule } from '../refusals';
import { readShift } from '../shifts/readShift';
import { closeAttendance } from './queries';

export async function checkOut(context: CallerContext, write: CheckOut) {
  const { db, clock, caller, clockAheadMs } = context;
  const closed = await closeAttendance(db, caller.userId, write.shiftId, {
    ...correctDeviceTime(write.at, clockAheadMs, clock.now()),
    deviceAt: write.at,
  });
  if (closed) return closed;

  const { attendance } = await readShift(context, write.shiftId);
  if (!attendance)
    throw brokenRule('not_checked_in', 'Check in before checking out.');
  return attendance;
}
