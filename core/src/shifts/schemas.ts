import { z } from 'zod';
import {
  date,
  decimal,
  freeText,
  id,
  instant,
  latitude,
  longitude,
  says,
  shortText,
} from '../api/fields';
import { checkDateRange, pageQuery } from '../api/paging';
import { attendanceSchema } from '../attendance/schemas';
import { siteSchema } from '../sites/schemas';
import { HOUR_MS, minutesIn, toMs } from '../time/dates';
import { shiftRequestSchema } from './requests';

// The day on which the clocks go back has 25 hours.
const LONGEST_DAY_MS = 25 * HOUR_MS;

export const shiftTerms = z.object({
  siteId: id,
  role: shortText,
  startAt: instant,
  endAt: instant,
  payRate: decimal,
  rateUnit: z.enum(['hour', 'shift']),
  breakMin: z.int('Enter whole minutes.').min(0, 'Enter 0 or more.'),
  loneWorker: z.boolean(),
  needsApproval: z.boolean(),
  notes: freeText,
});

export const newShiftSchema = shiftTerms
  .extend({
    breakMin: shiftTerms.shape.breakMin.default(0),
    loneWorker: z.boolean().default(false),
    needsApproval: z.boolean().default(false),
    notes: freeText.default(''),
    assigneeId: id.nullable().default(null),
  })
  .refine(shift => minutesIn(shift) > 0, {
    path: ['endAt'],
    ...says('invalid.endsBefore'),
    abort: true,
  })
  .refine(shift => toMs(shift.endAt) - toMs(shift.startAt) <= LONGEST_DAY_MS, {
    path: ['endAt'],
    error: 'A shift lasts a day at most.',
  })
  .refine(shift => shift.breakMin * 2 <= minutesIn(shift), {
    path: ['breakMin'],
    error: 'A break takes half of the shift at most.',
  });
export type NewShift = z.infer<typeof newShiftSchema>;

export const shiftChangeSchema = shiftTerms.partial().strict();
export type ShiftChange = z.infer<typeof shiftChangeSchema>;

export const blockedReason = z.enum(['overlaps_shift', 'unavailable']);

export const shiftSchema = shiftTerms.extend({
  id,
  agencyId: id,
  assigneeId: id.nullable(),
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
  blockedReason: blockedReason.nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;

export const shiftDetailSchema = shiftSchema.extend({
  checkpoints: z.array(z.object({ id, label: shortText, codeHash: id })),
  attendance: attendanceSchema.nullable(),
  /** The worker's newest request to take the shift, or to be released from it. */
  request: shiftRequestSchema.nullable(),
});
export type ShiftDetail = z.infer<typeof shiftDetailSchema>;

const numberInQuery = z.coerce.number(says('invalid.number'));

export const shiftQuerySchema = pageQuery
  .extend({
    scope: z.enum(['open', 'mine', 'declined']).default('mine'),
    from: date.optional(),
    to: date.optional(),
    role: shortText.optional(),
    minRate: decimal.optional(),
    lat: numberInQuery.pipe(latitude).optional(),
    lng: numberInQuery.pipe(longitude).optional(),
    withinKm: numberInQuery.positive().optional(),
  })
  .superRefine(checkDateRange)
  .refine(
    ({ lat, lng, withinKm }) =>
      !withinKm || (lat !== undefined && lng !== undefined),
    { path: ['withinKm'], error: 'Give lat and lng to measure from.' },
  );
export type ShiftQuery = z.infer<typeof shiftQuerySchema>;

/** What the open shifts can be filtered by. */
export const filterChoicesSchema = z.object({
  roles: z.array(shortText),
  /** By the hour, rounded down to whole amounts. */
  rates: z.array(decimal),
});
export type FilterChoices = z.infer<typeof filterChoicesSchema>;
