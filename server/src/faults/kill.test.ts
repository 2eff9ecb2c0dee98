import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { aCheckIn, aShift, aWrite } from '@rotalight/dev/testing/builders';
import { aScene, withNewWorker } from '@rotalight/dev/testing/calls/scene';
import { latestConversationOf } from '@rotalight/dev/testing/chat';
import { createClient, recordFrom } from '@rotalight/dev/testing/client';
import {
  minutesFromNow,
  startDeployment,
} from '@rotalight/dev/testing/deployment';
import { eventually } from '@rotalight/dev/testing/eventually';
import { aTimesheet } from '@rotalight/dev/testing/timesheets';

const WORKERS = 16;
const KILL_AFTER_WRITES = 20;

let deployment, phones;
const acknowledged = [];

/** A lone worker's outbox. The check-in is so old that its first check is overdue. */
async function aPhone(agency, place) {
  const { worker } = await withNewWorker(agency);
  const shiftFrom = (minutes, terms?) =>
    aShift(agency, {
      assigneeId: worker.id,
      startAt: minutesFromNow(minutes),
      endAt: minutesFromNow(minutes + 240),
      ...terms,
    });
  const worked = await shiftFrom(-24 * 60);
  const current = await shiftFrom(-90, { loneWorker: true });
  const chat = await latestConversationOf(worker);
  const at = minutesFromNow(0);

  const writes = [
    ['attendance', '/attendance', aCheckIn(current, { at: current.startAt })],
    ['timesheets', '/timesheets', aTimesheet(worked, { at })],
    [
      'messages',
      `/conversations/${chat.id}/messages`,
      aWrite({ body: 'Hello', at }),
    ],
    [
      'help',
      `/welfare/${randomUUID()}/respond`,
      aWrite({ response: 'help', at }),
    ],
  ];
  // Each phone starts elsewhere, so that the kill meets every kind of write.
  const start = place % writes.length;
  return {
    worker,
    outbox: [...writes.slice(start), ...writes.slice(0, start)],
  };
}

/** The sweep gives a check-in that has only just arrived some minutes' grace. */
function endGrace(attendanceId) {
  return deployment.pool.query(
    'update attendance set received_at = check_in_at where id = $1',
    [attendanceId],
  );
}

before(async () => {
  deployment = await startDeployment(2);
  const [doomed, survivor] = deployment.servers;
  const agency = await aScene(survivor);
  phones = await Promise.all(
    Array.from({ length: WORKERS }, (_, place) => aPhone(agency, place)),
  );

  async function sendOutbox({ worker, outbox }) {
    const viaDoomed = createClient(doomed.url, {
      user: worker,
      ...worker.tokens,
    });
    for (const [kind, path, body] of outbox) {
      await recordFrom(
        viaDoomed.post(path, body).catch(() => worker.post(path, body)),
      );
      if (kind === 'attendance') await endGrace(body.id);
      acknowledged.push({ kind, id: body.id });
      if (acknowledged.length === KILL_AFTER_WRITES)
        await doomed.stop('SIGKILL');
    }
  }
  await Promise.all(phones.map(sendOutbox));
});
after(() => deployment.stop());

async function sortedIds(statement, values?) {
  const { rows } = await deployment.pool.query(statement, values);
  return rows.map(row => row.id).sort();
}

for (const table of ['attendance', 'timesheets', 'messages']) {
  test(`killing one of two servers neither loses nor doubles ${table}`, async () => {
    const sent = acknowledged.filter(write => write.kind === table);
    assert.equal(sent.length, WORKERS);
    assert.deepEqual(
      await sortedIds(`select id from ${table}`),
      sent.map(write => write.id).sort(),
    );
  });
}

for (const kind of ['help', 'no_response']) {
  test(`killing one of two servers leaves each ${kind} alert raised once`, () =>
    eventually(async () =>
      assert.deepEqual(
        await sortedIds('select user_id as id from alerts where kind = $1', [
          kind,
        ]),
        phones.map(phone => phone.worker.id).sort(),
      ),
    ));
}
