import { id, instant } from '@rotalight/core/api/fields';
import type { PageQuery } from '@rotalight/core/api/paging';
import type { Shift, ShiftQuery } from '@rotalight/core/shifts/schemas';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { readCursor, toPage } from '../../database/paging';
import { startingBetween } from './startingBetween';

// A subquery round the time or the limit hides it from the planner, which then
// favours the index that gives the order, and plans the statement only once.

const FEW_SITES = 20;
const sortKey = z.tuple([instant, id]);

/** A constraint holds shifts to this, which lets an index narrow a search. */
export const longestShift = sql`interval '25 hours'`;

export function endsAfter(now: Date) {
  const time = sql`(select ${now}::timestamptz)`;
  return sql`shifts.start_at > ${time} - ${longestShift} and shifts.end_at > ${time}`;
}

/** A worker's query, with the sites that its distance comes to. */
export type ShiftSearch = ShiftQuery & { siteIds?: string[] };

/**
 * A few sites' shifts are best found by site, and many sites' by start. `is true`
 * keeps the planner from making a join of the second.
 */
function isAtOneOf(siteIds: string[]) {
  return siteIds.length <= FEW_SITES
    ? sql`shifts.site_id = any (${siteIds})`
    : sql`(shifts.site_id in (select unnest(${siteIds}::uuid[]))) is true`;
}

export function matching(search: ShiftSearch) {
  const { role, minRate, siteIds } = search;
  return sql`
    ${startingBetween(search)}
    ${role ? sql`and lower(shifts.role) = lower(${role})` : empty}
    ${minRate ? sql`and shifts.hourly_rate >= ${minRate}` : empty}
    ${siteIds ? sql`and ${isAtOneOf(siteIds)}` : empty}`;
}

export function inPage({ cursor, limit }: PageQuery) {
  const after = readCursor(cursor, sortKey);
  return sql`
    ${after ? sql`and (shifts.start_at, shifts.id) > (${after[0]}, ${after[1]})` : empty}
    order by shifts.start_at, shifts.id
    limit (select ${limit + 1}::integer)`;
}

export function toShiftPage<Item extends Shift>(
  shifts: Item[],
  { limit }: PageQuery,
) {
  return toPage(shifts, limit, shift => [shift.startAt, shift.id]);
}
