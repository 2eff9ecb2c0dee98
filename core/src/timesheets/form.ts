import { z } from 'zod';
import { says, timeOfDay } from '../api/fields';
import {
  addDays,
  addMinutes,
  MINUTE_MS,
  minutesIn,
  toMs,
  type Instant,
  type Period,
} from '../time/dates';
import { instantAt, wallClock } from '../time/zone';
import { checkHours } from './hours';
import { signedWork, type SignedWork, type WorkedShift } from './schemas';

/** A check-out this long after the shift's end was forgotten, and made later. */
const FORGOTTEN_AFTER_MIN = 12 * 60;

/** A worker signs for the minutes that they see, and not for hidden seconds. */
function toTheMinute(instant: Instant): string {
  const ms = toMs(instant);
  return new Date(ms - (ms % MINUTE_MS)).toISOString();
}

/** A new timesheet: the attendance's times or, with none, the rota's. */
export function draftFor(shift: WorkedShift): SignedWork {
  const leftAt = shift.attendance?.checkOutAt ?? shift.endAt;
  const overtimeMin = minutesIn({ startAt: shift.endAt, endAt: leftAt });
  return {
    startAt: toTheMinute(shift.attendance?.checkInAt ?? shift.startAt),
    endAt: toTheMinute(
      overtimeMin > FORGOTTEN_AFTER_MIN ? shift.endAt : leftAt,
    ),
    breakMin: shift.breakMin,
    notes: '',
    signedName: '',
  };
}

/** Each time that the zone's clocks show this around an instant, nearest first. */
function instantsShowing(time: string, near: Instant, timeZone: string) {
  const { date } = wallClock(near, timeZone);
  const distance = (instant: Date) => Math.abs(toMs(instant) - toMs(near));
  return [-1, 0, 1, 2]
    .map(days => instantAt({ date: addDays(date, days), time }, timeZone))
    .flatMap(first => {
      // When the clocks go back, they show it again an hour later.
      const again = addMinutes(first, 60);
      return wallClock(again, timeZone).time === time ? [first, again] : first;
    })
    .sort((one, other) => distance(one) - distance(other))
    .map(instant => instant.toISOString());
}

/**
 * Reads a break, and times given as `HH:mm` at the site. Each time is put on
 * the day that moves it least from the draft, the end no earlier than the start.
 */
export function typedHoursSchema(draft: Period, timeZone: string) {
  return z
    .object({
      startAt: timeOfDay,
      endAt: timeOfDay,
      breakMin: z
        .string()
        .trim()
        .regex(/^\d{0,4}$/, says('invalid.minutes')),
    })
    .transform(typed => {
      const [startAt = ''] = instantsShowing(
        typed.startAt,
        draft.startAt,
        timeZone,
      );
      const ends = instantsShowing(typed.endAt, draft.endAt, timeZone);
      const endAt = ends.find(end => end >= startAt) ?? startAt;
      return { startAt, endAt, breakMin: Number(typed.breakMin) };
    })
    .superRefine(checkHours);
}

export function timesheetFormSchema(draft: Period, timeZone: string) {
  return typedHoursSchema(draft, timeZone).and(
    signedWork.pick({ notes: true, signedName: true }),
  );
}
export type TimesheetInput = z.input<ReturnType<typeof timesheetFormSchema>>;

export function toForm(work: SignedWork, timeZone: string): TimesheetInput {
  return {
    startAt: wallClock(work.startAt, timeZone).time,
    endAt: wallClock(work.endAt, timeZone).time,
    breakMin: String(work.breakMin),
    notes: work.notes,
    signedName: work.signedName,
  };
}
