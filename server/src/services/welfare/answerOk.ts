import type { OkAnswer } from '@rotalight/core/safety/schemas';
import { addMinutes } from '@rotalight/core/time/dates';
import { correctDeviceTime } from '@rotalight/core/time/deviceTime';
import type { CallerContext } from '../../context';
import { announceIfAlerted } from '../alerts/announce';
import { notFound } from '../refusals';
import {
  insertAnswer,
  markCheckOk,
  selectAnsweredCheck,
  updatePosition,
} from './answerQueries';
import { openOwnDueChecks } from './openDueChecks';
import { selectCheck } from './queries';

/** A clock that is only a little fast is not corrected, so its phone asks early. */
const EARLIEST_ANSWER_MIN = 2;

export function answerOk(
  context: CallerContext,
  checkId: string | undefined,
  write: OkAnswer,
) {
  const { db, clock, caller, clockAheadMs } = context;
  const { userId } = caller;
  const now = clock.now();

  return db.transaction(async tx => {
    await openOwnDueChecks(
      context,
      tx,
      userId,
      addMinutes(now, EARLIEST_ANSWER_MIN),
    );
    const check = checkId && (await selectCheck(tx, { userId, id: checkId }));
    if (!check) throw notFound('welfare check');

    const answer = {
      ...write,
      ...correctDeviceTime(write.at, clockAheadMs, now),
      deviceAt: write.at,
      check,
    };
    if (await insertAnswer(tx, answer, now)) {
      await markCheckOk(tx, answer);
      await updatePosition(tx, check, answer);
      await announceIfAlerted(context, tx, userId);
    }
    return selectAnsweredCheck(tx, answer);
  });
}
