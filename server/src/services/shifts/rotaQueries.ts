import { freeText, id } from '@rotalight/core/api/fields';
import type { SearchQuery } from '@rotalight/core/api/paging';
import type {
  Candidate,
  RotaDay,
  RotaDaysQuery,
  RotaQuery,
  RotaShift,
} from '@rotalight/core/shifts/rota';
import type { Shift } from '@rotalight/core/shifts/schemas';
import { addMinutes, type Period } from '@rotalight/core/time/dates';
import { wallClock } from '@rotalight/core/time/zone';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { readCursor } from '../../database/paging';
import { andContains } from '../../database/search';
import { searchedText } from '../staff/columns';
import {
  rotaColumns,
  startDateAtSite,
  withPay,
  workerColumnsOn,
  type Row,
} from './columns';
import { endsAfter, inPage, toShiftPage } from './conditions';
import { startingAbout, startingBetween } from './startingBetween';

const nameKey = z.tuple([freeText, freeText, id]);

/** It takes in some shifts of the days on either side. */
function rotaAbout(agencyId: string, query: Partial<RotaDaysQuery>) {
  return sql`
    shifts join sites on sites.id = shifts.site_id
    where shifts.agency_id = ${agencyId}
      ${startingAbout(agencyId, query)}
      ${query.siteId ? sql`and shifts.site_id = ${query.siteId}` : empty}`;
}

export async function selectRota(db: Db, agencyId: string, query: RotaQuery) {
  const rows = await db.many<Row<RotaShift>>(sql`
    select ${rotaColumns} from ${rotaAbout(agencyId, query)} ${startingBetween(query)}
    ${query.status ? sql`and shifts.status = ${query.status}` : empty}
    ${inPage(query)}`);
  return toShiftPage(rows.map(withPay), query);
}

export async function selectRotaDays(
  db: Db,
  agencyId: string,
  query: RotaDaysQuery,
) {
  // Finding a date is slow, so shifts that start together are counted first.
  // Naming each status lets one index answer, without reading the table.
  const items = await db.many<RotaDay>(sql`
    with starts as materialized (
      select ${startDateAtSite} as date, count(*) as shifts,
        count(*) filter (where shifts.status = 'open') as unfilled
      from ${rotaAbout(agencyId, query)} and shifts.status in
        ('open', 'requested', 'assigned', 'inProgress', 'completed')
      group by shifts.start_at, sites.time_zone
    )
    select date, sum(shifts)::int as shifts, sum(unfilled)::int as unfilled
    from starts where date between ${query.from} and ${query.to}
    group by date order by date`);
  return { items, nextCursor: null };
}

type CandidateRow = Omit<Candidate, 'shortRestMin'> & { heldNearby: Period[] };

/** The active staff by name, each with the shifts that they hold around this one. */
export function selectCandidates(
  db: Db,
  shift: Shift,
  aroundHours: number,
  { search, cursor, limit }: SearchQuery,
) {
  const after = readCursor(cursor, nameKey);
  const { date } = wallClock(shift.startAt, shift.site.timeZone);
  return db.many<CandidateRow>(sql`
    select ${workerColumnsOn(date)}, held.*
    from users, lateral (
      select case when bool_or(start_at < ${shift.endAt} and end_at > ${shift.startAt})
          then 'overlaps_shift' end as "blockedReason",
        coalesce(json_agg(json_build_object(
          'startAt', iso(start_at), 'endAt', iso(end_at))), '[]') as "heldNearby"
      from shifts
      where assignee_id = users.id and shifts.id <> ${shift.id}
        and shifts.status <> 'cancelled'
        and start_at < ${addMinutes(shift.endAt, aroundHours * 60)}
        and ${endsAfter(addMinutes(shift.startAt, -aroundHours * 60))}
    ) held
    where users.agency_id = ${shift.agencyId} and users.role = 'staff'
      and users.status = 'active'
      ${andContains(searchedText, search)}
      ${after ? sql`and (last_name, first_name, users.id) > (${after[0]}, ${after[1]}, ${after[2]})` : empty}
    order by last_name, first_name, users.id
    limit ${limit + 1}`);
}
