import { toMs } from '@rotalight/core/time/dates';
import type { CallerContext } from '../../context';
import { conflict } from '../refusals';
import { insertRequest } from '../requests/queries';
import { requireAvailable } from './availability';
import { editShift, saveShift } from './editShift';
import { readShift } from './readShift';

export async function acceptShift(context: CallerContext, shiftId: string) {
  const { userId } = context.caller;
  const now = context.clock.now();

  await editShift(context, shiftId, async (tx, shift) => {
    const isRepeat =
      shift.assigneeId === userId && shift.status !== 'cancelled';
    if (isRepeat) return;
    if (shift.status !== 'open' || toMs(shift.endAt) <= now.getTime()) {
      throw conflict('shift_taken', 'This shift is no longer available.');
    }

    const taken = await saveShift(tx, shift, {
      assigneeId: userId,
      assignedAt: now,
      status: shift.needsApproval ? 'requested' : 'assigned',
    });
    await requireAvailable(tx, taken);
    if (shift.needsApproval) {
      await insertRequest(tx, taken, { kind: 'take', reason: null }, now);
    }
  });
  return readShift(context, shiftId);
}
