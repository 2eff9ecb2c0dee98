import { hashCheckpointCode } from '@rotalight/core/sites/checkpointCode';
import type { Checkpoint, NewSite, Site } from '@rotalight/core/sites/schemas';
import sql from 'sql-template-tag';
import type { Db } from '../../database/database';
import { siteColumns } from './columns';

export function insertSite(db: Db, agencyId: string, site: NewSite) {
  return db.one<Site>(sql`
    insert into sites
      (agency_id, name, address, lat, lng, time_zone, geofence_radius_m)
    select id, ${site.name}, ${site.address}, ${site.lat}, ${site.lng},
      ${site.timeZone},
      coalesce(${site.geofenceRadiusM}, (config ->> 'geofenceDefaultM')::int)
    from agencies where id = ${agencyId}
    returning ${siteColumns}`);
}

export function selectSite(db: Db, agencyId: string, siteId: string) {
  return db.maybeOne<Site>(sql`
    select ${siteColumns} from sites
    where id = ${siteId} and agency_id = ${agencyId}`);
}

export function insertCheckpoint(
  db: Db,
  { siteId, label, code, lat, lng }: Omit<Checkpoint, 'id'>,
) {
  return db.one<Checkpoint>(sql`
    insert into checkpoints (site_id, label, code, code_hash, lat, lng)
    values (${siteId}, ${label}, ${code}, ${hashCheckpointCode(siteId, code)},
      ${lat}, ${lng})
    returning id, site_id as "siteId", label, code, lat, lng`);
}
