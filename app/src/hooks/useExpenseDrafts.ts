import { useQuery } from '@tanstack/react-query';
import { draftDisk, type ExpenseDraft } from '../services/expenses/draftDisk';
import type { TypedExpense } from '../services/expenses/expenseForm';
import { useAccount } from './useAccount';
import { useDevice } from './useServices';

export function useExpenseDrafts() {
  const disk = draftDisk(useDevice(), useAccount().userId);
  const query = useQuery({
    queryKey: ['expenseDrafts'],
    queryFn: () => disk.readNewestFirst(),
    meta: { isSaved: false },
  });

  return {
    all: query.data ?? [],
    async save(id: string, typed: TypedExpense, replaced?: ExpenseDraft) {
      await disk.save(id, typed, replaced);
      await query.refetch();
    },
    async remove(draft: ExpenseDraft) {
      await disk.remove(draft);
      await query.refetch();
    },
  };
}
