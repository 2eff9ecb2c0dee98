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

function datesAround(periods: Period[]) {
  const start = Math.min(...periods.map(period => toMs(period.startAt)));
  const end = Math.max(...periods.map(period => toMs(period.endAt)));
  return {
    from: addDays(new Date(start).toISOString(), -REACH_DAYS.before),
    to: addDays(new Date(end).toISOString(), REACH_DAYS.after),
  };
}

/** Those of the shifts that meet one of the worker's unavailable blocks. */
export async function findUnavailableShifts<Shift extends Period>(
  db: Db,
  userId: string,
  shifts: Shift[],
): Promise<Set<Shift>> {
  if (shifts.length === 0) return new Set();
  const blocks = await selectUnavailableBlocks(db, userId, datesAround(shifts));
  if (blocks.length === 0) return new Set();

  const blocksOver = overlapFinder(blocks);
  return new Set(shifts.filter(shift => blocksOver(shift).length > 0));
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
    datesAround([shift]),
  );
  return new Set(overlapFinder(blocks)(shift).map(block => block.userId));
}
