import type { FreshPosition } from '@rotalight/core/safety/schemas';
import { correctDeviceTime } from '@rotalight/core/time/deviceTime';
import type { CallerContext } from '../../context';
import { bringMailForward } from '../alerts/queries';
import { orNotFound } from '../refusals';
import { updatePosition } from './answerQueries';
import { selectCheck } from './queries';

export async function addPosition(
  { db, clock, live, caller, clockAheadMs }: CallerContext,
  checkId: string,
  write: FreshPosition,
) {
  const now = clock.now();
  const key = { userId: caller.userId, id: checkId };
  const { at } = correctDeviceTime(write.at, clockAheadMs, now);

  // In no transaction: holding the check would deadlock with a call for help.
  if (await updatePosition(db, key, { ...write, at })) {
    await bringMailForward(db, key, now);
    live.coordinators(caller.agencyId).emit('alerts.changed');
  }
  return orNotFound('welfare check', selectCheck(db, key));
}
