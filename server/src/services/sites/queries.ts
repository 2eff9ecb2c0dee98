import { freeText, id } from '@rotalight/core/api/fields';
import type { SearchQuery } from '@rotalight/core/api/paging';
import type { Position } from '@rotalight/core/attendance/fence';
import { hashCheckpointCode } from '@rotalight/core/sites/checkpointCode';
import type { Checkpoint, NewSite, Site } from '@rotalight/core/sites/schemas';
import { DatabaseError } from 'pg';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import { andContains } from '../../database/search';
import { invalidFields } from '../refusals';
import { siteColumns } from './columns';
import { plainName } from './plainName';

/** Of a great circle, on the sphere that `metresBetween` measures on. */
const KM_A_DEGREE = (6371.0088 * Math.PI) / 180;

const INVALID_PARAMETER = '22023';

const sortKey = z.tuple([freeText, id]);
const checkpointColumns = sql`id, site_id as "siteId", label, code, lat, lng`;

function explainUnknownZone(error: unknown): never {
  if (error instanceof DatabaseError && error.code === INVALID_PARAMETER) {
    throw invalidFields({
      timeZone:
        'The database doesn’t know this zone. Choose another that keeps the same time.',
    });
  }
  throw error;
}

export function insertSite(db: Db, agencyId: string, site: NewSite) {
  const saving = db.one<Site>(sql`
    insert into sites
      (agency_id, name, plain_name, address, lat, lng, time_zone, geofence_radius_m)
    select id, ${site.name}, ${plainName(site.name)}, ${site.address},
      ${site.lat}, ${site.lng}, ${site.timeZone},
      coalesce(${site.geofenceRadiusM}, (config ->> 'geofenceDefaultM')::int)
    from agencies where id = ${agencyId}
    returning ${siteColumns}`);
  return saving.catch(explainUnknownZone);
}

export function selectSite(db: Db, agencyId: string, siteId: string) {
  return db.maybeOne<Site>(sql`
    select ${siteColumns} from sites
    where id = ${siteId} and agency_id = ${agencyId}`);
}

export function selectSitesNamed(db: Db, agencyId: string, names: string[]) {
  return db.many<Site>(sql`
    select ${siteColumns} from sites
    where agency_id = ${agencyId} and plain_name = any (${names.map(plainName)})`);
}

export async function selectSiteIdsNear(
  db: Db,
  agencyId: string,
  { lat, lng }: Partial<Position>,
  withinKm: number,
) {
  const reach = withinKm / KM_A_DEGREE;
  const { ids } = await db.one<{ ids: string[] }>(sql`
    select coalesce(json_agg(id), '[]') as ids from sites
    where agency_id = ${agencyId}
      and lat between ${lat}::float - ${reach} and ${lat}::float + ${reach}
      and acosd(least(1, greatest(-1,
        cosd(lat - ${lat}) - cosd(lat) * cosd(${lat}) * (1 - cosd(lng - ${lng}))
      ))) <= ${reach}`);
  return ids;
}

export async function selectSitePage(
  db: Db,
  agencyId: string,
  query: SearchQuery,
) {
  const after = readCursor(query.cursor, sortKey);
  const sites = await db.many<Site>(sql`
    select ${siteColumns} from sites
    where agency_id = ${agencyId}
      ${andContains(sql`name || ' ' || address`, query.search)}
      ${after ? sql`and (name, id) > (${after[0]}, ${after[1]})` : empty}
    order by name, id
    limit ${query.limit + 1}`);
  return toPage(sites, query.limit, site => [site.name, site.id]);
}

export function updateSite(
  db: Db,
  agencyId: string,
  siteId: string,
  site: NewSite,
) {
  const saving = db.maybeOne<Site>(sql`
    update sites
    set name = ${site.name}, plain_name = ${plainName(site.name)},
      address = ${site.address}, lat = ${site.lat}, lng = ${site.lng},
      time_zone = ${site.timeZone},
      geofence_radius_m = coalesce(${site.geofenceRadiusM}, geofence_radius_m)
    where id = ${siteId} and agency_id = ${agencyId}
    returning ${siteColumns}`);
  return saving.catch(explainUnknownZone);
}

export function selectCheckpoints(db: Db, siteId: string) {
  return db.many<Checkpoint>(sql`
    select ${checkpointColumns} from checkpoints
    where site_id = ${siteId} and not is_removed
    order by position`);
}

export function markCheckpointRemoved(
  db: Db,
  agencyId: string,
  checkpointId: string,
) {
  return db.maybeOne<Checkpoint>(sql`
    update checkpoints set is_removed = true
    where id = ${checkpointId}
      and site_id in (select id from sites where agency_id = ${agencyId})
    returning ${checkpointColumns}`);
}

export function insertCheckpoint(
  db: Db,
  { siteId, label, code, lat, lng }: Omit<Checkpoint, 'id'>,
) {
  return db.one<Checkpoint>(sql`
    insert into checkpoints (site_id, label, code, code_hash, lat, lng)
    values (${siteId}, ${label}, ${code}, ${hashCheckpointCode(siteId, code)},
      ${lat}, ${lng})
    returning ${checkpointColumns}`);
}
