import {
  overlapFinder,
  REACH_DAYS,
} from '@rotalight/core/availability/overlap';
import { addDays, toMs, type Period } from '@rotalight/core/time/dates';
import type { Db } from '../../database/database';
import {
  selectUnavailableBlocks,
  selectUnavailableBlocksOfMany,
} from './queries';

function datesAround({ startAt, endAt }: Period) {
  return {
    from: addDays(new Date(startAt).toISOString(), -REACH_DAYS.before),
    to: addDays(new Date(endAt).toISOString(), REACH_DAYS.after),
  };
}

/** The worker's unavailable blocks that might meet any of the shifts. */
export async function findBlocksAround(
  db: Db,
  userId: string,
  shifts: Period[],
) {
  if (shifts.length === 0) return [];
  const startAt = new Date(
    Math.min(...shifts.map(shift => toMs(shift.startAt))),
  );
  const endAt = new Date(Math.max(...shifts.map(shift => toMs(shift.endAt))));
  return selectUnavailableBlocks(db, userId, datesAround({ startAt, endAt }));
}

/** The ids of those workers who have an unavailable block over the shift. */
export async function findUnavailableWorkers(
  db: Db,
  userIds: string[],
  shift: Period,
): Promise<Set<string>> {
  const blocks = await selectUnavailableBlocksOfMany(
    db,
    userIds,
    datesAround(shift),
  );
  return new Set(overlapFinder(blocks)(shift).map(block => block.userId));
}
