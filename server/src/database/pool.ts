import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from '../config/logger';

// Rows leave the database as the API writes them. Left to itself, pg would
// turn a date into a local midnight, which shifts days.
const apiTypes = new TypeOverrides();
apiTypes.setTypeParser(types.builtins.DATE, date => date);
apiTypes.setTypeParser(types.builtins.TIMESTAMPTZ, instant =>
  new Date(instant).toISOString(),
);

/**
 * A connection can die without a word. After this long either end gives it up,
 * or the sweep would wait on it for ever, and keep its rows locked.
 */
const SILENCE_MS = 30_000;

/**
 * PostgreSQL's defaults suit long reports on spinning disks. Compiling one of our
 * statements, or starting workers for it, takes longer than running it.
 */
const PLANNER_OPTIONS =
  '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';

export function createPool(url: string, size: number, log: Logger): Pool {
  const pool = new Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: SILENCE_MS,
    query_timeout: SILENCE_MS,
    idle_in_transaction_session_timeout: SILENCE_MS,
    options: PLANNER_OPTIONS,
    types: apiTypes,
  });
  // Without these listeners, a cut connection would end the process.
  const report = (error: Error) =>
    log.error('A database connection broke', error);
  pool.on('error', report);
  pool.on('connect', client => client.on('error', report));
  return pool;
}
