import type { Watch } from '@rotalight/core/safety/checks';
import sql from 'sql-template-tag';
import type { Db, Transaction } from '../../database/database';

/** A lone worker's attendance, while it has checks still to fall due. */
export type RunningWatch = Watch & { id: string; nextCheckAt: string };

function watchesDueBy(until: Date) {
  return sql`
    select id, shift_id as "shiftId", user_id as "userId",
      check_in_at as "checkInAt", expected_end_at as "expectedEndAt",
      welfare_interval_min as "welfareIntervalMin", next_check_at as "nextCheckAt"
    from attendance where check_out_at is null and next_check_at <= ${until}`;
}

export function lockDueWatches(tx: Transaction, until: Date) {
  return tx.many<RunningWatch>(sql`
    ${watchesDueBy(until)} for no key update skip locked`);
}

/** Waits for a sweep that holds them, so that its checks can be read next. */
export function lockOwnDueWatches(
  tx: Transaction,
  userId: string,
  until: Date,
) {
  return tx.many<RunningWatch>(sql`
    ${watchesDueBy(until)} and user_id = ${userId} order by id for no key update`);
}

export function updateNextChecks(
  db: Db,
  watches: { id: string; nextCheckAt: Date | null }[],
) {
  return db.run(sql`
    update attendance set next_check_at = given."nextCheckAt"
    from json_to_recordset(${JSON.stringify(watches)})
      as given (id uuid, "nextCheckAt" timestamptz)
    where attendance.id = given.id`);
}

/** The named shift if it is or was the worker's, or else the one they are on. */
export async function selectShiftInHand(
  db: Db,
  userId: string,
  namedShiftId?: string,
) {
  const { shiftId } = await db.one<{ shiftId: string | null }>(sql`
    select coalesce(
      (select id from shifts where id = ${namedShiftId} and assignee_id = ${userId}),
      (select shift_id from former_assignments
        where shift_id = ${namedShiftId} and user_id = ${userId} limit 1),
      (select shift_id from attendance
        where user_id = ${userId} and check_out_at is null
        order by check_in_at desc limit 1)
    ) as "shiftId"`);
  return shiftId;
}
