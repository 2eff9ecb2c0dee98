import { id, instant } from '@rotalight/core/api/fields';
import type { PageQuery } from '@rotalight/core/api/paging';
import type { Shift, ShiftQuery } from '@rotalight/core/shifts/schemas';
import { addDays, addMinutes } from '@rotalight/core/time/dates';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { readCursor, toPage } from '../../database/paging';
import { startDateAtSite } from './columns';

// The bounds on `start_at` alone are loose, and let an index narrow the search.

const WIDEST_OFFSET_MIN = 14 * 60;
const sortKey = z.tuple([instant, id]);

export function endsAfter(now: Date) {
  return sql`shifts.start_at > ${now}::timestamptz - interval '25 hours'
    and shifts.end_at > ${now}`;
}

export function startingBetween({ from, to }: Pick<ShiftQuery, 'from' | 'to'>) {
  const notBefore = from
    ? sql`and shifts.start_at >= ${addMinutes(from, -WIDEST_OFFSET_MIN)}
        and ${startDateAtSite} >= ${from}`
    : empty;
  const notAfter = to
    ? sql`and shifts.start_at < ${addMinutes(addDays(to, 1), WIDEST_OFFSET_MIN)}
        and ${startDateAtSite} <= ${to}`
    : empty;
  return sql`${notBefore} ${notAfter}`;
}

/** Their ids. Distance is by great circle, on the sphere that `metresBetween` measures on. */
export function sitesNear(
  agencyId: string,
  { lat, lng, withinKm }: ShiftQuery,
) {
  return sql`array(
    select id from sites
    where agency_id = ${agencyId} and 6371.0088 * acos(least(1, greatest(-1,
      cosd(lat - ${lat}) - cosd(lat) * cosd(${lat}) * (1 - cosd(lng - ${lng}))
    ))) <= ${withinKm})`;
}

export function matching(agencyId: string, query: ShiftQuery) {
  const { role, minRate, withinKm } = query;
  return sql`
    ${startingBetween(query)}
    ${role ? sql`and lower(shifts.role) = lower(${role})` : empty}
    ${minRate ? sql`and shifts.hourly_rate >= ${minRate}` : empty}
    ${withinKm ? sql`and shifts.site_id = any (${sitesNear(agencyId, query)})` : empty}`;
}

export function inPage({ cursor, limit }: PageQuery) {
  const after = readCursor(cursor, sortKey);
  return sql`
    ${after ? sql`and (shifts.start_at, shifts.id) > (${after[0]}, ${after[1]})` : empty}
    order by shifts.start_at, shifts.id
    limit ${limit + 1}`;
}

export function toShiftPage<Item extends Shift>(
  shifts: Item[],
  { limit }: PageQuery,
) {
  return toPage(shifts, limit, shift => [shift.startAt, shift.id]);
}
