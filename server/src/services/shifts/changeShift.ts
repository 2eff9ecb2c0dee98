import {
  newShiftSchema,
  type Shift,
  type ShiftChange,
} from '@rotalight/core/shifts/schemas';
import type { CallerContext } from '../../context';
import { parseInput } from '../refusals';
import { requireAvailable } from './availability';
import { editShift, requireUnfinished, saveShift } from './editShift';
import { notifyHolders } from './notifyHolders';

const TIMES = ['startAt', 'endAt'] as const;
const HOLDERS_TERMS = [
  ...TIMES,
  'siteId',
  'role',
  'breakMin',
  'payRate',
  'rateUnit',
  'loneWorker',
  'notes',
] as const;

export function changeShift(
  context: CallerContext,
  shiftId: string,
  change: ShiftChange,
) {
  return editShift(context, shiftId, async (tx, shift) => {
    requireUnfinished(shift);
    const terms = parseInput(newShiftSchema, { ...shift, ...change });
    const saved = await saveShift(tx, shift, terms);

    const hasChanged = (term: keyof Shift) => saved[term] !== shift[term];
    if (TIMES.some(hasChanged)) await requireAvailable(tx, saved);
    if (HOLDERS_TERMS.some(hasChanged)) {
      await notifyHolders(context, tx, [saved], { kind: 'shift_changed' });
    }
    return saved;
  });
}
