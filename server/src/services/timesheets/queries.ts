import type { Review } from '@rotalight/core/api/review';
import type {
  NewTimesheet,
  Timesheet,
} from '@rotalight/core/timesheets/schemas';
import sql from 'sql-template-tag';
import type { Caller } from '../../context';
import type { Db } from '../../database/database';
import {
  joinShiftAndSite,
  timesheetColumns,
  withTotals,
  type Row,
} from './columns';

export async function selectTimesheet(db: Db, agencyId: string, id: string) {
  const row = await db.maybeOne<Row<Timesheet>>(sql`
    select ${timesheetColumns} from timesheets ${joinShiftAndSite}
    where timesheets.id = ${id} and timesheets.agency_id = ${agencyId}`);
  return row && withTotals(row);
}

export async function isSignedFor(db: Db, userId: string, shiftId: string) {
  const signed = await db.run(sql`
    select from timesheets
    where shift_id = ${shiftId} and user_id = ${userId}
      and status <> 'rejected' and not is_replaced`);
  return signed > 0;
}

export function replaceRejected(db: Db, userId: string, write: NewTimesheet) {
  return db.run(sql`
    update timesheets set is_replaced = true
    where shift_id = ${write.shiftId} and user_id = ${userId}
      and status = 'rejected' and not is_replaced
      and not exists (select from timesheets where id = ${write.id})`);
}

/** Returns nothing when the id is known, or the shift has a timesheet. */
export async function insertTimesheet(
  db: Db,
  caller: Caller,
  write: NewTimesheet,
  signed: { at: Date; isClockWrong: boolean },
) {
  const row = await db.maybeOne<Row<Timesheet>>(sql`
    with added as (
      insert into timesheets (id, agency_id, user_id, shift_id, start_at, end_at,
        break_min, notes, signed_name, submitted_at, device_at, is_clock_wrong,
        status)
      values (${write.id}, ${caller.agencyId}, ${caller.userId}, ${write.shiftId},
        ${new Date(write.startAt)}, ${new Date(write.endAt)}, ${write.breakMin},
        ${write.notes ?? ''}, ${write.signedName}, ${signed.at},
        ${new Date(write.at)}, ${signed.isClockWrong}, 'submitted')
      on conflict do nothing
      returning *
    )
    select ${timesheetColumns} from added timesheets ${joinShiftAndSite}`);
  return row && withTotals(row);
}

/** Decides those that are still waiting, and returns them. */
export async function decideTimesheets(
  db: Db,
  caller: Caller,
  ids: string[],
  { decision, reason }: Review,
  now: Date,
) {
  const isApproved = decision === 'approved';
  const rows = await db.many<Row<Timesheet>>(sql`
    with waiting as (
      select id from timesheets
      where id = any (${ids}) and agency_id = ${caller.agencyId}
        and status = 'submitted'
      order by id
      for no key update
    ), decided as (
      update timesheets
      set status = ${decision}, rejection_reason = ${isApproved ? null : reason},
        reviewed_by = ${caller.userId}, reviewed_at = ${now},
        (pay_rate, rate_unit) = (
          select pay_rate, rate_unit from shifts
          where id = timesheets.shift_id and ${isApproved})
      where id in (select id from waiting)
      returning *
    )
    select ${timesheetColumns} from decided timesheets ${joinShiftAndSite}`);
  return rows.map(withTotals);
}
