import type { NewExpense } from '@rotalight/core/expenses/schemas';
import type { WriteKind } from '../outbox/WriteKind';
import { sendRecord } from '../sentRecords';

const expense: WriteKind<NewExpense> = {
  lane: 'paperwork',
  label: 'expense',
  send: (sender, body) => sendRecord(sender, 'expenses', body),
};

export const expenseWrites = { expense };
