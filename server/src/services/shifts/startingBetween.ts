import type { ShiftQuery } from '@rotalight/core/shifts/schemas';
import { addDays, addMinutes } from '@rotalight/core/time/dates';
import sql, { empty } from 'sql-template-tag';

// A date is the site's own. The midnights of the agency's zones bound the index,
// with an hour to spare for clocks that change at midnight. Only a shift that
// starts near an end of the range has its site's zone looked up.

const WIDEST_OFFSET_MIN = 14 * 60;

const startAtSite = sql`
  shifts.start_at at time zone (select time_zone from sites where id = shifts.site_id)`;

function midnightsOf(agencyId: string, date: string) {
  return sql`zones_of(${agencyId}) zone, timezone(zone, ${date}::timestamp) midnight`;
}

function startsFrom(agencyId: string, date: string) {
  return sql`
    and shifts.start_at >=
      (select min(midnight) - interval '1 hour' from ${midnightsOf(agencyId, date)})
    and (shifts.start_at >= ${addMinutes(date, WIDEST_OFFSET_MIN)}
      or ${startAtSite} >= ${date})`;
}

function startsBefore(agencyId: string, date: string) {
  return sql`
    and shifts.start_at <
      (select max(midnight) + interval '1 hour' from ${midnightsOf(agencyId, date)})
    and (shifts.start_at < ${addMinutes(date, -WIDEST_OFFSET_MIN)}
      or ${startAtSite} < ${date})`;
}

export function startingBetween(
  agencyId: string,
  { from, to }: Pick<ShiftQuery, 'from' | 'to'>,
) {
  return sql`
    ${from ? startsFrom(agencyId, from) : empty}
    ${to ? startsBefore(agencyId, addDays(to, 1)) : empty}`;
}
