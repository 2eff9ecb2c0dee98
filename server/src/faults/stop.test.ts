import assert from 'node:assert/strict';
import { Agent } from 'node:http';
import { test } from 'node:test';
import { aScene } from '@rotalight/dev/testing/calls/scene';
import { startDeployment } from '@rotalight/dev/testing/deployment';
import { eventually } from '@rotalight/dev/testing/eventually';
import { openSocket } from '@rotalight/dev/testing/sockets';
import request from 'supertest';

/** Signals a server while a call waits on a lock, and then lets the call go on. */
async function stopDuringACall(t) {
  const {
    servers: [server],
    pool,
    stop,
  } = await startDeployment(1);
  t.after(stop);
  const { coordinator } = await aScene(server);
  await openSocket(server.url, coordinator.tokens.accessToken);
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });

  const locker = await pool.connect();
  await locker.query('begin; lock table report_forms');
  const answer = coordinator.call('get', '/admin/report-forms', call =>
    call.agent(agent),
  );
  await eventually(async () => {
    const waiting = await pool.query(
      `select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`,
    );
    assert.equal(waiting.rowCount, 1);
  });

  const exitCode = server.stop('SIGTERM');
  await eventually(() => assert.match(server.output(), /Stopping/));
  locker.release(true);
  return { server, agent, answer: await answer, exitCode };
}

test('a stop signal lets a running call finish', async t => {
  const { answer, exitCode } = await stopDuringACall(t);
  assert.deepEqual([answer.status, await exitCode], [200, 0]);
});

test('a kept-alive connection that goes on calling doesn’t hold the stop up', async t => {
  const { server, agent, exitCode } = await stopDuringACall(t);
  const callAgain = () => request(server.url).get('/health').agent(agent);

  await assert.rejects(callAgain().then(callAgain), /ECONN|hang up/);

  assert.equal(await exitCode, 0);
});
