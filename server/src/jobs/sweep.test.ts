import assert from 'node:assert/strict';
import { test } from 'node:test';
import { databaseUrl } from '@rotalight/dev/databases';
import { today } from '@rotalight/dev/testing/builders';
import { eventually } from '@rotalight/dev/testing/eventually';
import { aWatchedShift, sweepAt } from '@rotalight/dev/testing/safety';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';
import { Server } from 'socket.io';
import { createDatabase } from '../database/database';
import { createPool } from '../database/pool';
import { createLive } from '../sockets/live';
import { startSweep } from './sweep';

const server = useTestServer();

/** A sweep that starts at 10:00. The test server's own, at 08:45, sees nothing due. */
async function startLaterSweep(t, database = { isDown: false }) {
  const errors = [];
  const log = { info() {}, error: message => errors.push(message) };
  const [{ name }] = await server.query('select current_database() as name');
  const pool = createPool(databaseUrl(name), 2, log);
  const connect = () =>
    database.isDown ? Promise.reject(new Error('It is down.')) : pool.connect();
  const sweep = startSweep({
    log,
    db: createDatabase({ connect }),
    clock: { now: () => new Date(today('10:00')) },
    live: createLive(new Server()),
    mailQueue: { async add() {} },
    settings: {},
  });
  t.after(() => sweep.stop().then(() => pool.end()));
  return { ...sweep, errors };
}

test('two servers raise and mail an alert once', async () => {
  const lone = await aWatchedShift(server);
  await server.startAnother();
  await sweepAt(server, '10:00');
  assert.equal((await lone.alerts()).length, 1);
  assert.equal((await lone.alertMails()).length, 1);
});

test('an alert that fell due while no server ran is raised on start', async t => {
  const lone = await aWatchedShift(server);
  await startLaterSweep(t);
  await eventually(async () => assert.equal((await lone.alerts()).length, 1));
});

test('the sweep carries on by itself after a database outage', async t => {
  const lone = await aWatchedShift(server);
  const database = { isDown: true };
  const sweep = await startLaterSweep(t, database);
  await sweep.runNow();

  database.isDown = false;

  await eventually(async () => assert.equal((await lone.alerts()).length, 1));
});

test('an outage is logged once for each step, however long it lasts', async t => {
  const sweep = await startLaterSweep(t, { isDown: true });
  await sweep.runNow();
  await sweep.runNow();
  assert.equal(
    sweep.errors.filter(error => error.includes('escalate')).length,
    1,
  );
});
