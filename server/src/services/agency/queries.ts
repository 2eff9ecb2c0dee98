import {
  defaultConfig,
  type Agency,
  type ConfigChange,
  type NewAgency,
} from '@rotalight/core/agency/schemas';
import sql from 'sql-template-tag';
import type { Db } from '../../database/database';

const agencyColumns = sql`
  id, name, time_zone as "timeZone", currency, locale, config,
  updated_at as "updatedAt"`;

export function selectAgency(db: Db, agencyId: string) {
  return db.one<Agency>(sql`
    select ${agencyColumns} from agencies where id = ${agencyId}`);
}

export function insertAgency(db: Db, agency: NewAgency, now: Date) {
  return db.one<Agency>(sql`
    insert into agencies (name, time_zone, currency, locale, config, updated_at)
    values (${agency.name}, ${agency.timeZone}, ${agency.currency},
      ${agency.locale}, ${defaultConfig}, ${now})
    returning ${agencyColumns}`);
}

export function updateConfig(
  db: Db,
  agencyId: string,
  { labels = {}, ...others }: ConfigChange,
  now: Date,
) {
  return db.one<Agency>(sql`
    update agencies
    set updated_at = ${now},
      config = config || ${others}::jsonb
        || jsonb_build_object('labels', (config -> 'labels') || ${labels}::jsonb)
    where id = ${agencyId}
    returning ${agencyColumns}`);
}
