import { z } from 'zod';
import { freeText, says } from './fields';

/** A coordinator's decision on anything that a worker sent in. */
export const reviewSchema = z
  .object({
    decision: z.enum(['approved', 'rejected']),
    reason: freeText.nullish(),
  })
  .refine(review => review.decision === 'approved' || review.reason, {
    path: ['reason'],
    ...says('invalid.reason'),
  });
export type Review = z.infer<typeof reviewSchema>;
