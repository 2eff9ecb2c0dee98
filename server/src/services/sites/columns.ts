import sql from 'sql-template-tag';

export const siteColumns = sql`
  sites.id, sites.name, sites.address, sites.lat, sites.lng,
  sites.time_zone as "timeZone", sites.geofence_radius_m as "geofenceRadiusM"`;

/** The joined `sites` row, as one value. */
export const siteJson = sql`(select to_json(site) from (select ${siteColumns}) site)`;
