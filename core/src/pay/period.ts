import type { Format } from '../format/createFormat';
import type { PayRecord } from './schemas';

/** Both of its dates are included. */
type PayPeriod = Pick<PayRecord, 'periodStart' | 'periodEnd'>;

/** 28 Dec – 3 Jan 2027, or with `dayMonth` 28 Dec – 3 Jan. */
export function describePeriod(
  format: Format,
  { periodStart, periodEnd }: PayPeriod,
  endStyle: 'medium' | 'dayMonth' = 'medium',
): string {
  const end = format.date(periodEnd, endStyle);
  if (periodStart === periodEnd) return end;
  return `${format.date(periodStart, 'dayMonth')} – ${end}`;
}
