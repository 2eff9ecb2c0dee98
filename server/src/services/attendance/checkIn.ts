import {
  isInCheckInWindow,
  judgePosition,
} from '@rotalight/core/attendance/checkIn';
import type { CheckIn } from '@rotalight/core/attendance/schemas';
import { correctDeviceTime } from '@rotalight/core/time/deviceTime';
import type { CallerContext } from '../../context';
import { brokenRule, conflict, idTaken, notFound } from '../refusals';
import {
  insertAttendance,
  selectAssignments,
  selectAttendance,
  type Assignment,
} from './queries';

/**
 * The phone may not have heard that the shift was moved or taken away, so the
 * check-in stands if it fits any assignment that the worker has had.
 */
function fittingAssignment(inTime: Assignment[], write: CheckIn) {
  const onSite = inTime.find(each => judgePosition(each, write).insideFence);
  return onSite ?? (write.outsideReason ? inTime[0] : undefined);
}

function whyNoneFits(assignments: Assignment[], inTime: Assignment[]) {
  if (assignments.length === 0) return notFound('shift');
  return inTime.length > 0
    ? brokenRule(
        'reason_required',
        'A check-in from outside the site needs a reason.',
      )
    : brokenRule(
        'outside_window',
        'Check in from 30 minutes before the start until the end.',
      );
}

/**
 * A worker is watched at the interval that their phone rings at, though the
 * agency may since have shortened its own, or may no longer ask for any.
 */
function watchFor(write: CheckIn, fitting: Assignment, [newest]: Assignment[]) {
  const askedMin = fitting.welfareIntervalMin ?? newest?.welfareIntervalMin;
  return {
    intervalMin: write.welfareIntervalMin ?? askedMin ?? null,
    isOutdated: (write.welfareIntervalMin ?? 0) > (askedMin ?? 0),
  };
}

export async function checkIn(
  { db, clock, caller, clockAheadMs }: CallerContext,
  write: CheckIn,
) {
  const now = clock.now();
  const { at, isClockWrong } = correctDeviceTime(write.at, clockAheadMs, now);
  const assignments = await selectAssignments(db, caller.userId, write.shiftId);
  // A clock that is only a little fast counts as right, so its window opens early.
  const times = isClockWrong ? [at] : [at, new Date(write.at)];
  const inTime = assignments.filter(each =>
    times.some(time => isInCheckInWindow(each, time)),
  );
  const assignment = fittingAssignment(inTime, write);

  if (assignment) {
    const { insideFence, flags } = judgePosition(assignment, write);
    const watch = watchFor(write, assignment, assignments);
    if (isClockWrong) flags.push('clock');
    if (!assignment.isCurrent || watch.isOutdated) flags.push('shift_changed');

    const added = await insertAttendance(
      db,
      {
        id: write.id,
        shiftId: write.shiftId,
        userId: caller.userId,
        agencyId: caller.agencyId,
        siteId: assignment.siteId,
        expectedEndAt: assignment.endAt,
        checkInAt: at.toISOString(),
        checkInDeviceAt: write.at,
        checkInLat: write.lat,
        checkInLng: write.lng,
        accuracyM: write.accuracyM,
        insideFence,
        outsideReason: write.outsideReason || null,
        flags,
        welfareIntervalMin: watch.intervalMin,
      },
      now,
    );
    if (added) return added;
  }

  // A repeat gets the first check-in, whatever is wrong with the repeat.
  const first = await selectAttendance(db, caller.userId, write.shiftId);
  if (!first) throw assignment ? idTaken() : whyNoneFits(assignments, inTime);

  // Coming back at a moved shift's new time is no repeat, and starts no watch.
  if (assignment?.isCurrent && first.checkOutAt && first.id !== write.id) {
    throw conflict(
      'already_worked',
      'This shift was worked before it was moved. The agency has to add it again.',
    );
  }
  return first;
}
