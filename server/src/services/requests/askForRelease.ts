import type { Release } from '@rotalight/core/shifts/requests';
import { toMs } from '@rotalight/core/time/dates';
import type { CallerContext } from '../../context';
import { conflict, notFound } from '../refusals';
import { editShift } from '../shifts/editShift';
import { readShift } from '../shifts/readShift';
import { insertRequest } from './queries';

/** The shift stays the worker's until the agency agrees. */
export async function askForRelease(
  context: CallerContext,
  shiftId: string,
  { reason }: Release,
) {
  const now = context.clock.now();
  await editShift(context, shiftId, async (tx, shift) => {
    if (shift.assigneeId !== context.caller.userId) throw notFound('shift');
    if (shift.status !== 'assigned' || toMs(shift.endAt) <= now.getTime()) {
      throw conflict(
        'not_releasable',
        'Only an assigned shift that is still to be worked can be given up.',
      );
    }
    await insertRequest(tx, shift, { kind: 'release', reason }, now);
  });
  return readShift(context, shiftId);
}
