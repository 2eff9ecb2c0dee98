import type { CheckOut } from '@rotalight/core/attendance/schemas';
import { correctDeviceTime } from '@rotalight/core/time/deviceTime';
import type { CallerContext } from '../../context';
import { announceIfAlerted } from '../alerts/announce';
import { orNotFound } from '../refusals';
import { lockShift } from '../shifts/queries';
import { openOwnDueChecks } from '../welfare/openDueChecks';
import { settleChecks } from '../welfare/queries';
import {
  closeAttendance,
  selectAttendanceById,
  type Departure,
} from './queries';
import { requireAttendance } from './requireAttendance';

/** Ends the watch too. Returns nothing unless the worker was checked in. */
function depart(context: CallerContext, departure: Departure) {
  const { userId, shiftId, at } = departure;
  return context.db.transaction(async tx => {
    // The shift and then its attendance, as an edit does, or the two would deadlock.
    await lockShift(tx, context.caller.agencyId, shiftId);
    await openOwnDueChecks(context, tx, userId, at);
    const closed = await closeAttendance(tx, departure);
    if (!closed) return null;

    await settleChecks(tx, userId, shiftId, at);
    await announceIfAlerted(context, tx, userId);
    return closed;
  });
}

export async function checkOut(context: CallerContext, write: CheckOut) {
  const { clock, caller, clockAheadMs } = context;
  const closed = await depart(context, {
    ...correctDeviceTime(write.at, clockAheadMs, clock.now()),
    userId: caller.userId,
    shiftId: write.shiftId,
    deviceAt: write.at,
  });
  return closed ?? requireAttendance(context, write.shiftId);
}

/** For a coordinator, when the worker's phone has died. */
export async function checkWorkerOut(
  context: CallerContext,
  attendanceId: string,
  note: string,
) {
  const { db, clock, live, caller } = context;
  const attendance = await orNotFound(
    'attendance',
    selectAttendanceById(db, caller.agencyId, attendanceId),
  );

  const closed = await depart(context, {
    userId: attendance.userId,
    shiftId: attendance.shiftId,
    at: clock.now(),
    coordinator: { id: caller.userId, note },
  });
  live.user(attendance.userId).emit('welfare.changed');
  return closed ?? attendance;
}
