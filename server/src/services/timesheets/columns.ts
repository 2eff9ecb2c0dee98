import { estimatePay } from '@rotalight/core/shifts/pay';
import { paidHours } from '@rotalight/core/timesheets/hours';
import type { Timesheet } from '@rotalight/core/timesheets/schemas';
import sql, { type Sql } from 'sql-template-tag';
import { attendanceColumns } from '../attendance/columns';

/** The joined `shifts` and `sites` rows, with one worker's attendance. */
export function workedShiftJson(userId: Sql | string) {
  return sql`
    json_build_object(
      'id', shifts.id, 'role', shifts.role,
      'startAt', iso(shifts.start_at), 'endAt', iso(shifts.end_at),
      'breakMin', shifts.break_min,
      'payRate', shifts.pay_rate::text, 'rateUnit', shifts.rate_unit,
      'site', json_build_object('name', sites.name, 'timeZone', sites.time_zone),
      'attendance', (select to_json(own) from (
        select ${attendanceColumns} from attendance
        where attendance.shift_id = shifts.id and attendance.user_id = ${userId}
      ) own))`;
}

export const joinShiftAndSite = sql`
  join shifts on shifts.id = timesheets.shift_id
  join sites on sites.id = shifts.site_id`;

// With its break a timesheet spans 48 hours at most, which narrows the index.
const overlapsAnother = sql`
  exists (
    select from timesheets other
    where other.user_id = timesheets.user_id and other.shift_id <> timesheets.shift_id
      and other.status <> 'rejected'
      and other.start_at > timesheets.start_at - interval '48 hours'
      and other.start_at < timesheets.end_at and other.end_at > timesheets.start_at)`;

// For `not exists`, PostgreSQL may read every attendance into a hash table.
const flags = sql`
  array_remove(array[
    case when (
      select id from attendance
      where shift_id = timesheets.shift_id and user_id = timesheets.user_id
    ) is null then 'no_attendance' end,
    case when ${overlapsAnother} then 'overlaps' end,
    case when exists (
      select from timesheets earlier
      where earlier.shift_id = timesheets.shift_id and earlier.is_replaced
        and earlier.user_id = timesheets.user_id and earlier.id <> timesheets.id
    ) then 'rejected_before' end,
    case when timesheets.end_at > timesheets.submitted_at + interval '15 minutes'
      then 'signed_early' end,
    case when shifts.status = 'cancelled'
      or shifts.assignee_id is distinct from timesheets.user_id
      then 'shift_changed' end,
    case when timesheets.is_clock_wrong then 'clock' end
  ], null)`;

/** Needs `joinShiftAndSite`. Instants are written out, to go inside JSON too. */
export const timesheetColumns = sql`
  timesheets.id, timesheets.shift_id as "shiftId", timesheets.user_id as "userId",
  iso(timesheets.start_at) as "startAt", iso(timesheets.end_at) as "endAt",
  timesheets.break_min as "breakMin", timesheets.notes,
  timesheets.signed_name as "signedName", timesheets.status,
  timesheets.rejection_reason as "rejectionReason",
  iso(timesheets.submitted_at) as "submittedAt",
  coalesce(timesheets.pay_rate, shifts.pay_rate)::text as "payRate",
  coalesce(timesheets.rate_unit, shifts.rate_unit) as "rateUnit",
  ${flags} as flags, ${workedShiftJson(sql`timesheets.user_id`)} as shift`;

export type Row<Record extends Timesheet> = Omit<
  Record,
  'hours' | 'estimatedPay'
>;

export function withTotals<Fields extends Row<Timesheet>>(row: Fields) {
  return { ...row, hours: paidHours(row), estimatedPay: estimatePay(row) };
}
