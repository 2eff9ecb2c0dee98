import type { RotaShift } from '@rotalight/core/shifts/rota';
import type { NewShift, Shift } from '@rotalight/core/shifts/schemas';
import type { User } from '@rotalight/core/staff/user';
import sql from 'sql-template-tag';
import type { Db, Transaction } from '../../database/database';
import { analyseIfMany } from '../../database/statistics';
import { rotaColumns, withPay, type Row } from './columns';

/** Any of the agency's shifts, whoever holds it. */
export async function selectShift(db: Db, agencyId: string, shiftId: string) {
  const row = await db.maybeOne<Row<RotaShift>>(sql`
    select ${rotaColumns} from shifts join sites on sites.id = shifts.site_id
    where shifts.id = ${shiftId} and shifts.agency_id = ${agencyId}`);
  return row && withPay(row);
}

/** The phone may not have heard that the shift was cancelled or taken away. */
export async function hasEverHeld(db: Db, userId: string, shiftId: string) {
  const ways = await db.run(sql`
    select from shifts
    where id = ${shiftId} and assignee_id = ${userId}
      and status in ('assigned', 'inProgress', 'completed')
    union all
    select from former_assignments where shift_id = ${shiftId} and user_id = ${userId}
    union all
    select from attendance where shift_id = ${shiftId} and user_id = ${userId}`);
  return ways > 0;
}

export function lockShift(tx: Transaction, agencyId: string, shiftId: string) {
  return tx.run(sql`
    select from shifts where id = ${shiftId} and agency_id = ${agencyId}
    for no key update`);
}

/**
 * Two overlapping shifts given to one worker at once would deadlock. Returns
 * the status of each who is one of the agency's staff.
 */
export async function lockHolders(
  tx: Transaction,
  agencyId: string,
  shifts: Pick<Shift, 'assigneeId'>[],
) {
  const userIds = [...new Set(shifts.flatMap(shift => shift.assigneeId ?? []))];
  const locked = await tx.many<Pick<User, 'id' | 'status'>>(sql`
    select id, status from users
    where id = any (${userIds}) and agency_id = ${agencyId} and role = 'staff'
    order by id
    for no key update`);
  return new Map(locked.map(({ id, status }) => [id, status]));
}

/** Leaves out each shift that overlaps another of its worker's. */
export async function insertShifts(
  db: Db,
  agencyId: string,
  shifts: (NewShift & { id: string })[],
  now: Date,
) {
  const rows = await db.many<Row<RotaShift>>(sql`
    with added as (
      insert into shifts (id, site_id, role, start_at, end_at, break_min,
        pay_rate, rate_unit, assignee_id, lone_worker, needs_approval, notes,
        status, agency_id, created_at)
      select *, case when "assigneeId" is null then 'open' else 'assigned' end,
        ${agencyId}::uuid, ${now}::timestamptz
      from json_to_recordset(${JSON.stringify(shifts)}) as given (id uuid,
        "siteId" uuid, role text, "startAt" timestamptz, "endAt" timestamptz,
        "breakMin" integer, "payRate" numeric, "rateUnit" text, "assigneeId" uuid,
        "loneWorker" boolean, "needsApproval" boolean, notes text)
      on conflict on constraint one_shift_at_a_time do nothing
      returning *
    )
    select ${rotaColumns}
    from added shifts join sites on sites.id = shifts.site_id`);
  await analyseIfMany(db, sql`shifts`, rows.length);
  return rows.map(withPay);
}

export async function updateShift(
  db: Db,
  shift: Shift & { assignedAt?: Date },
) {
  const row = await db.one<Row<RotaShift>>(sql`
    with changed as (
      update shifts
      set site_id = ${shift.siteId}, role = ${shift.role},
        start_at = ${shift.startAt}, end_at = ${shift.endAt},
        break_min = ${shift.breakMin}, pay_rate = ${shift.payRate},
        rate_unit = ${shift.rateUnit}, lone_worker = ${shift.loneWorker},
        needs_approval = ${shift.needsApproval}, notes = ${shift.notes},
        status = ${shift.status}, assignee_id = ${shift.assigneeId},
        assigned_at = coalesce(${shift.assignedAt}, assigned_at)
      where id = ${shift.id}
      returning *
    )
    select ${rotaColumns}
    from changed shifts join sites on sites.id = shifts.site_id`);
  return withPay(row);
}
