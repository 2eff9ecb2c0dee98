import type { CallerContext } from '../../context';
import { summariseExpense } from '../expenses/summariseExpense';
import { notify } from '../notifications/notify';
import { orNotFound } from '../refusals';
import { updateExportPaid } from './queries';
import { updateExpensesPaid } from './rowQueries';

export function markExpensesPaid(context: CallerContext, exportId: string) {
  const { db, clock, caller } = context;
  return db.transaction(async tx => {
    const batch = await orNotFound(
      'export of expenses',
      updateExportPaid(tx, caller.agencyId, exportId, clock.now()),
    );

    const claims = await updateExpensesPaid(tx, batch.id);
    await notify(
      context,
      tx,
      claims.map(claim => ({
        kind: 'expense_paid',
        userId: claim.userId,
        recordId: claim.id,
        summarise: summariseExpense(claim),
      })),
    );
    return batch;
  });
}
