import {
  newShiftSchema,
  type Shift,
  type ShiftChange,
} from '@rotalight/core/shifts/schemas';
import type { CallerContext } from '../../context';
import { selectAgency } from '../agency/queries';
import { parseInput } from '../parseInput';
import { conflict } from '../refusals';
import { requireAvailable } from './availability';
import { editShift, requireUnfinished, saveShift } from './editShift';
import { notifyHolders } from './notifyHolders';
import { rateIn } from './rateIn';

const TIMES = ['startAt', 'endAt'] as const;
const RATE = ['payRate', 'rateUnit'] as const;
/** A worker's watch takes these from the check-in. */
const WATCH_TERMS = ['siteId', 'loneWorker'] as const;
const HOLDERS_TERMS = [
  ...TIMES,
  ...WATCH_TERMS,
  'role',
  'breakMin',
  ...RATE,
  'notes',
] as const;

/** A mistyped rate may come to light only with the timesheet. */
function isOnlyOfRate(change: ShiftChange) {
  return Object.keys(change).every(term => RATE.some(each => each === term));
}

export function changeShift(
  context: CallerContext,
  shiftId: string,
  change: ShiftChange,
) {
  return editShift(context, shiftId, async (tx, shift) => {
    if (!isOnlyOfRate(change)) requireUnfinished(shift);
    const terms = parseInput(newShiftSchema, { ...shift, ...change });
    const { currency } = await selectAgency(tx, shift.agencyId);
    const payRate = rateIn(currency, terms.payRate);
    const saved = await saveShift(tx, shift, { ...terms, payRate });

    const hasChanged = (term: keyof Shift) => saved[term] !== shift[term];
    if (shift.status === 'inProgress' && WATCH_TERMS.some(hasChanged)) {
      throw conflict(
        'shift_begun',
        'The worker has checked in, so the site and lone working can’t change. Bring this shift’s end forward, and add another for the rest.',
      );
    }
    if (TIMES.some(hasChanged)) await requireAvailable(tx, saved);
    if (HOLDERS_TERMS.some(hasChanged)) {
      await notifyHolders(context, tx, [saved], {
        kind: 'shift_changed',
        evenIfOver: RATE.some(hasChanged),
      });
    }
    return saved;
  });
}
