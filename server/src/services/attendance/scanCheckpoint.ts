import type { Scan } from '@rotalight/core/attendance/schemas';
import { correctDeviceTime } from '@rotalight/core/time/deviceTime';
import type { CallerContext } from '../../context';
import { brokenRule, idTaken } from '../refusals';
import { requireAttendance } from './requireAttendance';
import { insertScan, selectCheckpointByCode } from './scanQueries';

export async function scanCheckpoint(context: CallerContext, write: Scan) {
  const { db, clock, clockAheadMs } = context;
  const attendance = await requireAttendance(context, write.shiftId);
  const checkpoint = await selectCheckpointByCode(
    db,
    attendance.id,
    write.code,
  );
  if (!checkpoint) {
    throw brokenRule(
      'wrong_checkpoint',
      'This is not one of the site’s checkpoints.',
    );
  }

  const stored = await insertScan(db, {
    ...correctDeviceTime(write.at, clockAheadMs, clock.now()),
    id: write.id,
    attendanceId: attendance.id,
    checkpointId: checkpoint.id,
    deviceAt: write.at,
  });
  if (stored === 0) throw idTaken();
  return requireAttendance(context, write.shiftId);
}
