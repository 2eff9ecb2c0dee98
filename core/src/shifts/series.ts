import { z } from 'zod';
import { date, timeOfDay } from '../api/fields';
import { limits } from '../api/limits';
import { checkDateRange } from '../api/paging';
import { addDays, daysBetween } from '../time/dates';
import { weekdayOf } from '../time/week';
import { instantAt } from '../time/zone';
import { shiftTerms } from './schemas';

/** The same shift on some days of each week, in its site's time. */
export const shiftSeriesSchema = shiftTerms
  .omit({ startAt: true, endAt: true })
  .extend({
    from: date,
    to: date,
    /** 0 is Sunday. */
    weekdays: z.array(z.int().min(0).max(6)).min(1, 'Choose a day.').max(7),
    startTime: timeOfDay,
    endTime: timeOfDay,
    headcount: z
      .int('Enter a whole number.')
      .min(1, 'Enter 1 or more.')
      .max(limits.importRows, `Enter ${limits.importRows} at most.`),
  })
  .superRefine(checkDateRange);
export type ShiftSeries = z.infer<typeof shiftSeriesSchema>;

export function datesIn({
  from,
  to,
  weekdays,
}: Pick<ShiftSeries, 'from' | 'to' | 'weekdays'>): string[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, days) =>
    addDays(from, days),
  ).filter(day => weekdays.includes(weekdayOf(day)));
}

/** An end that is not after the start is on the next day. */
export function periodOn(
  startDate: string,
  { startTime, endTime }: Pick<ShiftSeries, 'startTime' | 'endTime'>,
  timeZone: string,
) {
  const endDate = endTime > startTime ? startDate : addDays(startDate, 1);
  const start = instantAt({ date: startDate, time: startTime }, timeZone);
  const end = instantAt({ date: endDate, time: endTime }, timeZone);
  return { startAt: start.toISOString(), endAt: end.toISOString() };
}
