import { plannedChecks } from '@rotalight/core/safety/checks';
import type { OkAnswer } from '@rotalight/core/safety/schemas';
import { addMinutes } from '@rotalight/core/time/dates';
import { correctDeviceTime } from '@rotalight/core/time/deviceTime';
import type { CallerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { announceIfAlerted } from '../alerts/announce';
import { notFound } from '../refusals';
import {
  insertAnswer,
  markCheckOk,
  selectAnsweredCheck,
  updatePosition,
} from './answerQueries';
import { insertChecks, selectCheck, type CheckKey } from './queries';
import { lockOwnDueWatches } from './watchQueries';

/** A clock that is only a little fast is not corrected, so its phone asks early. */
const EARLIEST_ANSWER_MIN = 2;

/** An answer can arrive before the sweep has recorded its check. */
async function findCheck(tx: Transaction, key: CheckKey, now: Date) {
  const until = addMinutes(now, EARLIEST_ANSWER_MIN);
  const watches = await lockOwnDueWatches(tx, key.userId, until);
  const planned = watches
    .flatMap(watch => plannedChecks(watch, { from: watch.nextCheckAt, until }))
    .find(check => check.id === key.id);
  if (planned) await insertChecks(tx, [planned]);
  return selectCheck(tx, key);
}

export function answerOk(
  context: CallerContext,
  checkId: string | undefined,
  write: OkAnswer,
) {
  const { db, clock, caller, clockAheadMs } = context;
  const { userId } = caller;
  const now = clock.now();

  return db.transaction(async tx => {
    const check =
      checkId && (await findCheck(tx, { userId, id: checkId }, now));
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
