import type { CallerContext } from '../../context';
import { conflict } from '../refusals';
import { requireAvailable } from './availability';
import { editShift, reopened, requireUnfinished, saveShift } from './editShift';
import { notifyHolders } from './notifyHolders';

export function assignShift(
  context: CallerContext,
  shiftId: string,
  assigneeId: string | null,
) {
  return editShift(context, shiftId, async (tx, shift) => {
    requireUnfinished(shift);
    if (shift.status === 'requested') {
      throw conflict(
        'shift_requested',
        'A worker has requested this shift. Approve or decline that first.',
      );
    }
    if (shift.assigneeId === assigneeId) return shift;
    if (shift.status === 'inProgress') {
      throw conflict('shift_begun', 'The worker has already checked in.');
    }

    const saved = await saveShift(
      tx,
      shift,
      assigneeId
        ? { assigneeId, status: 'assigned', assignedAt: context.clock.now() }
        : reopened,
    );
    await requireAvailable(tx, saved);

    await notifyHolders(context, tx, [shift], { kind: 'shift_cancelled' });
    await notifyHolders(context, tx, [saved], { kind: 'shift_assigned' });
    return saved;
  });
}
