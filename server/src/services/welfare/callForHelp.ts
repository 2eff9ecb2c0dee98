import { randomUUID } from 'node:crypto';
import type { HelpCall } from '@rotalight/core/safety/schemas';
import { correctDeviceTime } from '@rotalight/core/time/deviceTime';
import type { CallerContext } from '../../context';
import { announceAlerts } from '../alerts/announce';
import { raiseHelp } from '../alerts/raiseQueries';
import {
  insertAnswer,
  markCheckHelp,
  selectAnsweredCheck,
  updatePosition,
} from './answerQueries';
import { selectCheck } from './queries';
import { selectShiftInHand } from './watchQueries';

/** Never refuses: whatever the call lacks is made up for here. */
export function callForHelp(
  context: CallerContext,
  checkId: string | undefined,
  call: HelpCall,
) {
  const { db, clock, caller, clockAheadMs } = context;
  const now = clock.now();
  const correct = (deviceAt: string | undefined) =>
    deviceAt
      ? correctDeviceTime(deviceAt, clockAheadMs, now)
      : { at: now, isClockWrong: false };

  const check = { userId: caller.userId, id: checkId ?? randomUUID() };
  const answer = {
    ...correct(call.at),
    id: call.id ?? randomUUID(),
    deviceAt: new Date(call.at ?? now).toISOString(),
    response: call.response,
    check,
  };

  return db.transaction(async tx => {
    if (await insertAnswer(tx, answer, now)) {
      const shiftId =
        (await selectCheck(tx, check))?.shiftId ??
        (await selectShiftInHand(tx, caller.userId, call.shiftId));
      const alert = await raiseHelp(tx, caller, shiftId, now);
      await markCheckHelp(tx, answer, alert);
      await updatePosition(tx, check, {
        ...call,
        ...correct(call.locatedAt ?? call.at),
      });
      announceAlerts(context, tx, [alert]);
    }
    return selectAnsweredCheck(tx, answer);
  });
}
