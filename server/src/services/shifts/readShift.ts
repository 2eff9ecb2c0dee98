import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { selectShiftDetail } from './queries';

export async function readShift(
  { db, caller }: CallerContext,
  shiftId: string,
) {
  const shift = await selectShiftDetail(db, caller, shiftId);
  if (!shift) throw notFound('shift');
  return shift;
}
