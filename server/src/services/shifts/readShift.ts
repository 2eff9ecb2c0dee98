import type { CallerContext } from '../../context';
import { orNotFound } from '../refusals';
import { markUnavailable } from './availability';
import { selectShiftDetail } from './workerQueries';

export async function readShift(
  { db, caller }: CallerContext,
  shiftId: string,
) {
  const shift = await orNotFound(
    'shift',
    selectShiftDetail(db, caller, shiftId),
  );
  await markUnavailable(db, caller.userId, [shift]);
  return shift;
}
