import type { Review } from '@rotalight/core/api/review';
import type { CallerContext } from '../../context';
import { notify } from '../notifications/notify';
import { conflict, orNotFound } from '../refusals';
import { requireAvailable } from '../shifts/availability';
import { editShift, reopened, saveShift } from '../shifts/editShift';
import { summariseShift } from '../shifts/summariseShift';
import { closeRequest, selectRequest } from './queries';

const outcomes = {
  take: { approved: 'request_approved', rejected: 'request_rejected' },
  release: { approved: 'release_approved', rejected: 'release_rejected' },
} as const;

export async function reviewRequest(
  context: CallerContext,
  requestId: string,
  { decision, reason }: Review,
) {
  const { db, clock, caller } = context;
  const request = await orNotFound(
    'request',
    selectRequest(db, caller.agencyId, requestId),
  );
  if (request.status === decision) return request;

  return editShift(context, request.shiftId, async (tx, shift) => {
    const decided = await closeRequest(tx, requestId, decision, reason);
    if (!decided) {
      throw conflict('request_closed', 'This request is no longer waiting.');
    }

    const outcome = outcomes[request.kind][decision];
    if (outcome === 'request_approved') {
      await requireAvailable(tx, shift);
      await saveShift(tx, shift, {
        status: 'assigned',
        assignedAt: clock.now(),
      });
    }
    if (outcome === 'request_rejected' || outcome === 'release_approved') {
      await saveShift(tx, shift, reopened);
    }

    await notify(context, tx, [
      {
        kind: outcome,
        userId: request.userId,
        recordId: shift.id,
        summarise: summariseShift(shift),
        reason,
      },
    ]);
    return decided;
  });
}
