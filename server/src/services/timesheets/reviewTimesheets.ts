import type { Review } from '@rotalight/core/api/review';
import type { CallerContext } from '../../context';
import { notify } from '../notifications/notify';
import { conflict, orNotFound } from '../refusals';
import { summariseShift } from '../shifts/summariseShift';
import { decideTimesheets, selectTimesheet } from './queries';

function decideAndTell(context: CallerContext, ids: string[], review: Review) {
  const { db, caller, clock } = context;
  return db.transaction(async tx => {
    const decided = await decideTimesheets(
      tx,
      caller,
      ids,
      review,
      clock.now(),
    );
    await notify(
      context,
      tx,
      decided.map(({ userId, shift }) => ({
        kind: `timesheet_${review.decision}`,
        userId,
        recordId: shift.id,
        summarise: summariseShift(shift),
        reason: review.reason,
      })),
    );
    return decided;
  });
}

/** A decision is final. Repeating it changes nothing, and tells nobody again. */
export async function reviewTimesheet(
  context: CallerContext,
  id: string,
  review: Review,
) {
  const [decided] = await decideAndTell(context, [id], review);
  if (decided) return decided;

  const stored = await orNotFound(
    'timesheet',
    selectTimesheet(context.db, context.caller.agencyId, id),
  );
  if (stored.status === review.decision) return stored;
  throw conflict(
    'already_reviewed',
    `This timesheet is already ${stored.status}.`,
  );
}

export async function approveTimesheets(context: CallerContext, ids: string[]) {
  const decided = await decideAndTell(context, ids, { decision: 'approved' });
  return { approved: decided.length };
}
