import type { ShiftQuery } from '@rotalight/core/shifts/schemas';
import { addDays, addMinutes } from '@rotalight/core/time/dates';
import sql, { empty } from 'sql-template-tag';

type Dates = Pick<ShiftQuery, 'from' | 'to'>;

const WIDEST_OFFSET_MIN = 14 * 60;

const startAtSite = sql`
  shifts.start_at at time zone (select time_zone from sites where id = shifts.site_id)`;

// Only a shift that starts near the midnight has its site's zone looked up.

function startsFrom(date: string) {
  return sql`shifts.start_at >= ${addMinutes(date, -WIDEST_OFFSET_MIN)} and (
    shifts.start_at >= ${addMinutes(date, WIDEST_OFFSET_MIN)} or ${startAtSite} >= ${date})`;
}

function startsBefore(date: string) {
  return sql`shifts.start_at < ${addMinutes(date, WIDEST_OFFSET_MIN)} and (
    shifts.start_at < ${addMinutes(date, -WIDEST_OFFSET_MIN)} or ${startAtSite} < ${date})`;
}

/** By the date at each shift's own site. */
export function startingBetween({ from, to }: Dates) {
  return sql`
    ${from ? sql`and ${startsFrom(from)}` : empty}
    ${to ? sql`and ${startsBefore(addDays(to, 1))}` : empty}`;
}

/**
 * Narrows an index of all the agency's shifts to its own zones' days. The spare
 * hour is for zones whose clocks change at midnight.
 */
export function startingAbout(agencyId: string, { from, to }: Dates) {
  const midnights = (date: string) =>
    sql`zones_of(${agencyId}) zone, timezone(zone, ${date}::timestamp) midnight`;
  return sql`
    ${from ? sql`and shifts.start_at >= (select min(midnight) - interval '1 hour' from ${midnights(from)})` : empty}
    ${to ? sql`and shifts.start_at < (select max(midnight) + interval '1 hour' from ${midnights(addDays(to, 1))})` : empty}`;
}
