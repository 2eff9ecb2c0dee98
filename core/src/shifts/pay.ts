import Big from 'big.js';
import { decimalsIn } from '../pay/money';
import { minutesIn, type Period } from '../time/dates';

export type Work = Period & { breakMin: number };
export type Rate = { payRate: string; rateUnit: 'hour' | 'shift' };

export function paidMinutes(work: Work): number {
  return minutesIn(work) - work.breakMin;
}

/** Works from minutes and rounds once, half up, to the rate's own decimals. */
export function estimatePay(work: Work & Rate): string {
  const rate = new Big(work.payRate);
  const pay =
    work.rateUnit === 'shift' ? rate : rate.times(paidMinutes(work)).div(60);
  return pay.toFixed(decimalsIn(work.payRate), Big.roundHalfUp);
}
