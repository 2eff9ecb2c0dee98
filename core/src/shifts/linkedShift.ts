import type { z } from 'zod';
import { siteSchema } from '../sites/schemas';
import { shiftSchema } from './schemas';

/** Enough of a shift to name it on a record that refers to it. */
export const linkedShiftSchema = shiftSchema
  .pick({ id: true, role: true, startAt: true, endAt: true })
  .extend({ site: siteSchema.pick({ name: true, timeZone: true }) });
export type LinkedShift = z.infer<typeof linkedShiftSchema>;
