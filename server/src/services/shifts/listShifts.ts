import type { Shift, ShiftQuery } from '@rotalight/core/shifts/schemas';
import type { CallerContext } from '../../context';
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
  const shifts = await selectors[query.scope](db, caller, query, clock.now());
  const page = toShiftPage<Shift>(shifts, query);
  await markUnavailable(db, caller.userId, page.items);
  return page;
}
