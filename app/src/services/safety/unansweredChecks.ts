import {
  plannedChecks,
  type PlannedCheck,
} from '@rotalight/core/safety/checks';
import type { WelfareCheck } from '@rotalight/core/safety/schemas';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { addMinutes } from '@rotalight/core/time/dates';
import type { Write } from '../outbox/writeKinds';

/** The server lists two days of checks, so it can vouch for all within one. */
const LOOK_BACK_MIN = 24 * 60;

/** `dueAt` is by the phone's own clock. */
export type UnansweredCheck = PlannedCheck & {
  shift: ShiftDetail;
  /** The server is waiting for it, whatever the phone's clock says. */
  isAwaited: boolean;
};

function checksOf({ attendance }: ShiftDetail, now: Date) {
  if (!attendance?.welfareIntervalMin || attendance.checkOutAt) return [];
  return plannedChecks(
    { ...attendance, checkInAt: attendance.checkInDeviceAt },
    { from: addMinutes(now, -LOOK_BACK_MIN) },
  );
}

/** The running shifts' checks, past and to come, that have no answer. Oldest first. */
export function unansweredChecks(
  shifts: ShiftDetail[],
  stored: WelfareCheck[],
  writes: Write[],
  now: Date,
): UnansweredCheck[] {
  const responses = new Map(stored.map(check => [check.id, check.response]));
  const answers = writes.filter(
    write => write.kind === 'welfareOk' || write.kind === 'help',
  );

  // An answer that was refused as too early is asked for again at the right time.
  const isAnswered = ({ id, isAwaited }: UnansweredCheck) =>
    Boolean(responses.get(id)) ||
    answers.some(
      ({ body, refusal }) => body.checkId === id && !(refusal && isAwaited),
    );

  return shifts
    .flatMap(shift =>
      checksOf(shift, now).map(check => ({
        ...check,
        shift,
        isAwaited: responses.has(check.id),
      })),
    )
    .filter(check => !isAnswered(check))
    .sort((one, other) => one.dueAt.localeCompare(other.dueAt));
}

/** How many of those, from the oldest on, have fallen due. */
export function countDue(checks: UnansweredCheck[], now: Date): number {
  const firstToCome = checks.findIndex(
    check => !check.isAwaited && new Date(check.dueAt) > now,
  );
  return firstToCome === -1 ? checks.length : firstToCome;
}
