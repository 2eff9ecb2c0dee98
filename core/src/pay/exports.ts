import { z } from 'zod';
import { date, id, instant } from '../api/fields';
import { nameSchema } from '../staff/user';

/** What doesn't fit in one export waits for the next. */
export const MOST_EXPORT_ROWS = 20_000;

/** It has no first date, so that whatever was approved late is still caught. */
export const newExportSchema = z.object({
  kind: z.enum(['timesheets', 'expenses']),
  upTo: date,
});
export type NewExport = z.infer<typeof newExportSchema>;

export const payrollExportSchema = newExportSchema.extend({
  id,
  number: z.int(),
  rowCount: z.int(),
  exportedBy: nameSchema,
  exportedAt: instant,
  /** When its expenses were marked as paid. */
  paidAt: instant.nullable(),
});
export type PayrollExport = z.infer<typeof payrollExportSchema>;

/** How many approved records of each kind are in no export yet. */
export const unexportedSchema = z.record(newExportSchema.shape.kind, z.int());
export type Unexported = z.infer<typeof unexportedSchema>;
