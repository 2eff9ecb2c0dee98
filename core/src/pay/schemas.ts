import { z } from 'zod';
import { date, freeText, id, instant } from '../api/fields';
import { pageQuery } from '../api/paging';
import { userSchema } from '../staff/user';

export const payRecordSchema = z.object({
  id,
  userId: id,
  user: userSchema.pick({ firstName: true, lastName: true }),
  kind: z.enum(['payslip', 'invoice']),
  periodStart: date,
  periodEnd: date,
  /** For an invoice, its total before VAT. */
  gross: z.string(),
  deductions: z.string(),
  /** Null on a payslip, and on the invoice of a worker with no VAT number. */
  vat: z.string().nullable(),
  /** What the worker is paid. */
  net: z.string(),
  invoiceNumber: z.string().nullable(),
  documentFileId: id,
  createdAt: instant,
});
export type PayRecord = z.infer<typeof payRecordSchema>;

export const payQuerySchema = pageQuery.extend({
  kind: payRecordSchema.shape.kind,
  /** Part of the worker's name. */
  search: freeText.optional(),
});
export type PayQuery = z.infer<typeof payQuerySchema>;
