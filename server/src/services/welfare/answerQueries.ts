import type { WelfareCheck } from '@rotalight/core/safety/schemas';
import sql from 'sql-template-tag';
import type { Db } from '../../database/database';
import { checkColumns, type CheckKey } from './queries';

type Answer = {
  id: string;
  check: CheckKey;
  response: 'ok' | 'help';
  at: Date;
  deviceAt: string;
  isClockWrong: boolean;
};

/** False for a repeat. */
export async function insertAnswer(db: Db, answer: Answer, now: Date) {
  const added = await db.run(sql`
    insert into welfare_answers (user_id, id, response, check_id, answered_at,
      device_at, is_clock_wrong, received_at)
    values (${answer.check.userId}, ${answer.id}, ${answer.response},
      ${answer.check.id}, ${answer.at}, ${answer.deviceAt},
      ${answer.isClockWrong}, ${now})
    on conflict do nothing`);
  return added > 0;
}

export function selectAnsweredCheck(db: Db, answer: Answer) {
  return db.one<WelfareCheck>(sql`
    select ${checkColumns} from welfare_checks
    where (user_id, id) = (
      select user_id, check_id from welfare_answers
      where user_id = ${answer.check.userId} and id = ${answer.id}
        and response = ${answer.response})`);
}

/** An escalated check stays escalated, and an earlier answer stands. */
export function markCheckOk(db: Db, { check, at }: Answer) {
  return db.run(sql`
    update welfare_checks
    set response = 'ok', responded_at = ${at},
      status = case when status = 'escalated' then status else 'answered' end
    where user_id = ${check.userId} and id = ${check.id} and response is null`);
}

/** Makes an unscheduled check when the worker has none with this id. */
export function markCheckHelp(
  db: Db,
  { check, at }: Answer,
  alert: { id: string; shiftId: string | null },
) {
  return db.run(sql`
    insert into welfare_checks
      (user_id, id, shift_id, due_at, status, response, responded_at, alert_id)
    values (${check.userId}, ${check.id}, ${alert.shiftId}, ${at}, 'escalated',
      'help', ${at}, ${alert.id})
    on conflict (user_id, id) do update
    set status = excluded.status, response = excluded.response,
      responded_at = excluded.responded_at, alert_id = excluded.alert_id`);
}

type Sighting = { lat?: number | null; lng?: number | null; at: Date };

/** False unless the position is whole, and news: neither a repeat nor older. */
export async function updatePosition(
  db: Db,
  check: CheckKey,
  { lat, lng, at }: Sighting,
) {
  if (typeof lat !== 'number' || typeof lng !== 'number') return false;
  const changed = await db.run(sql`
    update welfare_checks set lat = ${lat}, lng = ${lng}, located_at = ${at}
    where user_id = ${check.userId} and id = ${check.id}
      and (located_at is null or located_at <= ${at})
      and (lat, lng, located_at) is distinct from (${lat}, ${lng}, ${at})`);
  return changed > 0;
}
