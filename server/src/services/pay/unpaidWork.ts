import type { Shift } from '@rotalight/core/shifts/schemas';
import sql from 'sql-template-tag';
import type { Transaction } from '../../database/database';

/** An approved timesheet, at the rate that its approval fixed. */
export type Work = Pick<
  Shift,
  'role' | 'startAt' | 'endAt' | 'breakMin' | 'payRate' | 'rateUnit'
> & {
  id: string;
  /** The day on which it began, at its site. */
  date: string;
  siteName: string;
  timeZone: string;
};

export function isUnpaid(agencyId: string) {
  return sql`timesheets.agency_id = ${agencyId} and timesheets.status = 'approved'
    and timesheets.export_id is null and timesheets.invoice_id is null`;
}

/**
 * Selects the agency's `Work` that is neither exported nor invoiced. Both draw
 * on this one pool, by the worker's employment type at that moment, so a change
 * of type can neither double a timesheet nor strand it.
 */
export function unpaidWork(agencyId: string) {
  return sql`
    select timesheets.id, timesheets.user_id as "userId",
      timesheets.start_at as "startAt", timesheets.end_at as "endAt",
      timesheets.break_min as "breakMin", timesheets.pay_rate::text as "payRate",
      timesheets.rate_unit as "rateUnit", shifts.role,
      sites.name as "siteName", sites.time_zone as "timeZone",
      (timesheets.start_at at time zone sites.time_zone)::date as date
    from timesheets
      join shifts on shifts.id = timesheets.shift_id
      join sites on sites.id = shifts.site_id
    where ${isUnpaid(agencyId)}`;
}

/** Makes an agency's exports and invoices take turns, until the commit. */
export function lockUnpaidWork(tx: Transaction, agencyId: string) {
  return tx.run(sql`
    select from agencies where id = ${agencyId} for no key update`);
}
