import type { ShiftQuery } from '@rotalight/core/shifts/schemas';
import type { CallerContext } from '../../context';
import { toPage } from '../../database/paging';
import { selectOpenShifts, selectOwnShifts } from './queries';

export async function listShifts(
  { db, clock, caller }: CallerContext,
  query: ShiftQuery,
) {
  const shifts =
    query.scope === 'open'
      ? await selectOpenShifts(db, caller, query, clock.now())
      : await selectOwnShifts(db, caller, query);
  return toPage(shifts, query.limit, shift => [shift.startAt, shift.id]);
}
