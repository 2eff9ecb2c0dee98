export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Instant = string | Date;
export type Period = { startAt: Instant; endAt: Instant };

export function toMs(instant: Instant): number {
  return new Date(instant).getTime();
}

export function addMinutes(instant: Instant, minutes: number): Date {
  return new Date(toMs(instant) + minutes * MINUTE_MS);
}

/** Elapsed time, so a night over a clock change is longer or shorter. */
export function minutesIn(period: Period): number {
  return Math.round((toMs(period.endAt) - toMs(period.startAt)) / MINUTE_MS);
}

// A `YYYY-MM-DD` date parses as midnight UTC, where every day has 24 hours.

export function addDays(date: string, days: number): string {
  return new Date(toMs(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(fromDate: string, toDate: string): number {
  return (toMs(toDate) - toMs(fromDate)) / DAY_MS;
}
