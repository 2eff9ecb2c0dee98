import {
  escalatesAt,
  nextCheckAt,
  plannedChecks,
} from '@rotalight/core/safety/checks';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { insertChecks } from './queries';
import {
  lockDueWatches,
  lockOwnDueWatches,
  updateNextChecks,
  type RunningWatch,
} from './watchQueries';

async function openChecks(
  { clock, live }: Context,
  tx: Transaction,
  watches: RunningWatch[],
  until: Date,
) {
  if (watches.length === 0) return;

  const opened = await insertChecks(
    tx,
    watches.flatMap(watch =>
      plannedChecks(watch, { from: watch.nextCheckAt, until }),
    ),
  );
  await updateNextChecks(
    tx,
    watches.map(watch => ({
      id: watch.id,
      nextCheckAt: nextCheckAt(watch, until),
    })),
  );

  // It is too late to ask about a check that escalates at once.
  const inTime = opened.filter(check => escalatesAt(check) > clock.now());
  tx.afterCommit(() => live.emitToEach('welfare.due', inTime));
}

/** Records every check that has fallen due. */
export async function openDueChecks(
  context: Context,
  tx: Transaction,
  now: Date,
) {
  await openChecks(context, tx, await lockDueWatches(tx, now), now);
}

/** The same for one worker, whose call may have come before the next sweep. */
export async function openOwnDueChecks(
  context: Context,
  tx: Transaction,
  userId: string,
  until: Date,
) {
  await openChecks(
    context,
    tx,
    await lockOwnDueWatches(tx, userId, until),
    until,
  );
}
