import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { selectOwnExpense } from './queries';

export async function readExpense(
  { db, caller }: CallerContext,
  expenseId: string,
) {
  const claim = await selectOwnExpense(db, caller.userId, expenseId);
  if (!claim) throw notFound('expense claim');
  return claim;
}
