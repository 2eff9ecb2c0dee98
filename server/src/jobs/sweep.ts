import type { Context } from '../context';
import type { Db, Transaction } from '../database/database';
import { announceAlerts } from '../services/alerts/announce';
import { mailAlerts } from '../services/alerts/mailAlerts';
import {
  raiseNoCheckIn,
  raiseNoCheckOut,
  raiseNoResponse,
  type RaisedAlert,
} from '../services/alerts/raiseQueries';
import { openDueChecks } from '../services/welfare/openDueChecks';
import { markMissedChecks } from '../services/welfare/queries';
import { repeat } from './repeat';

type Step = (context: Context, tx: Transaction, now: Date) => Promise<unknown>;

function announcing(
  raise: (db: Db, now: Date) => Promise<RaisedAlert[]>,
): Step {
  return async (context, tx, now) =>
    announceAlerts(context, tx, await raise(tx, now));
}

const steps: Record<string, Step> = {
  'open due checks': openDueChecks,
  'escalate checks': announcing(raiseNoResponse),
  'mark checks missed': (_context, tx, now) => markMissedChecks(tx, now),
  'look for missing check-ins': announcing(raiseNoCheckIn),
  'look for missing check-outs': announcing(raiseNoCheckOut),
  'mail alerts': mailAlerts,
};

/**
 * Watches over lone workers, with no help from their phones. Everything that it
 * knows is in the database, so any server carries on where another stopped.
 */
export function startSweep(context: Context) {
  const { db, clock, log } = context;
  const failing = new Set<string>();

  /** A step that fails holds up no other, and is logged once until it recovers. */
  async function sweep() {
    for (const [name, step] of Object.entries(steps)) {
      try {
        await db.transaction(tx => step(context, tx, clock.now()));
        if (failing.delete(name)) log.info(`The sweep can ${name} again`);
      } catch (error) {
        if (!failing.has(name)) log.error(`The sweep could not ${name}`, error);
        failing.add(name);
      }
    }
  }

  return repeat(sweep);
}
