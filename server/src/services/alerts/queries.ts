import { id, instant } from '@rotalight/core/api/fields';
import type { Alert, AlertQuery } from '@rotalight/core/safety/alerts';
import { safetyTimings } from '@rotalight/core/safety/timings';
import { addMinutes } from '@rotalight/core/time/dates';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { Caller } from '../../context';
import type { Db, Transaction } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import type { CheckKey } from '../welfare/queries';
import { alertColumns, alertJoins } from './columns';

/** The rest wait half a second, so that writing mail never holds up an alert. */
const MAILED_A_SWEEP = 250;

const sortKey = z.tuple([z.enum(['true', 'false']), instant, id]);

const withStatus = {
  open: sql`and alerts.acknowledged_at is null`,
  acknowledged: sql`and alerts.acknowledged_at is not null`,
};

export async function selectAlerts(
  db: Db,
  agencyId: string,
  { status, cursor, limit }: AlertQuery,
) {
  const before = readCursor(cursor, sortKey);
  const alerts = await db.many<Alert>(sql`
    select ${alertColumns} from alerts ${alertJoins}
    where alerts.agency_id = ${agencyId} ${status ? withStatus[status] : empty}
    ${before ? sql`and (is_urgent, raised_at, alerts.id) < (${before[0]}, ${before[1]}, ${before[2]})` : empty}
    order by is_urgent desc, raised_at desc, alerts.id desc
    limit ${limit + 1}`);
  return toPage(alerts, limit, alert => [
    String(alert.kind === 'help' && !alert.acknowledgedAt),
    alert.raisedAt,
    alert.id,
  ]);
}

export function selectAlert(db: Db, agencyId: string, alertId: string) {
  return db.maybeOne<Alert>(sql`
    select ${alertColumns} from alerts ${alertJoins}
    where alerts.id = ${alertId} and alerts.agency_id = ${agencyId}`);
}

export function selectOpenAlertsOf(db: Db, userId: string) {
  return db.many<{ agencyId: string }>(sql`
    select agency_id as "agencyId" from alerts
    where user_id = ${userId} and acknowledged_at is null`);
}

export function markAcknowledged(
  db: Db,
  caller: Caller,
  alertId: string,
  note: string,
  now: Date,
) {
  return db.run(sql`
    update alerts
    set acknowledged_at = ${now}, acknowledged_by = ${caller.userId}, note = ${note}
    where id = ${alertId} and agency_id = ${caller.agencyId}
      and acknowledged_at is null`);
}

export function bringMailForward(db: Db, check: CheckKey, now: Date) {
  return db.run(sql`
    update alerts set next_mail_at = ${now}
    where id = (select alert_id from welfare_checks
      where user_id = ${check.userId} and id = ${check.id})`);
}

/** The open alerts whose mail is due. Each one's next mail is booked. */
export function takeAlertsToMail(tx: Transaction, now: Date) {
  return tx.many<Alert & { agencyId: string }>(sql`
    with taken as (
      update alerts
      set next_mail_at = ${addMinutes(now, safetyTimings.mailAgainAfterMin)}
      where id = any (array(
        select id from alerts
        where acknowledged_at is null and next_mail_at <= ${now}
        order by is_urgent desc, next_mail_at limit ${MAILED_A_SWEEP}
        for no key update skip locked))
      returning *
    )
    select ${alertColumns}, alerts.agency_id as "agencyId"
    from taken alerts ${alertJoins}`);
}

export type Office = {
  agencyId: string;
  timeZone: string;
  locale: string;
  currency: string;
  addresses: string[];
};

/** Each agency's alert addresses or, with none, its coordinators'. */
export function selectOffices(db: Db, agencyIds: string[]) {
  return db.many<Office>(sql`
    select id as "agencyId", time_zone as "timeZone", locale, currency,
      coalesce(nullif(config -> 'alertEmails', '[]'), to_jsonb(array(
        select email from users
        where agency_id = agencies.id and role = 'coordinator' and status = 'active'
      ))) as addresses
    from agencies where id = any (${agencyIds})`);
}
