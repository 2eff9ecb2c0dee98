import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  aCheckIn,
  anAgency,
  anAssignedShift,
  aWrite,
  today,
} from '@rotalight/dev/testing/builders';
import { aWatchedShift, sweepAt } from '@rotalight/dev/testing/safety';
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

function checkOutBy(coordinator, attendance) {
  return coordinator.post(`/admin/attendance/${attendance.id}/check-out`, {
    note: 'Her phone died',
  });
}

test('a coordinator’s check-out records who made it and why', async () => {
  const { coordinator, attendance } = await aWatchedShift(server);
  await checkOutBy(coordinator, attendance);
  const { body } = await coordinator.get('/admin/today/shifts?view=flagged');
  const [row] = body.items;
  assert.deepEqual(
    [row.attendance.checkedOutBy, row.checkOutNote],
    [coordinator.id, 'Her phone died'],
  );
});

test('a coordinator’s check-out ends the watch', async () => {
  const { coordinator, attendance, alerts } = await aWatchedShift(server);
  await checkOutBy(coordinator, attendance);
  await sweepAt(server, '20:00');
  assert.deepEqual(await alerts(), []);
});

test('another agency’s coordinator cannot check a worker out', async () => {
  const { attendance } = await aWatchedShift(server);
  const { coordinator } = await anAgency(server);
  assert.equal((await checkOutBy(coordinator, attendance)).status, 404);
});
