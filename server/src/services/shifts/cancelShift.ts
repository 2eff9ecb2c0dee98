import type { Cancellation } from '@rotalight/core/shifts/rota';
import type { CallerContext } from '../../context';
import { editShift, requireUnfinished, saveShift } from './editShift';
import { notifyHolders } from './notifyHolders';

/** The shift keeps its holder, who goes on seeing it, as cancelled. */
export function cancelShift(
  context: CallerContext,
  shiftId: string,
  { reason }: Cancellation,
) {
  return editShift(context, shiftId, async (tx, shift) => {
    if (shift.status === 'cancelled') return shift;
    requireUnfinished(shift);

    const saved = await saveShift(tx, shift, { status: 'cancelled' });
    await notifyHolders(context, tx, [saved], {
      kind: 'shift_cancelled',
      reason,
    });
    return saved;
  });
}
