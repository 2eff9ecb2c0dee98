import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { markUnavailable } from './availability';
import { selectShiftDetail } from './workerQueries';

export async function readShift(
  { db, caller }: CallerContext,
  shiftId: string,
) {
  const shift = await selectShiftDetail(db, caller, shiftId);
  if (!shift) throw notFound('shift');
  await markUnavailable(db, caller.userId, [shift]);
  return shift;
}
