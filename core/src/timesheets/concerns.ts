import { paidMinutes } from '../shifts/pay';
import { minutesIn } from '../time/dates';
import type { Timesheet } from './schemas';

/** Workers round their times, and nobody checks in on the dot. */
const LEEWAY_MIN = 5;

/** A check-in can be half an hour early, and a handover takes a while. */
const USUAL_EXTRA_MIN = 45;

function isLater(instant?: string | null, than?: string | null): boolean {
  if (!instant || !than) return false;
  return minutesIn({ startAt: than, endAt: instant }) > LEEWAY_MIN;
}

export type Concern = ReturnType<typeof concernsOf>[number];

/** What a coordinator should look at before approving a timesheet. */
export function concernsOf({ shift, flags, ...signed }: Timesheet) {
  const { attendance } = shift;
  const isOffRota =
    isLater(signed.startAt, shift.endAt) ||
    isLater(shift.startAt, signed.endAt);

  const concerns = [
    ...flags,
    ...(attendance?.flags ?? []),
    attendance?.checkOutAt === null && 'no_check_out',
    isLater(attendance?.checkInAt, signed.startAt) && 'early_start',
    isLater(signed.endAt, attendance?.checkOutAt) && 'late_end',
    isOffRota && 'off_rota',
    paidMinutes(signed) > paidMinutes(shift) + USUAL_EXTRA_MIN && 'overtime',
    signed.breakMin < shift.breakMin && 'short_break',
  ] as const;
  return [...new Set(concerns)].filter(concern => concern !== false);
}
