export const notificationLabels = {
  'notification.shift_assigned': '{Shift} assigned to you',
  'notification.shift_changed': 'Your {shift} has changed',
  'notification.shift_cancelled': 'Your {shift} is cancelled',
  'notification.request_approved': 'Your request is approved',
  'notification.request_rejected': 'Your request was declined',
  'notification.release_approved': 'You are released from your {shift}',
  'notification.release_rejected': 'Your {shift} stays with you',
  'notification.timesheet_approved': '{Timesheet} approved',
  'notification.timesheet_rejected': '{Timesheet} rejected',
  'notification.expense_approved': '{Expense} approved',
  'notification.expense_rejected': '{Expense} rejected',
  'notification.expense_paid': '{Expense} paid',
  'notification.document_approved': 'Document verified',
  'notification.document_rejected': 'Document rejected',
  'notification.bank_approved': '{BankDetails} confirmed',
  'notification.bank_rejected': '{BankDetails} rejected',
  'notification.payslip_added': 'New {payslip}',
  'notification.invoice_issued': 'New {invoice}',
  'notification.reason': 'Reason',

  'notifications.empty': 'No {notifications} yet',
  'notifications.emptyHint':
    'What your {agency} decides about your {shifts} and {pay} will show here.',

  'unread.count': '{{name}}, {{n}} unread',
  'unread.mark': 'New',
  'unread.markAll': 'Mark all as read',
};
