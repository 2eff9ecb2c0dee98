import type { CallerContext } from '../../context';
import { brokenRule } from '../refusals';
import { readShift } from '../shifts/readShift';
import { selectAttendance } from './queries';

export async function requireAttendance(
  context: CallerContext,
  shiftId: string,
) {
  const { db, caller } = context;
  const attendance = await selectAttendance(db, caller.userId, shiftId);
  if (attendance) return attendance;

  // Somebody else's shift is refused here, as unknown.
  await readShift(context, shiftId);
  throw brokenRule('not_checked_in', 'Check in first.');
}
