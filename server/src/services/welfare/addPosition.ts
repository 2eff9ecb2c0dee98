import type { FreshPosition } from '@rotalight/core/safety/schemas';
import { correctDeviceTime } from '@rotalight/core/time/deviceTime';
import type { CallerContext } from '../../context';
import { announceAlerts } from '../alerts/announce';
import { bringMailForward } from '../alerts/queries';
import { notFound } from '../refusals';
import { updatePosition } from './answerQueries';
import { selectCheck } from './queries';

export function addPosition(
  context: CallerContext,
  checkId: string,
  write: FreshPosition,
) {
  const { db, clock, caller, clockAheadMs } = context;
  const now = clock.now();
  const key = { userId: caller.userId, id: checkId };
  const { at } = correctDeviceTime(write.at, clockAheadMs, now);

  return db.transaction(async tx => {
    if (await updatePosition(tx, key, { ...write, at })) {
      await bringMailForward(tx, key, now);
      announceAlerts(context, tx, [caller]);
    }
    const check = await selectCheck(tx, key);
    if (!check) throw notFound('welfare check');
    return check;
  });
}
