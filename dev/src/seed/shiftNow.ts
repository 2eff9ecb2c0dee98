import { isInCheckInWindow } from '@rotalight/core/attendance/checkIn';
import type { Shift } from '@rotalight/core/shifts/schemas';
import { addMinutes, toMs } from '@rotalight/core/time/dates';
import sql from 'sql-template-tag';
import type { Backstage } from '../backstage';
import { recordFrom, type Client } from '../testing/client';
import { sites } from './sites';

const LENGTH_MIN = 6 * 60;

/** Sees that the worker has a shift that they can check in to now. */
export async function ensureShiftNow(
  { db, clock }: Backstage,
  coordinator: Client,
  worker: Client,
  terms: Partial<Shift>,
) {
  if (worker.status === 'suspended') return;

  const now = clock.now();
  // One that an earlier start made, and that they worked, would overlap.
  await db.run(sql`
    update shifts
    set end_at = ${now}, start_at = least(start_at, ${now}::timestamptz - interval '1 second')
    where assignee_id = ${worker.id} and end_at > ${now}
      and start_at < ${addMinutes(now, 30)} and status not in ('assigned', 'cancelled')`);

  const next = await db.maybeOne<Shift>(sql`
    select start_at as "startAt", end_at as "endAt" from shifts
    where assignee_id = ${worker.id} and end_at > ${now} and status <> 'cancelled'
    order by start_at limit 1`);
  if (next && isInCheckInWindow(next, now)) return;

  const site = await db.one<{ id: string }>(sql`
    select id from sites where agency_id = ${worker.agencyId}
    order by name = ${sites.depot.name} desc limit 1`);
  const endMs = Math.min(
    toMs(addMinutes(now, LENGTH_MIN)),
    next ? toMs(next.startAt) : Infinity,
  );
  await recordFrom(
    coordinator.post('/admin/shifts', {
      ...terms,
      rateUnit: 'hour',
      siteId: site.id,
      assigneeId: worker.id,
      startAt: now,
      endAt: new Date(endMs),
    }),
  );
}
