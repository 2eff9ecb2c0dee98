import type { Shift } from '@rotalight/core/shifts/schemas';
import type { Db } from '../../database/database';
import { findUnavailableShifts } from '../availability/unavailability';
import { brokenRule } from '../refusals';

/** Blocks each open shift that the worker could take but for being unavailable. */
export async function markUnavailable(db: Db, userId: string, shifts: Shift[]) {
  const takeable = shifts.filter(
    shift => shift.status === 'open' && !shift.blockedReason,
  );
  for (const shift of await findUnavailableShifts(db, userId, takeable)) {
    shift.blockedReason = 'unavailable';
  }
}

export async function requireAvailable(db: Db, shift: Shift) {
  if (!shift.assigneeId) return;
  const unavailable = await findUnavailableShifts(db, shift.assigneeId, [
    shift,
  ]);
  if (unavailable.has(shift)) {
    throw brokenRule('unavailable', 'The worker is unavailable at this time.');
  }
}
