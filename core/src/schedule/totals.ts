import Big from 'big.js';
import { paidMinutes } from '../shifts/pay';
import type { Shift } from '../shifts/schemas';

type Paid = Pick<Shift, 'startAt' | 'endAt' | 'breakMin' | 'estimatedPay'>;

/** Adds each shift's own rounded pay, so the total agrees with the shifts. */
export function totalOf(shifts: Paid[]) {
  return {
    minutes: shifts.reduce((sum, shift) => sum + paidMinutes(shift), 0),
    pay: shifts
      .reduce((sum, shift) => sum.plus(shift.estimatedPay), new Big(0))
      .toFixed(2),
  };
}
