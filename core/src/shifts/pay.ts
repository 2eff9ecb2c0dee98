import Big from 'big.js';
import { minutesIn, type Period } from '../time/dates';

type Work = Period & { breakMin: number };
export type Rate = { payRate: string; rateUnit: 'hour' | 'shift' };

export function paidMinutes(work: Work): number {
  return minutesIn(work) - work.breakMin;
}

/** Works from minutes and rounds once, half up. */
export function estimatePay(work: Work & Rate): string {
  const rate = new Big(work.payRate);
  const pay =
    work.rateUnit === 'shift' ? rate : rate.times(paidMinutes(work)).div(60);
  return pay.toFixed(2, Big.roundHalfUp);
}
