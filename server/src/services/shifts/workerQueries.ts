import { limits } from '@rotalight/core/api/limits';
import { REACH_DAYS } from '@rotalight/core/availability/overlap';
import type {
  FilterChoices,
  Shift,
  ShiftDetail,
} from '@rotalight/core/shifts/schemas';
import { addDays } from '@rotalight/core/time/dates';
import sql, { type Sql } from 'sql-template-tag';
import type { Caller } from '../../context';
import { asJson } from '../../database/asJson';
import type { Db } from '../../database/database';
import { attendanceColumns } from '../attendance/columns';
import { unavailableBlocks, type BlockTiming } from '../availability/queries';
import { requestColumns } from '../requests/columns';
import { shiftColumns, withPay, type Row } from './columns';
import {
  endsAfter,
  inPage,
  longestShift,
  matching,
  type ShiftSearch,
} from './conditions';
import { startingAbout } from './startingBetween';

// Shifts as a worker sees them, which never says who else holds one.

function blockedReasonFor(userId: string) {
  return sql`
    case when shifts.status = 'open' and exists (
      select from shifts held
      where held.assignee_id = ${userId}
        and held.status not in ('open', 'cancelled')
        and held.start_at > shifts.start_at - ${longestShift}
        and held.start_at < shifts.end_at and held.end_at > shifts.start_at
    ) then 'overlaps_shift' end as "blockedReason"`;
}

/** A shift that has gone to somebody else reads as cancelled. */
function detailFor(userId: string, shifts = sql`shifts`) {
  return sql`
    select ${shiftColumns}, ${blockedReasonFor(userId)},
      case when shifts.assignee_id <> ${userId} then 'cancelled'
        else shifts.status end as status,
      case when shifts.assignee_id = ${userId}
        then shifts.assignee_id end as "assigneeId",
      to_json(array(
        select json_build_object('id', id, 'label', label, 'codeHash', code_hash)
        from checkpoints where site_id = sites.id and not is_removed order by position
      )) as checkpoints,
      (select to_json(own) from (
        select ${attendanceColumns} from attendance
        where shift_id = shifts.id and user_id = ${userId}) own
      ) as attendance,
      to_json(request) as request
    from ${shifts} join sites on sites.id = shifts.site_id
    left join lateral (
      select ${requestColumns} from shift_requests
      where shift_id = shifts.id and user_id = ${userId}
      order by position desc limit 1
    ) request on true`;
}

/** Its notes may since have gained a door code, for whoever has it now. */
function hideNotesIfGone(shift: ShiftDetail): ShiftDetail {
  const isGone =
    shift.status === 'cancelled' && !shift.assigneeId && !shift.attendance;
  return isGone ? { ...shift, notes: '' } : shift;
}

function wasWorkedAfterChange(userId: string) {
  return sql`shifts.id = any (array(
    select shift_id from attendance
    where user_id = ${userId} and 'shift_changed' = any (flags)))`;
}

/** A page is cut before any join, or every shift might be joined and sorted. */
function pageWhere(condition: Sql, search: ShiftSearch) {
  return sql`(select * from shifts where ${condition} ${matching(search)} ${inPage(search)})`;
}

export async function selectOwnShifts(
  db: Db,
  { userId }: Caller,
  query: ShiftSearch,
) {
  const own = sql`(
    ${pageWhere(sql`assignee_id = ${userId}`, query)}
    union all
    ${pageWhere(sql`assignee_id is distinct from ${userId} and ${wasWorkedAfterChange(userId)}`, query)}
  ) shifts`;
  const page = sql`${detailFor(userId, own)} ${inPage({ limit: query.limit })}`;
  const { rows } = await db.one<{ rows: Row<ShiftDetail>[] }>(
    sql`select ${asJson(page)} as rows`,
  );
  return rows.map(withPay);
}

export async function selectDeclinedShifts(
  db: Db,
  { userId }: Caller,
  query: ShiftSearch,
  now: Date,
) {
  const rows = await db.many<Row<ShiftDetail>>(sql`
    ${detailFor(userId)}
    where shifts.id = any (array(
        select shift_id from shift_requests
        where user_id = ${userId} and status = 'rejected'))
      and request.kind = 'take' and request.status = 'rejected'
      and shifts.assignee_id is distinct from ${userId} and ${endsAfter(now)}
    ${matching(query)} ${inPage(query)}`);
  return rows.map(withPay).map(hideNotesIfGone);
}

function onOffer(agencyId: string, now: Date) {
  return sql`shifts.agency_id = ${agencyId} and shifts.status = 'open'
    and ${endsAfter(now)}`;
}

/** With the worker's unavailable blocks, which spares this call a statement. */
export async function selectOpenShifts(
  db: Db,
  { agencyId, userId }: Caller,
  query: ShiftSearch,
  now: Date,
) {
  const isOffered = sql`${onOffer(agencyId, now)} ${startingAbout(agencyId, query)}`;
  const page = sql`
    select ${shiftColumns}, shifts.status, null as "assigneeId",
      ${blockedReasonFor(userId)}
    from ${pageWhere(isOffered, query)} shifts join sites on sites.id = shifts.site_id
    order by shifts.start_at, shifts.id`;
  // A shift that is still on offer began two dates ago at most.
  const from = addDays(now.toISOString(), -2 - REACH_DAYS.before);
  const { rows, blocks } = await db.one<{
    rows: Row<Shift>[];
    blocks: BlockTiming[];
  }>(sql`
    select ${asJson(page)} as rows,
      ${asJson(unavailableBlocks(userId, { from, to: 'infinity' }))} as blocks`);
  return { shifts: rows.map(withPay), blocks };
}

/** Steps through an index from one value to the next, as `distinct` would read every shift. */
export function selectFilterChoices(db: Db, agencyId: string, now: Date) {
  const offered = sql`shifts where ${onOffer(agencyId, now)}`;
  return db.one<FilterChoices>(sql`
    with recursive roles (name) as (
      (select role from ${offered} order by lower(role) limit 1)
      union all
      select next.role from roles, lateral (
        select role from ${offered} and lower(role) > lower(roles.name)
        order by lower(role) limit 1) next
    ), rates (amount) as (
      (select floor(hourly_rate) from ${offered} order by floor(hourly_rate) limit 1)
      union all
      select floor(next.hourly_rate) from rates, lateral (
        select hourly_rate from ${offered} and floor(hourly_rate) > rates.amount
        order by floor(hourly_rate) limit 1) next
    )
    select array(select name from roles limit ${limits.pageRows}) as roles,
      array(select amount::text from rates limit ${limits.pageRows}) as rates`);
}

export async function selectShiftDetail(
  db: Db,
  { agencyId, userId }: Caller,
  shiftId: string,
) {
  const row = await db.maybeOne<Row<ShiftDetail>>(sql`
    ${detailFor(userId)}
    where shifts.id = ${shiftId} and shifts.agency_id = ${agencyId}
      and (shifts.status = 'open' or shifts.assignee_id = ${userId}
        or ${wasWorkedAfterChange(userId)}
        or (request.kind, request.status)
          in (('take', 'rejected'), ('release', 'approved')))`);
  return row && hideNotesIfGone(withPay(row));
}
