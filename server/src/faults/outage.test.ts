import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { aShift } from '@rotalight/dev/testing/builders';
import { aScene } from '@rotalight/dev/testing/calls/scene';
import {
  minutesFromNow,
  POOL_SIZE,
  startDeployment,
} from '@rotalight/dev/testing/deployment';
import { eventually } from '@rotalight/dev/testing/eventually';
import { aNewsItem } from '@rotalight/dev/testing/news';
import { nextEvent, openSocket } from '@rotalight/dev/testing/sockets';
import request from 'supertest';

let first, second, proxy, pool, stop;
before(async () => {
  ({
    servers: [first, second],
    proxy,
    pool,
    stop,
  } = await startDeployment(2));
  await untilListening(2);
});
after(() => stop());

function untilConnections(count, condition) {
  return eventually(async () => {
    const { rowCount } = await pool.query(
      `select from pg_stat_activity where datname = current_database() and ${condition}`,
    );
    assert.equal(rowCount, count);
  });
}

/** Each server listens for the other's events on one connection. */
function untilListening(serverCount) {
  return untilConnections(serverCount, `query like 'LISTEN%'`);
}

async function duringAnOutage(work) {
  proxy.cut();
  try {
    await untilListening(0);
    return await work();
  } finally {
    proxy.restore();
    await untilListening(2);
  }
}

test('a call answers 503 during an outage, and works after it', async () => {
  const { coordinator } = await aScene(first);
  const during = await duringAnOutage(() => coordinator.get('/admin/sites'));
  const afterwards = await coordinator.get('/admin/sites');
  assert.deepEqual([during.status, afterwards.status], [503, 200]);
});

test('a call whose transaction is cut answers 503', async () => {
  const { coordinator, worker } = await aScene(first);
  const locker = await pool.connect();
  await locker.query('begin');
  await locker.query('select from users where id = $1 for update', [worker.id]);
  const call = coordinator.patch(`/admin/staff/${worker.id}`, {
    status: 'suspended',
  });
  await untilConnections(1, `wait_event_type = 'Lock'`);

  const { status } = await duringAnOutage(() => call);

  locker.release(true);
  assert.equal(status, 503);
});

test('more outages than the pool has connections use none of them up', async () => {
  const health = () => request(first.url).get('/health');
  for (let outage = 0; outage <= POOL_SIZE; outage++)
    await duringAnOutage(health);
  assert.equal((await health()).status, 204);
});

test('a socket that may have missed events is made to reconnect', async () => {
  const { coordinator } = await aScene(first);
  const socket = await openSocket(second.url, coordinator.tokens.accessToken);
  const reason = nextEvent(socket, 'disconnect');

  await duringAnOutage(() => undefined);

  assert.equal(await reason, 'transport close');
});

test('events cross between servers after an outage', async () => {
  const { coordinator, worker } = await aScene(first);
  await duringAnOutage(() => undefined);
  const socket = await openSocket(second.url, worker.tokens.accessToken);
  const heard = nextEvent(socket, 'news.published');

  const { id } = await aNewsItem({ coordinator });

  assert.equal((await heard).id, id);
});

test('an alert that falls due in an outage is raised and mailed after it', async () => {
  const agency = await aScene(first);
  const shift = await aShift(agency, {
    assigneeId: agency.worker.id,
    loneWorker: true,
    startAt: minutesFromNow(60),
    endAt: minutesFromNow(240),
  });

  await duringAnOutage(() =>
    pool.query('update shifts set start_at = $2 where id = $1', [
      shift.id,
      minutesFromNow(-60),
    ]),
  );

  await eventually(() =>
    assert.match(
      first.mailsTo(agency.coordinator.email).at(-1).subject,
      /^Safety alert/,
    ),
  );
});

test('a server stops cleanly after an outage, and during one', async () => {
  await duringAnOutage(() => undefined);
  const afterwards = await first.stop();
  proxy.cut();
  assert.deepEqual([afterwards, await second.stop()], [0, 0]);
});
