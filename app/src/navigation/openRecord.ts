import type { Notification } from '@rotalight/core/notifications/schemas';
import { subjectOf } from '../services/notifications/subjects';
import { navigationRef } from './navigationRef';

/** Opens the screen that shows what a notification is about. */
export function openRecord({
  kind,
  recordId,
}: Pick<Notification, 'kind' | 'recordId'>): void {
  switch (subjectOf[kind]) {
    case 'shift':
      return navigationRef.navigate('Shift', { shiftId: recordId });
    case 'timesheet':
      return navigationRef.navigate('Timesheet', { shiftId: recordId });
    case 'expense':
      return navigationRef.navigate('Expense', { expenseId: recordId });
    case 'document':
      return navigationRef.navigate('Document', { documentId: recordId });
    case 'bank':
      return navigationRef.navigate('BankDetails');
    case 'pay':
      return navigationRef.navigate('PayDocument', { recordId });
  }
}
