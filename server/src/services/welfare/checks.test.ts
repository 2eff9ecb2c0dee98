import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aWorker, aWrite, today } from '@rotalight/dev/testing/builders';
import {
  aLoneShift,
  aWatchedShift,
  sweepAt,
} from '@rotalight/dev/testing/safety';
import { nextEvent, openSocket } from '@rotalight/dev/testing/sockets';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

const statusesOf = async lone =>
  (await lone.checks()).map(check => check.status);

const unansweredAt = {
  '09:44': [],
  '09:45': ['due'],
  '09:54': ['due'],
  '09:55': ['missed'],
  '09:59': ['missed'],
  '10:00': ['escalated'],
};
for (const [time, statuses] of Object.entries(unansweredAt)) {
  test(`at ${time} an unanswered 09:45 check is ${statuses[0] ?? 'not listed'}`, async () => {
    const lone = await aWatchedShift(server);
    await sweepAt(server, time);
    assert.deepEqual(await statusesOf(lone), statuses);
  });
}

test('the worker hears on the socket when a check falls due', async () => {
  const lone = await aLoneShift(server);
  await lone.checkIn({ welfareIntervalMin: 1 });
  const socket = await openSocket(server.url, lone.worker.tokens.accessToken);
  const heard = nextEvent(socket, 'welfare.due');
  await server.passMinutes(1);
  assert.equal((await heard).dueAt, today('08:46'));
});

test('an answered check never escalates', async () => {
  const lone = await aWatchedShift(server);
  await sweepAt(server, '09:56');
  await lone.answer(1, '09:56');
  await sweepAt(server, '10:30');
  assert.deepEqual(await statusesOf(lone), ['answered']);
});

test('an answer from a phone that is a minute fast counts', async () => {
  const lone = await aWatchedShift(server);
  await server.setTime(today('09:44'));
  assert.equal((await lone.answer(1, '09:45')).body.status, 'answered');
});

test('a check cannot be answered ahead of its time', async () => {
  const lone = await aWatchedShift(server);
  assert.equal((await lone.answer(1, '08:45')).status, 404);
});

test('a colleague cannot answer a worker’s check', async () => {
  const lone = await aWatchedShift(server);
  const colleague = await aWorker(lone.agency);
  await sweepAt(server, '09:45');
  const [{ id }] = await lone.checks();
  const { status } = await colleague.post(
    `/welfare/${id}/respond`,
    aWrite({ response: 'ok' }),
  );
  assert.equal(status, 404);
});

test('a running shift keeps the interval that it began with', async () => {
  const lone = await aWatchedShift(server);
  await lone.coordinator.patch('/admin/config', { welfareIntervalMin: 10 });
  await sweepAt(server, '09:45');
  assert.deepEqual(await statusesOf(lone), ['due']);
});

test('a queued check-in keeps the interval that its phone began with', async () => {
  const lone = await aLoneShift(server);
  await lone.coordinator.patch('/admin/config', { welfareIntervalMin: 10 });
  const attendance = await lone.checkIn({ welfareIntervalMin: 60 });
  assert.equal(attendance.welfareIntervalMin, 60);
});

for (const [seconds, status] of [
  [29, 'missed'],
  [30, 'escalated'],
]) {
  test(`${seconds} s after a late check-in arrives, its overdue check is ${status}`, async () => {
    const lone = await aLoneShift(server);
    await server.setTime(today('10:30'));
    await lone.checkIn();
    await server.setTime(`2027-03-01T10:30:${seconds}Z`);
    await server.sweep();
    assert.deepEqual(await statusesOf(lone), [status]);
  });
}

async function aShiftSentLater() {
  const lone = await aLoneShift(server, { endAt: today('11:00') });
  await server.setTime(today('20:00'));
  await lone.checkIn();
  await server.sweep();
  await lone.answer(1, '09:46');
  await lone.answer(2, '10:46');
  await lone.checkOut('11:00');
  await sweepAt(server, '21:00');
  return lone;
}

test('a whole shift worked offline and sent later raises no no_response', async () => {
  const lone = await aShiftSentLater();
  assert.deepEqual(await lone.alerts('no_response'), []);
});

test('a shift sent later keeps no check from after its check-out', async () => {
  const lone = await aShiftSentLater();
  assert.deepEqual(await statusesOf(lone), ['answered', 'answered']);
});

test('a check-out answers a check that has not escalated, and no other', async () => {
  const lone = await aWatchedShift(server);
  await sweepAt(server, '10:58');
  await lone.checkOut('10:58');
  await sweepAt(server, '13:00');
  assert.deepEqual(await statusesOf(lone), ['escalated', 'answered']);
});

test('checks stop falling due 12 hours after the shift’s end', async () => {
  const lone = await aWatchedShift(server, { endAt: today('10:00') });
  await sweepAt(server, '23:59');
  assert.equal((await lone.checks()).at(-1).dueAt, today('21:45'));
});

const endNothing = {
  'a cancelled shift': ({ shift }) =>
    server.query(`update shifts set status = 'cancelled' where id = $1`, [
      shift.id,
    ]),
  'a module switched off': ({ coordinator }) =>
    coordinator.patch('/admin/config', { enabledModules: [] }),
  'a suspension': ({ coordinator, worker }) =>
    coordinator.patch(`/admin/staff/${worker.id}`, { status: 'suspended' }),
};
for (const [change, make] of Object.entries(endNothing)) {
  test(`${change} does not end the watch`, async () => {
    const lone = await aWatchedShift(server);
    await make(lone);
    await sweepAt(server, '10:00');
    assert.equal((await lone.alerts('no_response')).length, 1);
  });
}

test('a check-in to a shift that was taken away is watched', async () => {
  const lone = await aLoneShift(server);
  await server.query(
    `update shifts set status = 'open', assignee_id = null where id = $1`,
    [lone.shift.id],
  );
  await lone.checkIn();
  await sweepAt(server, '10:00');
  assert.equal((await lone.alerts('no_response')).length, 1);
});

test('a late “I’m OK” shows with its own time, and leaves the alert open', async () => {
  const lone = await aWatchedShift(server);
  await sweepAt(server, '10:20');
  await lone.answer(1, '09:47');
  const [{ okAt, acknowledgedAt }] = await lone.alerts();
  assert.deepEqual([okAt, acknowledgedAt], [today('09:47'), null]);
});

test('the checks of a colleague’s shift are a 404', async () => {
  const { agency, shift } = await aWatchedShift(server);
  const colleague = await aWorker(agency);
  assert.equal(
    (await colleague.get(`/welfare?shiftId=${shift.id}`)).status,
    404,
  );
});
