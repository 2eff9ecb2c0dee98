import Big from 'big.js';
import type { z } from 'zod';
import type { LabelKey } from '../labels/defaults';
import { paidMinutes, type Work } from '../shifts/pay';
import { minutesIn } from '../time/dates';

const MOST_PAID_MINUTES = 24 * 60;

/** Only for show: pay is worked out from minutes. */
export function paidHours(work: Work): string {
  return new Big(paidMinutes(work)).div(60).toFixed(2, Big.roundHalfUp);
}

/** For `superRefine`, on the times and the break of a timesheet. */
export function checkHours(work: Work, context: z.RefinementCtx) {
  const refuse = (field: keyof Work, message: LabelKey) =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (minutesIn(work) <= 0) {
    refuse('endAt', 'invalid.endsBefore');
  } else if (work.breakMin * 2 > minutesIn(work)) {
    refuse('breakMin', 'invalid.longBreak');
  } else if (paidMinutes(work) > MOST_PAID_MINUTES) {
    refuse('endAt', 'invalid.longHours');
  }
}
