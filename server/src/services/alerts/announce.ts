import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { selectOpenAlertsOf } from './queries';

/** Tells each of the alerts' offices once, if the transaction commits. */
export function announceAlerts(
  { live }: Context,
  tx: Transaction,
  alerts: { agencyId: string }[],
) {
  tx.afterCommit(() => {
    for (const agencyId of new Set(alerts.map(alert => alert.agencyId))) {
      live.coordinators(agencyId).emit('alerts.changed');
    }
  });
}

/** For a sign of life from a worker, which their open alerts show. */
export async function announceIfAlerted(
  context: Context,
  tx: Transaction,
  userId: string,
) {
  announceAlerts(context, tx, await selectOpenAlertsOf(tx, userId));
}
