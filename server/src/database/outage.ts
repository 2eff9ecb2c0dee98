import { DatabaseError } from 'pg';

/** Connection trouble, lack of resources, shutdown, and a closed database. */
const OUTAGE_STATES = /^(08|53|57P|55000)/;
const NETWORK_CODES = /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)/;
/** pg gives its own errors no code. */
const DRIVER_MESSAGES =
  /^Connection terminated|^Query read timeout|not queryable$|trying to connect$/;

export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof DatabaseError)
    return OUTAGE_STATES.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  if ('code' in error) return NETWORK_CODES.test(String(error.code));
  return DRIVER_MESSAGES.test(error.message);
}
