import type { Notification } from '@rotalight/core/notifications/schemas';

export type Subject =
  'shift' | 'timesheet' | 'expense' | 'document' | 'bank' | 'pay';

/** The kind of record that each decision is about. */
export const subjectOf: Record<Notification['kind'], Subject> = {
  shift_assigned: 'shift',
  shift_changed: 'shift',
  shift_cancelled: 'shift',
  request_approved: 'shift',
  request_rejected: 'shift',
  release_approved: 'shift',
  release_rejected: 'shift',
  timesheet_approved: 'timesheet',
  timesheet_rejected: 'timesheet',
  expense_approved: 'expense',
  expense_rejected: 'expense',
  expense_paid: 'expense',
  document_approved: 'document',
  document_rejected: 'document',
  bank_approved: 'bank',
  bank_rejected: 'bank',
  payslip_added: 'pay',
  invoice_issued: 'pay',
};
