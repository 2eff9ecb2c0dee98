import type { WelfareQuery } from '@rotalight/core/safety/schemas';
import type { CallerContext } from '../../context';
import { requireEverHeld } from '../shifts/requireEverHeld';
import { openOwnDueChecks } from './openDueChecks';
import { selectChecks } from './queries';

export async function listChecks(context: CallerContext, query: WelfareQuery) {
  const { db, clock, caller } = context;
  if (query.shiftId) await requireEverHeld(db, caller.userId, query.shiftId);

  const now = clock.now();
  return db.transaction(async tx => {
    await openOwnDueChecks(context, tx, caller.userId, now);
    return selectChecks(tx, caller.userId, query, now);
  });
}
