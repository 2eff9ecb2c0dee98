import sql from 'sql-template-tag';
import type { Db } from '../../database/database';
import { notFound } from '../refusals';

/** The shift that the row's `shift_id` refers to, as one value, or null. */
export const linkedShiftJson = sql`(
  select json_build_object(
    'id', shifts.id, 'role', shifts.role,
    'startAt', iso(shifts.start_at), 'endAt', iso(shifts.end_at),
    'site', json_build_object('name', sites.name, 'timeZone', sites.time_zone))
  from shifts join sites on sites.id = shifts.site_id
  where shifts.id = shift_id)`;

/** A shift that they once held counts: their phone may not have heard of a change. */
export async function requireLinkableShift(
  db: Db,
  userId: string,
  shiftId: string,
) {
  const found = await db.run(sql`
    select from shifts
    where id = ${shiftId} and (assignee_id = ${userId}
      or exists (select from former_assignments
        where shift_id = shifts.id and user_id = ${userId})
      or exists (select from attendance
        where shift_id = shifts.id and user_id = ${userId}))`);
  if (!found) throw notFound('shift');
}
