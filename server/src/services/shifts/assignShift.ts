import type { CallerContext } from '../../context';
import { brokenRule, conflict } from '../refusals';
import { selectUser } from '../staff/queries';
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
    const worker = assigneeId
      ? await selectUser(tx, shift.agencyId, assigneeId)
      : null;
    if (worker?.status === 'suspended') {
      throw brokenRule('worker_suspended', 'This worker is suspended.');
    }

    const saved = await saveShift(
      tx,
      shift,
      assigneeId ? { assigneeId, status: 'assigned' } : reopened,
    );
    await requireAvailable(tx, saved);

    await notifyHolders(context, tx, [shift], { kind: 'shift_cancelled' });
    await notifyHolders(context, tx, [saved], { kind: 'shift_assigned' });
    return saved;
  });
}
