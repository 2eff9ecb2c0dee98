import { minutesIn, type Period } from '../time/dates';

/** Negative when the two overlap, and 0 when their ends touch. */
function minutesBetween(one: Period, other: Period): number {
  return Math.max(
    minutesIn({ startAt: one.endAt, endAt: other.startAt }),
    minutesIn({ startAt: other.endAt, endAt: one.startAt }),
  );
}

/** The rest between a shift and the nearest held one, when it is too little. */
export function shortRestMinutes(
  shift: Period,
  held: Period[],
  minRestHours: number,
): number | null {
  const shortRests = held
    .map(other => minutesBetween(shift, other))
    .filter(minutes => minutes >= 0 && minutes < minRestHours * 60);
  return shortRests.length > 0 ? Math.min(...shortRests) : null;
}
