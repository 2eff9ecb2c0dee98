import type { Acknowledgement } from '@rotalight/core/safety/alerts';
import { toMs } from '@rotalight/core/time/dates';
import type { CallerContext } from '../../context';
import { conflict, orNotFound } from '../refusals';
import { markAcknowledged, selectAlert } from './queries';

export function acknowledgeAlert(
  { db, clock, live, caller }: CallerContext,
  alertId: string,
  { note, calledAt: seenCallAt }: Acknowledgement,
) {
  return db.transaction(async tx => {
    // This locks the alert, so no call can join it between the check and the commit.
    const wasOpen = await markAcknowledged(
      tx,
      caller,
      alertId,
      note,
      clock.now(),
    );
    const alert = await orNotFound(
      'alert',
      selectAlert(tx, caller.agencyId, alertId),
    );
    const hasUnseenCall =
      seenCallAt && alert.calledAt && toMs(alert.calledAt) > toMs(seenCallAt);
    if (wasOpen && hasUnseenCall) {
      throw conflict(
        'called_again',
        'The worker has just called for help again. Find out why before you acknowledge this.',
      );
    }

    tx.afterCommit(() => {
      live.coordinators(caller.agencyId).emit('alerts.changed');
      live.user(alert.userId).emit('welfare.changed');
    });
    return alert;
  });
}
