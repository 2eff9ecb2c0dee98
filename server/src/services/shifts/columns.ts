import { estimatePay } from '@rotalight/core/shifts/pay';
import type { Shift } from '@rotalight/core/shifts/schemas';
import sql, { type Sql } from 'sql-template-tag';
import { rightToWorkLapsedBy } from '../documents/lapsed';
import { siteJson } from '../sites/columns';

/** What is the same whoever asks. Needs `shifts` joined to `sites`. */
export const shiftColumns = sql`
  shifts.id, shifts.agency_id as "agencyId", shifts.site_id as "siteId",
  shifts.role,
  iso(shifts.start_at) as "startAt", iso(shifts.end_at) as "endAt",
  shifts.break_min as "breakMin", shifts.pay_rate::text as "payRate",
  shifts.rate_unit as "rateUnit", shifts.lone_worker as "loneWorker",
  shifts.needs_approval as "needsApproval", shifts.notes, ${siteJson} as site`;

export const startDateAtSite = sql`(shifts.start_at at time zone sites.time_zone)::date`;

/** A `users` row, as somebody who might work on a date. */
export function workerColumnsOn(date: string | Sql) {
  return sql`
    users.id, users.first_name as "firstName", users.last_name as "lastName",
    ${rightToWorkLapsedBy(date)} as "hasRightToWorkLapsed"`;
}

/** For coordinators, who see who holds it. */
export const rotaColumns = sql`
  ${shiftColumns}, shifts.status, shifts.assignee_id as "assigneeId",
  null as "blockedReason",
  (select to_json(worker) from (
    select ${workerColumnsOn(startDateAtSite)}
    from users where users.id = shifts.assignee_id) worker
  ) as assignee`;

/** The shift that the row's `shift_id` refers to, as one value, or null. */
export const linkedShiftJson = sql`(
  select json_build_object(
    'id', shifts.id, 'role', shifts.role,
    'startAt', iso(shifts.start_at), 'endAt', iso(shifts.end_at),
    'site', json_build_object('name', sites.name, 'timeZone', sites.time_zone))
  from shifts join sites on sites.id = shifts.site_id
  where shifts.id = shift_id)`;

export type Row<Record extends Shift> = Omit<Record, 'estimatedPay'>;

export function withPay<Fields extends Row<Shift>>(row: Fields) {
  return Object.assign(row, { estimatedPay: estimatePay(row) });
}
