import { judgePosition } from '@rotalight/core/attendance/checkIn';
import type {
  Attendance,
  CheckIn,
  Scan,
} from '@rotalight/core/attendance/schemas';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import type { Write } from '../outbox/writeKinds';
import { findCheckpoint } from './findCheckpoint';

type Worker = { userId: string; welfareIntervalMin: number };

function expectedAttendance(
  shift: ShiftDetail,
  write: CheckIn,
  worker: Worker,
): Attendance {
  return {
    ...judgePosition(shift.site, write),
    id: write.id,
    shiftId: shift.id,
    userId: worker.userId,
    checkInAt: write.at,
    checkInDeviceAt: write.at,
    checkInLat: write.lat,
    checkInLng: write.lng,
    accuracyM: write.accuracyM,
    outsideReason: write.outsideReason ?? null,
    welfareIntervalMin: shift.loneWorker
      ? (write.welfareIntervalMin ?? worker.welfareIntervalMin)
      : null,
    expectedEndAt: shift.endAt,
    checkOutAt: null,
    checkedOutBy: null,
    checkpointScans: [],
  };
}

function withScan(
  shift: ShiftDetail,
  attendance: Attendance,
  { code, at }: Scan,
): Attendance {
  const checkpointId = findCheckpoint(shift, code)?.id;
  if (!checkpointId) return attendance;
  const checkpointScans = [...attendance.checkpointScans, { checkpointId, at }];
  return { ...attendance, checkpointScans };
}

/** The shift as it will be once the outbox has been sent. */
export function withQueuedAttendance(
  shift: ShiftDetail,
  writes: Write[],
  worker: Worker,
): ShiftDetail {
  let { attendance } = shift;
  for (const { kind, body, refusal } of writes) {
    if (refusal) continue;
    if (kind === 'checkIn' && body.shiftId === shift.id) {
      attendance ??= expectedAttendance(shift, body, worker);
    }
    if (kind === 'scan' && body.shiftId === shift.id && attendance) {
      attendance = withScan(shift, attendance, body);
    }
    if (kind === 'checkOut' && body.shiftId === shift.id && attendance) {
      attendance = {
        ...attendance,
        checkOutAt: attendance.checkOutAt ?? body.at,
      };
    }
  }
  return attendance === shift.attendance ? shift : { ...shift, attendance };
}
