import { z } from 'zod';
import { freeText, id, instant, says } from '../api/fields';
import { pageQuery } from '../api/paging';

export const shiftRequestSchema = z.object({
  id,
  shiftId: id,
  userId: id,
  kind: z.enum(['take', 'release']),
  status: z.enum(['pending', 'approved', 'rejected', 'withdrawn']),
  /** Why the worker asks to be released. */
  reason: z.string().nullable(),
  /** Why the agency declined. */
  reviewerNote: z.string().nullable(),
  createdAt: instant,
});
export type ShiftRequest = z.infer<typeof shiftRequestSchema>;

export const releaseSchema = z.object({
  reason: freeText.min(1, says('invalid.reason')),
});
export type Release = z.infer<typeof releaseSchema>;

export const requestQuerySchema = pageQuery.extend({
  kind: shiftRequestSchema.shape.kind.default('take'),
});
export type RequestQuery = z.infer<typeof requestQuerySchema>;
