import type { ShiftQuery } from '@rotalight/core/shifts/schemas';
import { addDays, addMinutes } from '@rotalight/core/time/dates';
import sql, { empty } from 'sql-template-tag';

type Dates = Pick<ShiftQuery, 'from' | 'to'>;

const WIDEST_OFFSET_MIN = 14 * 60;

/** Only a shift that starts near the midnight has its site's zone looked up. */
function startsBefore(date: string) {
  return sql`case
    when shifts.start_at < ${addMinutes(date, -WIDEST_OFFSET_MIN)} then true
    when shifts.start_at > ${addMinutes(date, WIDEST_OFFSET_MIN)} then false
    else ${date} > shifts.start_at at time zone
      (select time_zone from sites where id = shifts.site_id) end`;
}

/** By the date at each shift's own site. */
export function startingBetween({ from, to }: Dates) {
  return sql`
    ${from ? sql`and not ${startsBefore(from)}` : empty}
    ${to ? sql`and ${startsBefore(addDays(to, 1))}` : empty}`;
}

/**
 * Lets an index find those dates among all of an agency's shifts. The spare hour
 * is for zones whose clocks change at midnight.
 */
export function startingAbout(agencyId: string, { from, to }: Dates) {
  const midnights = (date: string) =>
    sql`zones_of(${agencyId}) zone, timezone(zone, ${date}::timestamp) midnight`;
  return sql`
    ${from ? sql`and shifts.start_at >= (select min(midnight) - interval '1 hour' from ${midnights(from)})` : empty}
    ${to ? sql`and shifts.start_at < (select max(midnight) + interval '1 hour' from ${midnights(addDays(to, 1))})` : empty}`;
}
