import { z } from 'zod';
import { date, id, instant, timeOfDay, timeZone } from '../api/fields';
import { limits } from '../api/limits';
import { checkDateRange, pageQuery } from '../api/paging';
import type { LabelKey } from '../labels/defaults';
import { daysBetween } from '../time/dates';
import { repeatOf, repeatSchema, shortestGapDays } from './repeat';
import { repeatRule } from './repeatRule';

export const blockKind = z.enum(['available', 'unavailable']);

const terms = z.object({
  kind: blockKind,
  fromDate: date,
  toDate: date,
  startTime: timeOfDay.nullable().default(null),
  endTime: timeOfDay.nullable().default(null),
  timeZone,
  rrule: repeatRule.nullable().default(null),
});
export type BlockTerms = z.infer<typeof terms>;

type Problem = [field: keyof BlockTerms, label: LabelKey] | null;

function timesProblem({ startTime, endTime }: BlockTerms): Problem {
  if (!startTime) return endTime ? ['startTime', 'invalid.time'] : null;
  if (!endTime) return ['endTime', 'invalid.time'];
  return startTime === endTime ? ['endTime', 'invalid.sameTimes'] : null;
}

function datesProblem({ fromDate, toDate, rrule }: BlockTerms): Problem {
  const days = daysBetween(fromDate, toDate) + 1;
  if (days < 1) return ['toDate', 'invalid.endsBefore'];
  if (days > limits.rangeDays) return ['toDate', 'invalid.longRange'];

  const repeat = repeatOf({ rrule, fromDate });
  if (!repeat) return null;
  if (repeat.until && repeat.until < fromDate) {
    return ['rrule', 'invalid.repeatEndsBefore'];
  }
  return days > shortestGapDays(repeat)
    ? ['toDate', 'invalid.longerThanRepeat']
    : null;
}

export const blockTermsSchema = terms.superRefine(
  (block, context) => {
    for (const problem of [timesProblem(block), datesProblem(block)]) {
      if (!problem) continue;
      const [field, message] = problem;
      context.addIssue({ code: 'custom', path: [field], message });
    }
  },
  // A rule that was refused must never be expanded.
  { when: ({ issues }) => issues.length === 0 },
);

export const newBlockSchema = blockTermsSchema.safeExtend({ id });
export type NewBlock = z.infer<typeof newBlockSchema>;

export const blockSchema = terms.extend({
  id,
  repeat: repeatSchema.nullable(),
  skippedDates: z.array(date),
});
export type Block = z.infer<typeof blockSchema>;

/** The instants are its first occurrence's. */
export const addedBlockSchema = blockSchema.extend({
  userId: id,
  startAt: instant,
  endAt: instant,
});

export const blockDayParams = z.object({ id, date });
export type BlockDay = z.infer<typeof blockDayParams>;

export const occurrenceSchema = z.object({
  id,
  kind: blockKind,
  startAt: instant,
  endAt: instant,
});

export const occurrenceQuerySchema = pageQuery
  .extend({ from: date, to: date })
  .superRefine(checkDateRange);
export type OccurrenceQuery = z.infer<typeof occurrenceQuerySchema>;
