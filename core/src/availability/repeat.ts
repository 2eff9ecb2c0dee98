import { RRule } from 'rrule';
import { z } from 'zod';
import { addDays, daysBetween } from '../time/dates';

/**
 * One cycle of a rule. rrule walks from the first occurrence on every call,
 * whereas from this any day follows by arithmetic, however old the block is.
 */
export const repeatSchema = z.object({
  unit: z.enum(['day', 'month']),
  /** How many units a cycle lasts. */
  length: z.int(),
  /** How many units into a cycle each of its occurrences starts. */
  starts: z.array(z.int()),
  /** No occurrence starts after this date. */
  until: z.iso.date().nullable(),
});
export type Repeat = z.infer<typeof repeatSchema>;

type Ruled = { rrule: string | null; fromDate: string };

const SHORTEST_MONTH_DAYS = 28;

function dateOf(midnight: Date): string {
  return midnight.toISOString().slice(0, 10);
}

/** Expands dates alone, as UTC: with a zone, rrule depends on the host's. */
export function repeatOf({ rrule, fromDate }: Ruled): Repeat | null {
  if (!rrule) return null;
  const options = RRule.parseString(rrule);
  const { interval = 1 } = options;
  const dtstart = new Date(fromDate);
  const isMonthly = options.freq === RRule.MONTHLY;
  const sameDayOrLast = { bymonthday: [dtstart.getUTCDate(), -1], bysetpos: 1 };
  const rule = new RRule({
    ...options,
    ...(isMonthly && sameDayOrLast),
    dtstart,
  });

  const end = options.count ? rule.all().at(-1) : options.until;
  const until = end ? dateOf(end) : null;
  if (isMonthly) return { unit: 'month', length: interval, starts: [0], until };

  const length = options.freq === RRule.WEEKLY ? interval * 7 : interval;
  const starts = rule
    .between(dtstart, new Date(addDays(fromDate, length - 1)), true)
    .map(start => daysBetween(fromDate, dateOf(start)));
  return { unit: 'day', length, starts, until };
}

/** The most days that an occurrence can last without running into the next. */
export function shortestGapDays({ unit, length, starts }: Repeat): number {
  if (unit === 'month') return length * SHORTEST_MONTH_DAYS;
  const later = [...starts.filter(start => start > 0), length];
  return Math.min(...later.map((start, at) => start - (later[at - 1] ?? 0)));
}
