import { z } from 'zod';
import { date, id, instant } from '../api/fields';
import { searchQuery } from '../api/paging';
import { nameSchema } from '../staff/user';

export const payRecordSchema = z.object({
  id,
  userId: id,
  user: nameSchema,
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

export const payQuerySchema = searchQuery.extend({
  kind: payRecordSchema.shape.kind,
});
export type PayQuery = z.infer<typeof payQuerySchema>;
