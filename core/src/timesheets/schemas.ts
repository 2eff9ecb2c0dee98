import { z } from 'zod';
import {
  decimal,
  freeText,
  id,
  instant,
  queuedWrite,
  says,
  shortText,
} from '../api/fields';
import { limits } from '../api/limits';
import { pageQuery } from '../api/paging';
import { shiftDetailSchema } from '../shifts/schemas';
import { siteSchema } from '../sites/schemas';
import { nameSchema } from '../staff/user';
import { checkHours } from './hours';

/** What a worker signs for. */
export const signedWork = z.object({
  startAt: instant,
  endAt: instant,
  breakMin: z.int(says('invalid.minutes')).min(0, says('invalid.minutes')),
  notes: freeText,
  signedName: shortText,
});
export type SignedWork = z.infer<typeof signedWork>;

export const newTimesheetSchema = queuedWrite
  .extend({ ...signedWork.shape, shiftId: id, notes: freeText.nullish() })
  .superRefine(checkHours);
export type NewTimesheet = z.infer<typeof newTimesheetSchema>;

/** As much of a shift as its timesheet needs. */
const workedShiftSchema = shiftDetailSchema
  .pick({
    id: true,
    role: true,
    startAt: true,
    endAt: true,
    breakMin: true,
    payRate: true,
    rateUnit: true,
    attendance: true,
  })
  .extend({ site: siteSchema.pick({ name: true, timeZone: true }) });
export type WorkedShift = z.infer<typeof workedShiftSchema>;

const status = z.enum(['submitted', 'approved', 'rejected']);

export const timesheetSchema = signedWork.extend({
  id,
  shiftId: id,
  userId: id,
  hours: decimal,
  /** The shift's, until approval fixes them. */
  payRate: decimal,
  rateUnit: workedShiftSchema.shape.rateUnit,
  estimatedPay: decimal,
  status,
  rejectionReason: freeText.nullable(),
  submittedAt: instant,
  flags: z.array(
    z.enum([
      'no_attendance',
      'overlaps',
      'rejected_before',
      'signed_early',
      'shift_changed',
      'clock',
    ]),
  ),
  shift: workedShiftSchema,
});
export type Timesheet = z.infer<typeof timesheetSchema>;

export const unsignedShiftSchema = z.object({
  shift: workedShiftSchema,
  /** The timesheet to correct, if one was sent before. */
  rejected: timesheetSchema.nullable(),
});
export type UnsignedShift = z.infer<typeof unsignedShiftSchema>;

export const timesheetQuerySchema = pageQuery.extend({
  shiftId: id.optional(),
});
export type TimesheetQuery = z.infer<typeof timesheetQuerySchema>;

export const staffTimesheetSchema = timesheetSchema.extend({
  worker: nameSchema,
});
export type StaffTimesheet = z.infer<typeof staffTimesheetSchema>;

export const staffTimesheetQuerySchema = pageQuery.extend({
  status: status.default('submitted'),
});
export type StaffTimesheetQuery = z.infer<typeof staffTimesheetQuerySchema>;

export const bulkApprovalSchema = z.object({
  ids: z
    .array(id)
    .min(1, 'Choose at least one timesheet.')
    .max(limits.pageRows, `Approve ${limits.pageRows} at a time at most.`),
});
