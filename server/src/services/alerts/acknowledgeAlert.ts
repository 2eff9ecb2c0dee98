import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { markAcknowledged, selectAlert } from './queries';

export async function acknowledgeAlert(
  { db, clock, live, caller }: CallerContext,
  alertId: string,
  note: string,
) {
  await markAcknowledged(db, caller, alertId, note, clock.now());
  const alert = await selectAlert(db, caller.agencyId, alertId);
  if (!alert) throw notFound('alert');

  live.coordinators(caller.agencyId).emit('alerts.changed');
  live.user(alert.userId).emit('welfare.changed');
  return alert;
}
