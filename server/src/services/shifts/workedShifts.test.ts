import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aSite, aWorker, today } from '@rotalight/dev/testing/builders';
import { aWatchedShift } from '@rotalight/dev/testing/safety';
import { aPastShift, reject, signFor } from '@rotalight/dev/testing/timesheets';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

const change = ({ agency, shift }, terms) =>
  agency.coordinator.patch(`/admin/shifts/${shift.id}`, terms);
const refusalOf = ({ status, body }) => [status, body.code];

test('a running shift can’t become a lone one', async () => {
  const running = await aWatchedShift(server, { loneWorker: false });
  const answer = await change(running, { loneWorker: true });
  assert.deepEqual(refusalOf(answer), [409, 'shift_begun']);
});

test('a running shift can’t move to another site', async () => {
  const running = await aWatchedShift(server);
  const { id: siteId } = await aSite(running.agency);
  assert.deepEqual(refusalOf(await change(running, { siteId })), [
    409,
    'shift_begun',
  ]);
});

test('a running shift can be extended by a form that sends every term', async () => {
  const running = await aWatchedShift(server);
  const { siteId, loneWorker } = running.shift;
  const { body } = await change(running, {
    siteId,
    loneWorker,
    endAt: today('18:00'),
  });
  assert.equal(body.endAt, today('18:00'));
});

test('a check-out and a new end at once both get an answer', async () => {
  for (let round = 0; round < 5; round++) {
    const running = await aWatchedShift(server);
    await Promise.all([
      change(running, { endAt: today('18:00') }),
      running.checkOut('08:45'),
    ]);
  }
  assert.deepEqual(await server.errors(), []);
});

async function aSignedShift() {
  const past = await aPastShift(server);
  return { ...past, timesheet: await signFor(past.worker, past.shift) };
}

async function handOn({ agency, shift }) {
  const { id: assigneeId } = await aWorker(agency);
  return agency.coordinator.post(`/admin/shifts/${shift.id}/assign`, {
    assigneeId,
  });
}

test('a shift that has been signed for can’t be handed on', async () => {
  assert.deepEqual(refusalOf(await handOn(await aSignedShift())), [
    409,
    'shift_signed',
  ]);
});

test('a shift whose timesheet was rejected can be handed on', async () => {
  const signed = await aSignedShift();
  await reject(signed.agency, signed.timesheet);
  assert.equal((await handOn(signed)).status, 200);
});

async function aCompletedShift() {
  const worked = await aWatchedShift(server, { loneWorker: false });
  await server.setTime(today('17:00'));
  await worked.checkOut('17:00');
  return worked;
}

test('a completed shift’s rate can be corrected', async () => {
  const { body } = await change(await aCompletedShift(), { payRate: '15' });
  assert.equal(body.estimatedPay, '120.00');
});

test('a completed shift’s times can’t be changed', async () => {
  const answer = await change(await aCompletedShift(), {
    payRate: '15',
    endAt: today('18:00'),
  });
  assert.deepEqual(refusalOf(answer), [409, 'shift_closed']);
});

test('the holder hears of a new rate even after the end', async () => {
  const signed = await aSignedShift();
  await change(signed, { payRate: '9' });
  const { body } = await signed.worker.get('/notifications');
  assert.deepEqual(
    body.items.map(({ kind }) => kind),
    ['shift_changed'],
  );
});
