import { mock } from 'node:test';
import { Client } from 'pg';

/**
 * How many statements a call runs on a server in this process. Only those that
 * name the caller or their agency count, which leaves out the background jobs.
 */
export async function countStatements(
  caller: { id: string; agencyId: string },
  call: () => Promise<unknown>,
): Promise<number> {
  const query = mock.method(Client.prototype, 'query');
  await call().finally(() => query.mock.restore());
  return query.mock.calls
    .map(each => JSON.stringify(each.arguments))
    .filter(sent => sent.includes(caller.id) || sent.includes(caller.agencyId))
    .length;
}
