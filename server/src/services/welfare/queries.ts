import { id, instant } from '@rotalight/core/api/fields';
import type {
  WelfareCheck,
  WelfareQuery,
} from '@rotalight/core/safety/schemas';
import { safetyTimings } from '@rotalight/core/safety/timings';
import { addMinutes } from '@rotalight/core/time/dates';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';

export type CheckKey = Pick<WelfareCheck, 'userId' | 'id'>;

const sortKey = z.tuple([instant, id]);

export const checkColumns = sql`
  id, shift_id as "shiftId", user_id as "userId", due_at as "dueAt",
  responded_at as "respondedAt", response, lat, lng, status,
  (select acknowledged_at from alerts where id = alert_id) as "acknowledgedAt"`;

export function selectCheck(db: Db, check: CheckKey) {
  return db.maybeOne<WelfareCheck>(sql`
    select ${checkColumns} from welfare_checks
    where user_id = ${check.userId} and id = ${check.id}`);
}

export async function selectChecks(
  db: Db,
  userId: string,
  { shiftId, cursor, limit }: WelfareQuery,
  now: Date,
) {
  const after = readCursor(cursor, sortKey);
  const isWanted = shiftId
    ? sql`shift_id = ${shiftId}`
    : sql`due_at > ${now}::timestamptz - interval '48 hours'`;
  const rows = await db.many<WelfareCheck>(sql`
    select ${checkColumns} from welfare_checks
    where user_id = ${userId} and ${isWanted}
    ${after ? sql`and (due_at, id) > (${after[0]}, ${after[1]})` : empty}
    order by due_at, id limit ${limit + 1}`);
  return toPage(rows, limit, check => [check.dueAt, check.id]);
}

/** Returns those that are new. */
export function insertChecks(
  db: Db,
  checks: Pick<WelfareCheck, 'id' | 'userId' | 'shiftId' | 'dueAt'>[],
) {
  return db.many<WelfareCheck>(sql`
    insert into welfare_checks (id, user_id, shift_id, due_at)
    select * from json_to_recordset(${JSON.stringify(checks)})
      as given (id uuid, "userId" uuid, "shiftId" uuid, "dueAt" timestamptz)
    on conflict do nothing
    returning ${checkColumns}`);
}

export function markMissedChecks(db: Db, now: Date) {
  return db.run(sql`
    update welfare_checks set status = 'missed'
    where (user_id, id) in (
      select user_id, id from welfare_checks
      where status = 'due'
        and due_at <= ${addMinutes(now, -safetyTimings.missedAfterMin)}
      for no key update skip locked)`);
}

/**
 * A check-out answers the checks that have not escalated. One that arrives late
 * also shows that those after it were never due.
 */
export function settleChecks(
  db: Db,
  userId: string,
  shiftId: string,
  checkOutAt: Date,
) {
  const isWaiting = sql`
    shift_id = ${shiftId} and user_id = ${userId} and status in ('due', 'missed')`;
  return db.run(sql`
    with withdrawn as (
      delete from welfare_checks where ${isWaiting} and due_at > ${checkOutAt}
    )
    update welfare_checks
    set status = 'answered', response = 'ok', responded_at = ${checkOutAt}
    where ${isWaiting} and due_at <= ${checkOutAt}`);
}
