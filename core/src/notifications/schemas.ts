import { z } from 'zod';
import { id, instant, shortText } from '../api/fields';

export const notificationSchema = z.object({
  id,
  /** Its place in the order of sending. */
  position: z.string(),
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

/** Marks a news item or a notification as read. */
export const readMarkSchema = z.object({
  /** Also everything older, but nothing that has arrived since. */
  andEarlier: z.boolean().default(false),
});
export type ReadMark = z.infer<typeof readMarkSchema>;

export const unreadCountSchema = z.object({ count: z.int() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export const pushTokenSchema = z.object({
  token: shortText,
  platform: z.enum(['android', 'ios']),
});
export type PushToken = z.infer<typeof pushTokenSchema>;
