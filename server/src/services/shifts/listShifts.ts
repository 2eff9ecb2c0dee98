import type { Shift, ShiftQuery } from '@rotalight/core/shifts/schemas';
import type { CallerContext } from '../../context';
import { selectSiteIdsNear } from '../sites/queries';
import { applyBlocks, markUnavailable } from './availability';
import { toShiftPage, type ShiftSearch } from './conditions';
import {
  selectDeclinedShifts,
  selectOpenShifts,
  selectOwnShifts,
} from './workerQueries';

async function findShifts(
  { db, clock, caller }: CallerContext,
  search: ShiftSearch,
): Promise<Shift[]> {
  if (search.scope === 'mine') return selectOwnShifts(db, caller, search);

  if (search.scope === 'open') {
    const { shifts, blocks } = await selectOpenShifts(
      db,
      caller,
      search,
      clock.now(),
    );
    applyBlocks(blocks, shifts);
    return shifts;
  }

  const declined = await selectDeclinedShifts(db, caller, search, clock.now());
  await markUnavailable(db, caller.userId, declined);
  return declined;
}

export async function listShifts(context: CallerContext, query: ShiftQuery) {
  const { db, caller } = context;
  const siteIds = query.withinKm
    ? await selectSiteIdsNear(db, caller.agencyId, query, query.withinKm)
    : undefined;
  if (siteIds?.length === 0) return { items: [], nextCursor: null };

  return toShiftPage(await findShifts(context, { ...query, siteIds }), query);
}
