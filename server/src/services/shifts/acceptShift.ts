import type { CallerContext } from '../../context';
import { conflict, notFound } from '../refusals';
import { explainShiftConstraints } from './constraints';
import { lockWorker, selectShift, takeOpenShift } from './queries';
import { readShift } from './readShift';

export async function acceptShift(context: CallerContext, shiftId: string) {
  const { db, clock, caller } = context;
  await db.transaction(async tx => {
    await lockWorker(tx, caller.agencyId, caller.userId);
    await takeOpenShift(tx, caller, shiftId, clock.now()).catch(
      explainShiftConstraints,
    );
  });

  // Judged by who holds it now, so that the holder can repeat the call.
  const shift = await selectShift(db, caller.agencyId, shiftId);
  if (!shift) throw notFound('shift');
  if (shift.assigneeId !== caller.userId || shift.status === 'cancelled') {
    throw conflict('shift_taken', 'This shift is no longer available.');
  }
  return readShift(context, shiftId);
}
