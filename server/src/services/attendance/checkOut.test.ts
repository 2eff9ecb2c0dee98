import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  aCheckIn,
  anAssignedShift,
  aWrite,
  today,
} from '@rotalight/dev/testing/builders';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function checkOutAt(time, { worker, shift }) {
  await server.setTime(today(time));
  const { body } = await worker.post(
    '/attendance/check-out',
    aWrite({ shiftId: shift.id, at: today(time) }),
  );
  return body;
}

async function aRunningShift() {
  const { worker, shift } = await anAssignedShift(server);
  await worker.post('/attendance', aCheckIn(shift));
  return { worker, shift };
}

test('a check-out completes the shift', async () => {
  const { worker, shift } = await aRunningShift();
  await checkOutAt('17:02', { worker, shift });
  assert.equal(
    (await worker.get(`/shifts/${shift.id}`)).body.status,
    'completed',
  );
});

test('a second check-out keeps the first time', async () => {
  const running = await aRunningShift();
  await checkOutAt('17:02', running);
  assert.equal((await checkOutAt('18:00', running)).checkOutAt, today('17:02'));
});

test('a check-out with no check-in is refused', async () => {
  const refusal = await checkOutAt('17:02', await anAssignedShift(server));
  assert.equal(refusal.code, 'not_checked_in');
});
