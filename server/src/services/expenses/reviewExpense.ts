import type { Review } from '@rotalight/core/api/review';
import type { CallerContext } from '../../context';
import { notify } from '../notifications/notify';
import { conflict, orNotFound } from '../refusals';
import { decideExpense, selectExpense } from './queries';
import { summariseExpense } from './summariseExpense';

/** A claim is decided once. Repeating that decision changes nothing. */
export function reviewExpense(
  context: CallerContext,
  expenseId: string,
  review: Review,
) {
  const { db, clock, caller } = context;
  return db.transaction(async tx => {
    const isDecidedNow = await decideExpense(
      tx,
      caller,
      expenseId,
      review,
      clock.now(),
    );
    const claim = await orNotFound(
      'expense claim',
      selectExpense(tx, caller.agencyId, expenseId),
    );
    const decision = claim.status === 'paid' ? 'approved' : claim.status;
    if (decision !== review.decision) {
      throw conflict(
        'already_reviewed',
        `This claim is already ${claim.status}.`,
      );
    }

    if (isDecidedNow) {
      await notify(context, tx, [
        {
          kind: `expense_${review.decision}`,
          userId: claim.userId,
          recordId: claim.id,
          summarise: summariseExpense(claim),
          reason: claim.rejectionReason,
        },
      ]);
    }
    return claim;
  });
}
