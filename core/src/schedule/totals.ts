import { sumOf } from '../pay/money';
import { paidMinutes } from '../shifts/pay';
import type { Shift } from '../shifts/schemas';

type Paid = Pick<Shift, 'startAt' | 'endAt' | 'breakMin' | 'estimatedPay'>;

/** Adds each shift's own rounded pay, so the total agrees with the shifts. */
export function totalOf(shifts: Paid[]) {
  return {
    minutes: shifts.reduce((sum, shift) => sum + paidMinutes(shift), 0),
    pay: sumOf(shifts.map(shift => shift.estimatedPay)),
  };
}
