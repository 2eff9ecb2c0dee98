import { id, instant } from '@rotalight/core/api/fields';
import { limits } from '@rotalight/core/api/limits';
import type {
  Today,
  TodayQuery,
  TodayShift,
  TodayView,
} from '@rotalight/core/attendance/today';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import { contactJson } from '../alerts/columns';
import { endsAfter } from '../shifts/conditions';
import { siteJson } from '../sites/columns';
import { attendanceColumns } from './columns';

const sortKey = z.tuple([instant, id]);

/** Each view's rows, with the same columns and sorted by `listed_at`. */
function viewsOf(agencyId: string, now: Date): Record<TodayView, Sql> {
  const checkIns = sql`
    select id, check_in_at as listed_at, shift_id, site_id, user_id
    from attendance where agency_id = ${agencyId}`;
  const shifts = sql`
    select id, start_at as listed_at, id as shift_id, site_id, assignee_id as user_id
    from shifts where agency_id = ${agencyId} and ${endsAfter(now)}`;
  return {
    onShift: sql`${checkIns} and check_out_at is null`,
    flagged: sql`${checkIns} and (flags <> '{}' or checked_out_by is not null)
      and check_in_at > ${now}::timestamptz - interval '24 hours'`,
    late: sql`${shifts} and status = 'assigned' and start_at < ${now}`,
    unfilled: sql`${shifts} and status in ('open', 'requested')
      and start_at < ${now}::timestamptz + interval '24 hours'`,
  };
}

export function selectToday(db: Db, agencyId: string, now: Date) {
  const views = viewsOf(agencyId, now);
  const count = (view: Sql) => sql`(select count(*) from (${view}) listed)`;
  // `is true` makes the planner start from the few people who have no phone.
  return db.one<Today>(sql`
    with lone as not materialized (
      select assignee_id from shifts
      where agency_id = ${agencyId} and lone_worker and ${endsAfter(now)}
        and status not in ('cancelled', 'completed')
        and start_at < ${now}::timestamptz + interval '7 days'
    )
    select
      json_build_object(
        'onShift', ${count(views.onShift)}, 'late', ${count(views.late)},
        'flagged', ${count(views.flagged)}, 'unfilled', ${count(views.unfilled)}
      ) as counts,
      exists (select from lone) as "hasLoneShifts",
      array(
        select ${contactJson} from users
        where agency_id = ${agencyId} and phone is null
          and (id in (select assignee_id from lone)) is true
        order by last_name, first_name limit ${limits.pageRows}
      ) as "loneWorkersWithoutPhone"`);
}

export async function selectTodayShifts(
  db: Db,
  agencyId: string,
  { view, cursor, limit }: TodayQuery,
  now: Date,
) {
  const after = readCursor(cursor, sortKey);
  const rows = await db.many<TodayShift>(sql`
    with page as (
      select * from (${viewsOf(agencyId, now)[view]}) listed
      ${after ? sql`where (listed_at, id) > (${after[0]}, ${after[1]})` : empty}
      order by listed_at, id limit ${limit + 1}
    )
    select page.id, shifts.role, shifts.start_at as "startAt",
      shifts.end_at as "endAt", shifts.lone_worker as "loneWorker",
      ${siteJson} as site, attendance.check_out_note as "checkOutNote",
      (select ${contactJson} from users where id = page.user_id) as worker,
      (select to_json(own) from (select ${attendanceColumns}) own
        where attendance.id is not null) as attendance,
      (select json_build_object('total', count(*), 'scanned', count(*) filter (
          where exists (select from checkpoint_scans
            where attendance_id = attendance.id and checkpoint_id = checkpoints.id)))
        from checkpoints where site_id = sites.id and not is_removed
      ) as checkpoints,
      (select json_build_object('status', status, 'dueAt', iso(due_at),
          'response', response, 'respondedAt', iso(responded_at),
          'acknowledgedAt', (select iso(acknowledged_at) from alerts where id = alert_id))
        from welfare_checks where shift_id = shifts.id and user_id = page.user_id
        order by due_at desc limit 1
      ) as "lastCheck"
    from page
    join shifts on shifts.id = page.shift_id
    join sites on sites.id = page.site_id
    left join attendance on attendance.id = page.id and attendance.shift_id = shifts.id
    order by page.listed_at, page.id`);
  return toPage(rows, limit, row => [
    row.attendance?.checkInAt ?? row.startAt,
    row.id,
  ]);
}
