import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@rotalight/core/time/dates';
import {
  anAgency,
  aShift,
  aSite,
  aWorker,
} from '@rotalight/dev/testing/builders';
import { recordFrom } from '@rotalight/dev/testing/client';
import { nextEvent, openSocket } from '@rotalight/dev/testing/sockets';
import { countStatements } from '@rotalight/dev/testing/statements';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

/** One call gives each of the workers a shift, a day after the last. */
function importRota({ coordinator }, site, workers) {
  const rows = workers.map(
    ({ email }, day) =>
      `${site.name},Porter,${addDays('2027-04-01', day)},09:00,17:00,12.50,${email}`,
  );
  const csv = ['site,role,date,start,end,rate,worker', ...rows].join('\n');
  return recordFrom(
    coordinator.post('/admin/imports/shifts', csv, {
      'Content-Type': 'text/csv',
    }),
  );
}

test('a worker on another server hears of their notification', async () => {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const socket = await openSocket(
    await server.startAnother(),
    worker.tokens.accessToken,
  );
  const heard = nextEvent(socket, 'notification.new');
  const shift = await aShift(agency, { assigneeId: worker.id });
  assert.equal((await heard).recordId, shift.id);
});

test('of notifications sent together, a worker hears only their own', async () => {
  const agency = await anAgency(server);
  const [colleague, worker] = [await aWorker(agency), await aWorker(agency)];
  const socket = await openSocket(server.url, worker.tokens.accessToken);
  const heard = nextEvent(socket, 'notification.new');
  await importRota(agency, await aSite(agency), [colleague, worker]);
  assert.equal((await heard).userId, worker.id);
});

test('ten notifications take no more statements than one', async () => {
  async function statementsFor(count) {
    const agency = await anAgency(server);
    const [site, worker] = [await aSite(agency), await aWorker(agency)];
    return countStatements(worker, () =>
      importRota(agency, site, Array(count).fill(worker)),
    );
  }
  assert.equal(await statementsFor(10), await statementsFor(1));
});
