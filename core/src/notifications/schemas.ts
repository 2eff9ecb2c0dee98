import { z } from 'zod';
import { id, instant } from '../api/fields';

export const notificationSchema = z.object({
  id,
  kind: z.enum([
    'shift_assigned',
    'shift_changed',
    'shift_cancelled',
    'request_approved',
    'request_rejected',
    'release_approved',
    'release_rejected',
    'timesheet_approved',
    'timesheet_rejected',
    'expense_approved',
    'expense_rejected',
    'expense_paid',
    'document_approved',
    'document_rejected',
    'bank_approved',
    'bank_rejected',
    'payslip_added',
    'invoice_issued',
  ]),
  userId: id,
  /** The record to open. For a request, a release or a timesheet, its shift. */
  recordId: id,
  /** Tells the record from others of its kind: "Porter, Elm Lodge, Fri 5 Mar". */
  summary: z.string(),
  reason: z.string().nullable(),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;
