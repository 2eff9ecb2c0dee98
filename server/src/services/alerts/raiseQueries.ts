import type { Alert } from '@rotalight/core/safety/alerts';
import { safetyTimings } from '@rotalight/core/safety/timings';
import { addMinutes } from '@rotalight/core/time/dates';
import sql from 'sql-template-tag';
import type { Caller } from '../../context';
import type { Db } from '../../database/database';

// The sweep's statements skip locked rows, so servers share the work and each
// alert is raised once.

export type RaisedAlert = Pick<Alert, 'id' | 'userId' | 'shiftId'> & {
  agencyId: string;
};

/**
 * Raises an alert for each row of `troubled`, or returns the one that is still
 * open. Another call for help is mailed again at once.
 */
function raise(kind: Alert['kind'], now: Date) {
  return sql`
    insert into alerts (agency_id, user_id, shift_id, kind, raised_at, next_mail_at)
    select agency_id, user_id, shift_id, ${kind}, ${now}, ${now}
    from troubled
    group by agency_id, user_id, shift_id order by user_id, shift_id
    on conflict (user_id, coalesce(shift_id, user_id), kind)
      where acknowledged_at is null
    do update set next_mail_at = case when alerts.kind = 'help'
      then excluded.next_mail_at else alerts.next_mail_at end
    returning id, agency_id as "agencyId", user_id as "userId", shift_id as "shiftId"`;
}

function isPastGrace(now: Date) {
  const receivedBy = addMinutes(now, -safetyTimings.graceAfterCheckInMin);
  return sql`attendance.received_at <= ${receivedBy}`;
}

export function raiseHelp(
  db: Db,
  caller: Caller,
  shiftId: string | null,
  now: Date,
) {
  return db.one<RaisedAlert>(sql`
    with troubled (agency_id, user_id, shift_id) as (
      values (${caller.agencyId}::uuid, ${caller.userId}::uuid, ${shiftId}::uuid)
    ) ${raise('help', now)}`);
}

/** Escalates the checks too. One server takes all of a worker's, with the attendance. */
export function raiseNoResponse(db: Db, now: Date) {
  const overdueAt = addMinutes(now, -safetyTimings.escalatedAfterMin);
  // The update names no status, or PostgreSQL would read the whole index of
  // waiting checks once for each alert.
  return db.many<RaisedAlert>(sql`
    with troubled as (
      select agency_id, user_id, shift_id
      from welfare_checks join attendance using (shift_id, user_id)
      where status in ('due', 'missed') and due_at <= ${overdueAt}
        and ${isPastGrace(now)}
      for no key update skip locked
    ), raised as (
      ${raise('no_response', now)}
    ), escalated as (
      update welfare_checks set status = 'escalated', alert_id = raised.id
      from raised
      where user_id = raised."userId" and shift_id = raised."shiftId"
        and due_at <= ${overdueAt} and response is null and alert_id is null
    )
    select * from raised`);
}

/** Whoever gets a shift that has begun has as long to arrive, from then. */
export function raiseNoCheckIn(db: Db, now: Date) {
  const overdueAt = addMinutes(now, -safetyTimings.noCheckInAfterMin);
  return db.many<RaisedAlert>(sql`
    with swept as (
      update shifts set is_absence_alerted = true
      where id = any (array(
        select id from shifts
        where lone_worker and status = 'assigned' and not is_absence_alerted
          and coalesce(assigned_at, created_at) < end_at and start_at <= ${overdueAt}
          and (assigned_at is null or assigned_at <= ${overdueAt})
        for no key update skip locked))
      returning agency_id, assignee_id as user_id, id as shift_id, start_at
    ), troubled as (
      select * from swept where not exists (
        select from attendance
        where shift_id = swept.shift_id and user_id = swept.user_id
          and (check_out_at is null or check_out_at > swept.start_at))
    ) ${raise('no_check_in', now)}`);
}

export function raiseNoCheckOut(db: Db, now: Date) {
  return db.many<RaisedAlert>(sql`
    with swept as (
      update attendance set is_overstay_swept = true
      where id = any (array(
        select id from attendance
        where welfare_interval_min is not null and check_out_at is null
          and not is_overstay_swept and ${isPastGrace(now)}
          and expected_end_at <= ${addMinutes(now, -safetyTimings.noCheckOutAfterMin)}
        for no key update skip locked))
      returning agency_id, user_id, shift_id
    ), troubled as (
      select swept.* from swept join shifts on shifts.id = swept.shift_id
      where shifts.created_at < shifts.end_at
    ) ${raise('no_check_out', now)}`);
}
