import type { Expense } from '@rotalight/core/expenses/schemas';
import {
  reopenAttachment,
  type Attachment,
} from '../services/files/attachments';
import type { Write } from '../services/outbox/writeKinds';
import { useWrites } from './useOutbox';
import { useSentRecord, useSentRecords } from './useSentRecords';
import { useDevice } from './useServices';
import { useMyShifts } from './useShifts';

type UnsentExpense = Write<'expense'>['body'] &
  Pick<Expense, 'shift'> & {
    write: Write<'expense'>;
    receipt: Attachment | undefined;
  };

export type Claim = Expense | UnsentExpense;

export function useExpenses() {
  const { files } = useDevice();
  const shifts = useMyShifts().data;
  const unsent = useWrites('expense').map(write => ({
    ...write.body,
    write,
    shift: shifts?.find(shift => shift.id === write.body.shiftId) ?? null,
    receipt: write.attachments.map(kept => reopenAttachment(files, kept))[0],
  }));
  return useSentRecords<Claim>('expenses', unsent.reverse());
}

export function useExpense(expenseId: string) {
  return useSentRecord<Claim>('expenses', useExpenses(), expenseId);
}
