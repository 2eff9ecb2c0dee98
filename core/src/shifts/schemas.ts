import { z } from 'zod';
import {
  date,
  decimal,
  freeText,
  id,
  instant,
  says,
  shortText,
} from '../api/fields';
import { checkDateRange, pageQuery } from '../api/paging';
import { attendanceSchema } from '../attendance/schemas';
import { siteSchema } from '../sites/schemas';
import { minutesIn } from '../time/dates';

// The day on which the clocks go back has 25 hours.
const LONGEST_DAY_MIN = 25 * 60;

const shiftTerms = z.object({
  siteId: id,
  role: shortText,
  startAt: instant,
  endAt: instant,
  payRate: decimal.regex(/^\d+(\.\d\d?)?$/, 'A rate has two decimals at most.'),
  rateUnit: z.enum(['hour', 'shift']),
  breakMin: z.int().min(0).default(0),
  loneWorker: z.boolean().default(false),
  needsApproval: z.boolean().default(false),
  assigneeId: id.nullable().default(null),
  notes: freeText.default(''),
});

export const newShiftSchema = shiftTerms
  .refine(shift => minutesIn(shift) > 0, {
    path: ['endAt'],
    ...says('invalid.endsBefore'),
    abort: true,
  })
  .refine(shift => minutesIn(shift) <= LONGEST_DAY_MIN, {
    path: ['endAt'],
    error: 'A shift lasts a day at most.',
  })
  .refine(shift => shift.breakMin * 2 <= minutesIn(shift), {
    path: ['breakMin'],
    error: 'A break takes half of the shift at most.',
  });
export type NewShift = z.infer<typeof newShiftSchema>;

export const shiftSchema = shiftTerms.extend({
  id,
  agencyId: id,
  status: z.enum([
    'open',
    'requested',
    'assigned',
    'inProgress',
    'completed',
    'cancelled',
  ]),
  site: siteSchema,
  estimatedPay: decimal,
  blockedReason: z.enum(['overlaps_shift', 'unavailable']).nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;

export const shiftDetailSchema = shiftSchema.extend({
  checkpoints: z.array(z.object({ id, label: shortText, codeHash: id })),
  attendance: attendanceSchema.nullable(),
});
export type ShiftDetail = z.infer<typeof shiftDetailSchema>;

export const shiftQuerySchema = pageQuery
  .extend({
    scope: z.enum(['open', 'mine']).default('mine'),
    from: date.optional(),
    to: date.optional(),
  })
  .superRefine(checkDateRange);
export type ShiftQuery = z.infer<typeof shiftQuerySchema>;
