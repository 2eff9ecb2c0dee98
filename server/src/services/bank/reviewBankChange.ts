import type { Review } from '@rotalight/core/api/review';
import type { CallerContext } from '../../context';
import { notify } from '../notifications/notify';
import { conflict, orNotFound } from '../refusals';
import { lockWorker } from '../staff/queries';
import {
  decideChange,
  markReplaced,
  selectChange,
  statusAfter,
} from './queries';

export async function reviewBankChange(
  context: CallerContext,
  bankId: string,
  review: Review,
) {
  const { db, clock, caller } = context;
  const stored = await orNotFound(
    'bank change',
    selectChange(db, caller.agencyId, bankId),
  );
  if (stored.status === statusAfter[review.decision]) return stored;
  const { userId } = stored;

  return db.transaction(async tx => {
    await lockWorker(tx, userId);
    if (review.decision === 'approved')
      await markReplaced(tx, userId, 'active');
    const now = clock.now();
    const decided = await decideChange(tx, caller.userId, bankId, review, now);
    if (!decided) {
      const message =
        'This change is already reviewed, or a newer one was sent.';
      throw conflict('already_reviewed', message);
    }

    await notify(context, tx, [
      {
        kind: `bank_${review.decision}`,
        userId,
        recordId: bankId,
        summarise: () =>
          `${decided.accountName}, ${decided.accountNumberMasked}`,
        reason: review.reason,
      },
    ]);
    return decided;
  });
}
