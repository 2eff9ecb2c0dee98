import { id, instant } from '@rotalight/core/api/fields';
import type {
  NewShift,
  Shift,
  ShiftDetail,
  ShiftQuery,
} from '@rotalight/core/shifts/schemas';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { Caller } from '../../context';
import type { Db, Transaction } from '../../database/database';
import { readCursor } from '../../database/paging';
import { attendanceColumns } from '../attendance/columns';
import { shiftColumns, withPay, type Row } from './columns';

const sortKey = z.tuple([instant, id]);

function blockedReasonFor(userId: string) {
  return sql`
    case when shifts.status = 'open' and exists (
      select from shifts held
      where held.assignee_id = ${userId}
        and held.status not in ('open', 'cancelled')
        and tstzrange(held.start_at, held.end_at)
          && tstzrange(shifts.start_at, shifts.end_at)
    ) then 'overlaps_shift' end as "blockedReason"`;
}

/** A shift that they worked after it went to somebody else reads as cancelled. */
function detailFor(userId: string) {
  return sql`
    select ${shiftColumns}, ${blockedReasonFor(userId)},
      case when shifts.assignee_id <> ${userId} then 'cancelled'
        else shifts.status end as status,
      case when shifts.assignee_id = ${userId}
        then shifts.assignee_id end as "assigneeId",
      (select coalesce(json_agg(json_build_object(
          'id', id, 'label', label, 'codeHash', code_hash) order by position), '[]')
        from checkpoints where site_id = sites.id and not is_removed
      ) as checkpoints,
      (select to_json(own) from (
        select ${attendanceColumns} from attendance
        where shift_id = shifts.id and user_id = ${userId}) own
      ) as attendance
    from shifts join sites on sites.id = shifts.site_id`;
}

function belongsTo(userId: string) {
  return sql`(shifts.assignee_id = ${userId} or shifts.id = any (array(
    select shift_id from attendance
    where user_id = ${userId} and 'shift_changed' = any (flags))))`;
}

/** The bounds on `start_at` alone are loose, and let an index narrow the search. */
function inPage({ from, to, cursor, limit }: ShiftQuery) {
  const after = readCursor(cursor, sortKey);
  const siteDate = sql`(shifts.start_at at time zone sites.time_zone)::date`;
  return sql`
    ${from ? sql`and shifts.start_at > ${from}::date - 2 and ${siteDate} >= ${from}` : empty}
    ${to ? sql`and shifts.start_at < ${to}::date + 3 and ${siteDate} <= ${to}` : empty}
    ${after ? sql`and (shifts.start_at, shifts.id) > (${after[0]}, ${after[1]})` : empty}
    order by shifts.start_at, shifts.id
    limit ${limit + 1}`;
}

export async function selectOwnShifts(
  db: Db,
  { userId }: Caller,
  query: ShiftQuery,
) {
  const rows = await db.many<Row<ShiftDetail>>(sql`
    ${detailFor(userId)} where ${belongsTo(userId)} ${inPage(query)}`);
  return rows.map(withPay);
}

export async function selectOpenShifts(
  db: Db,
  caller: Caller,
  query: ShiftQuery,
  now: Date,
) {
  const rows = await db.many<Row<Shift>>(sql`
    select ${shiftColumns}, shifts.status, null as "assigneeId",
      ${blockedReasonFor(caller.userId)}
    from shifts join sites on sites.id = shifts.site_id
    where shifts.agency_id = ${caller.agencyId} and shifts.status = 'open'
      and shifts.start_at > ${now}::timestamptz - interval '25 hours'
      and shifts.end_at > ${now}
    ${inPage(query)}`);
  return rows.map(withPay);
}

export async function selectShiftDetail(
  db: Db,
  caller: Caller,
  shiftId: string,
) {
  const row = await db.maybeOne<Row<ShiftDetail>>(sql`
    ${detailFor(caller.userId)}
    where shifts.id = ${shiftId} and shifts.agency_id = ${caller.agencyId}
      and (shifts.status = 'open' or ${belongsTo(caller.userId)})`);
  return row && withPay(row);
}

/** Any of the agency's shifts, whoever holds it. */
export async function selectShift(db: Db, agencyId: string, shiftId: string) {
  const row = await db.maybeOne<Row<Shift>>(sql`
    select ${shiftColumns}, shifts.status, shifts.assignee_id as "assigneeId",
      null as "blockedReason"
    from shifts join sites on sites.id = shifts.site_id
    where shifts.id = ${shiftId} and shifts.agency_id = ${agencyId}`);
  return row && withPay(row);
}

/** Two overlapping shifts given to one worker at once would deadlock. */
export function lockWorker(tx: Transaction, agencyId: string, userId: string) {
  return tx.run(sql`
    select from users
    where id = ${userId} and agency_id = ${agencyId} and role = 'staff'
    for no key update`);
}

export function takeOpenShift(
  db: Db,
  caller: Caller,
  shiftId: string,
  now: Date,
) {
  return db.run(sql`
    update shifts
    set assignee_id = ${caller.userId},
      status = case when needs_approval then 'requested' else 'assigned' end
    where id = ${shiftId} and agency_id = ${caller.agencyId}
      and status = 'open' and end_at > ${now}`);
}

export async function insertShift(
  db: Db,
  agencyId: string,
  shift: NewShift,
  now: Date,
) {
  const row = await db.one<Row<Shift>>(sql`
    with added as (
      insert into shifts (agency_id, site_id, role, start_at, end_at, break_min,
        pay_rate, rate_unit, status, assignee_id, lone_worker, needs_approval,
        notes, created_at)
      values (${agencyId}, ${shift.siteId}, ${shift.role}, ${shift.startAt},
        ${shift.endAt}, ${shift.breakMin}, ${shift.payRate}, ${shift.rateUnit},
        ${shift.assigneeId ? 'assigned' : 'open'}, ${shift.assigneeId},
        ${shift.loneWorker}, ${shift.needsApproval}, ${shift.notes}, ${now})
      returning *
    )
    select ${shiftColumns}, shifts.status, shifts.assignee_id as "assigneeId",
      null as "blockedReason"
    from added shifts join sites on sites.id = shifts.site_id`);
  return withPay(row);
}
