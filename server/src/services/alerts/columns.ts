import sql from 'sql-template-tag';
import { siteJson } from '../sites/columns';

/** Who the `users` row is, and how to reach them. */
export const contactJson = sql`
  json_build_object('id', users.id, 'firstName', users.first_name,
    'lastName', users.last_name, 'phone', users.phone)`;

const lastPosition = sql`
  select json_build_object('lat', lat, 'lng', lng, 'at', iso(located_at))
  from (
    select lat, lng, located_at, false as is_check_in from welfare_checks
    where alert_id = alerts.id
      or (shift_id = alerts.shift_id and user_id = alerts.user_id)
    union all
    select attendance.check_in_lat, attendance.check_in_lng,
      attendance.check_in_at, true
  ) positions
  where lat is not null order by located_at desc, is_check_in limit 1`;

// Help jumps a phone's queue, so an "I'm OK" from before it can arrive after it.
// Only the worker's last word counts.
const okAt = sql`
  select case when response = 'ok' and received_at >= alerts.raised_at
    then answered_at end
  from welfare_answers
  where user_id = alerts.user_id and check_id in (
    select id from welfare_checks
    where shift_id = alerts.shift_id and user_id = alerts.user_id)
  order by answered_at desc, response = 'help' desc limit 1`;

/** Needs `alerts` followed by `alertJoins`. */
export const alertColumns = sql`
  alerts.id, alerts.kind, alerts.user_id as "userId", alerts.shift_id as "shiftId",
  alerts.raised_at as "raisedAt", alerts.acknowledged_at as "acknowledgedAt",
  alerts.note, attendance.check_in_at as "checkInAt",
  attendance.check_out_at as "checkOutAt",
  (select ${contactJson} from users where id = alerts.user_id) as worker,
  (select ${siteJson} from sites
    where id = coalesce(attendance.site_id, shifts.site_id)) as site,
  (select first_name || ' ' || last_name from users
    where id = alerts.acknowledged_by) as "acknowledgedByName",
  (select max(responded_at) from welfare_checks
    where alert_id = alerts.id and response = 'help') as "calledAt",
  (${lastPosition}) as "lastPosition", (${okAt}) as "okAt"`;

export const alertJoins = sql`
  left join shifts on shifts.id = alerts.shift_id
  left join attendance on attendance.shift_id = alerts.shift_id
    and attendance.user_id = alerts.user_id`;
