import { estimatePay } from '@rotalight/core/shifts/pay';
import type { Shift } from '@rotalight/core/shifts/schemas';
import sql from 'sql-template-tag';
import { siteJson } from '../sites/columns';

/** What is the same whoever asks. Needs `shifts` joined to `sites`. */
export const shiftColumns = sql`
  shifts.id, shifts.agency_id as "agencyId", shifts.site_id as "siteId",
  shifts.role, shifts.start_at as "startAt", shifts.end_at as "endAt",
  shifts.break_min as "breakMin", shifts.pay_rate as "payRate",
  shifts.rate_unit as "rateUnit", shifts.lone_worker as "loneWorker",
  shifts.needs_approval as "needsApproval", shifts.notes, ${siteJson} as site`;

export type Row<Record extends Shift> = Omit<Record, 'estimatedPay'>;

export function withPay<Fields extends Row<Shift>>(row: Fields) {
  return { ...row, estimatedPay: estimatePay(row) };
}
