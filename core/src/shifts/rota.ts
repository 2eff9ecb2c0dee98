import { z } from 'zod';
import { date, freeText, id } from '../api/fields';
import { checkDateRange, pageQuery } from '../api/paging';
import { userSchema } from '../staff/user';
import { shiftRequestSchema } from './requests';
import { blockedReason, shiftSchema } from './schemas';

// The rota is the agency's shifts as its coordinators see them.

const workerSchema = userSchema
  .pick({ id: true, firstName: true, lastName: true })
  .extend({
    /** By the day of the shift. */
    hasRightToWorkLapsed: z.boolean(),
  });

export const rotaShiftSchema = shiftSchema.extend({
  assignee: workerSchema.nullable(),
});
export type RotaShift = z.infer<typeof rotaShiftSchema>;

export const rotaQuerySchema = pageQuery
  .extend({
    from: date.optional(),
    to: date.optional(),
    siteId: id.optional(),
    status: shiftSchema.shape.status.optional(),
  })
  .superRefine(checkDateRange);
export type RotaQuery = z.infer<typeof rotaQuerySchema>;

export const rotaDaysQuerySchema = z
  .object({ from: date, to: date, siteId: id.optional() })
  .superRefine(checkDateRange);
export type RotaDaysQuery = z.infer<typeof rotaDaysQuerySchema>;

export const rotaDaySchema = z.object({
  date,
  shifts: z.int(),
  unfilled: z.int(),
});
export type RotaDay = z.infer<typeof rotaDaySchema>;

export const candidateSchema = workerSchema.extend({
  blockedReason: blockedReason.nullable(),
  /** The rest that the shift would leave them, when that is too little. */
  shortRestMin: z.int().nullable(),
});
export type Candidate = z.infer<typeof candidateSchema>;

/** With nobody, the shift is open again. */
export const assignmentSchema = z.object({ assigneeId: id.nullable() });

export const cancellationSchema = z.object({ reason: freeText.nullish() });
export type Cancellation = z.infer<typeof cancellationSchema>;

export const pendingRequestSchema = shiftRequestSchema.extend({
  shift: shiftSchema,
  worker: workerSchema,
});
export type PendingRequest = z.infer<typeof pendingRequestSchema>;
