import type { Shift, ShiftQuery } from '@rotalight/core/shifts/schemas';
import type { CallerContext } from '../../context';
import { selectSiteIdsNear } from '../sites/queries';
import { markUnavailable } from './availability';
import { toShiftPage } from './conditions';
import {
  selectDeclinedShifts,
  selectOpenShifts,
  selectOwnShifts,
} from './workerQueries';

const selectors = {
  open: selectOpenShifts,
  mine: selectOwnShifts,
  declined: selectDeclinedShifts,
};

export async function listShifts(
  { db, clock, caller }: CallerContext,
  query: ShiftQuery,
) {
  const { scope, withinKm } = query;
  const siteIds = withinKm
    ? await selectSiteIdsNear(db, caller.agencyId, query, withinKm)
    : undefined;
  if (siteIds?.length === 0) return { items: [], nextCursor: null };

  const shifts = await selectors[scope](
    db,
    caller,
    { ...query, siteIds },
    clock.now(),
  );
  const page = toShiftPage<Shift>(shifts, query);
  await markUnavailable(db, caller.userId, page.items);
  return page;
}
