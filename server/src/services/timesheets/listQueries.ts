import { id, instant } from '@rotalight/core/api/fields';
import type { PageQuery } from '@rotalight/core/api/paging';
import type {
  StaffTimesheet,
  StaffTimesheetQuery,
  Timesheet,
  TimesheetQuery,
  WorkedShift,
} from '@rotalight/core/timesheets/schemas';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import { nameJson } from '../staff/columns';
import {
  joinShiftAndSite,
  timesheetColumns,
  withTotals,
  workedShiftJson,
  type Row,
} from './columns';

const sortKey = z.tuple([instant, id]);
const keyOf = (row: { startAt: string; id: string }) => [row.startAt, row.id];

const oldestFirst = { direction: sql`asc`, beyond: sql`>` };
const latestFirst = { direction: sql`desc`, beyond: sql`<` };

function inTimesheetPage(
  { cursor, limit }: PageQuery,
  { direction, beyond }: typeof oldestFirst,
) {
  const last = readCursor(cursor, sortKey);
  return sql`
    ${last ? sql`and (timesheets.start_at, timesheets.id) ${beyond} (${new Date(last[0])}, ${last[1]})` : empty}
    order by timesheets.start_at ${direction}, timesheets.id ${direction}
    limit ${limit + 1}`;
}

export async function selectOwnTimesheets(
  db: Db,
  userId: string,
  query: TimesheetQuery,
) {
  const rows = await db.many<Row<Timesheet>>(sql`
    select ${timesheetColumns} from timesheets ${joinShiftAndSite}
    where timesheets.user_id = ${userId} and not timesheets.is_replaced
    ${query.shiftId ? sql`and timesheets.shift_id = ${query.shiftId}` : empty}
    ${inTimesheetPage(query, latestFirst)}`);
  return toPage(rows.map(withTotals), query.limit, keyOf);
}

export async function selectStaffTimesheets(
  db: Db,
  agencyId: string,
  query: StaffTimesheetQuery,
) {
  const rows = await db.many<Row<StaffTimesheet>>(sql`
    select ${timesheetColumns},
      ${nameJson()} as worker
    from timesheets ${joinShiftAndSite}
    where timesheets.agency_id = ${agencyId} and timesheets.status = ${query.status}
      and not timesheets.is_replaced
    ${inTimesheetPage(query, query.status === 'submitted' ? oldestFirst : latestFirst)}`);
  return toPage(rows.map(withTotals), query.limit, keyOf);
}

/** What the worker holds, and what they worked or claimed before losing it. */
function begunBy(userId: string, now: Date) {
  return sql`
    select id from shifts
    where assignee_id = ${userId} and (status in ('inProgress', 'completed')
      or status = 'assigned' and start_at <= ${now})
    union
    select shift_id from attendance
    where user_id = ${userId} and 'shift_changed' = any (flags)
    union
    select shift_id from timesheets where user_id = ${userId} and status = 'rejected'`;
}

export async function selectUnsignedShifts(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
  now: Date,
) {
  type Found = { shift: WorkedShift; rejected: Row<Timesheet> | null };
  const last = readCursor(cursor, sortKey);
  const rows = await db.many<Found>(sql`
    select ${workedShiftJson(userId)} as shift,
      (select to_json(own) from (
        select ${timesheetColumns} from timesheets
        where shift_id = shifts.id and user_id = ${userId} and not is_replaced
      ) own) as rejected
    from shifts join sites on sites.id = shifts.site_id
    where shifts.id = any (array(
      ${begunBy(userId, now)}
      except
      select shift_id from timesheets where user_id = ${userId} and status <> 'rejected'))
    ${last ? sql`and (shifts.start_at, shifts.id) > (${new Date(last[0])}, ${last[1]})` : empty}
    order by shifts.start_at, shifts.id
    limit ${limit + 1}`);

  const unsigned = rows.map(({ shift, rejected }) => ({
    shift,
    rejected: rejected && withTotals(rejected),
  }));
  return toPage(unsigned, limit, ({ shift }) => keyOf(shift));
}
