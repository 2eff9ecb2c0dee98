import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aBlock } from '@rotalight/dev/testing/availability';
import {
  aCheckIn,
  anAgency,
  anAssignedShift,
  aShift,
  aWorker,
  today,
} from '@rotalight/dev/testing/builders';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

const assign = ({ coordinator }, shift, assigneeId) =>
  coordinator.post(`/admin/shifts/${shift.id}/assign`, { assigneeId });
const change = ({ coordinator }, shift, terms) =>
  coordinator.patch(`/admin/shifts/${shift.id}`, terms);
const cancel = ({ coordinator }, shift, reason) =>
  coordinator.post(`/admin/shifts/${shift.id}/cancel`, { reason });

async function heardBy(worker) {
  const { body } = await worker.get('/notifications');
  return body.items.map(notification => notification.kind).sort();
}

test('handing a shift on tells both workers', async () => {
  const { agency, worker, shift } = await anAssignedShift(server);
  const other = await aWorker(agency);
  await assign(agency, shift, other.id);
  assert.deepEqual(
    [await heardBy(worker), await heardBy(other)],
    [['shift_assigned', 'shift_cancelled'], ['shift_assigned']],
  );
});

test('a shift assigned to nobody is open again', async () => {
  const { agency, shift } = await anAssignedShift(server);
  assert.equal((await assign(agency, shift, null)).body.status, 'open');
});

test('a worker can’t be assigned two shifts at once', async () => {
  const { agency, worker } = await anAssignedShift(server);
  const { body } = await assign(agency, await aShift(agency), worker.id);
  assert.equal(body.code, 'overlaps_shift');
});

test('an unavailable worker can’t be assigned', async () => {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  await aBlock(worker);
  const { body } = await assign(agency, await aShift(agency), worker.id);
  assert.equal(body.code, 'unavailable');
});

test('a suspended worker can’t be assigned', async () => {
  const agency = await anAgency(server);
  const { id } = await aWorker(agency);
  await agency.coordinator.patch(`/admin/staff/${id}`, { status: 'suspended' });
  const { body } = await assign(agency, await aShift(agency), id);
  assert.equal(body.code, 'worker_suspended');
});

test('swapping two overlapping shifts at once is refused, with no deadlock', async () => {
  const { agency, worker, shift } = await anAssignedShift(server);
  const other = await aWorker(agency);
  const theirs = await aShift(agency, { assigneeId: other.id });
  const answers = await Promise.all([
    assign(agency, shift, other.id),
    assign(agency, theirs, worker.id),
  ]);
  assert.deepEqual(
    answers.map(answer => answer.status),
    [422, 422],
  );
});

test('a shift that has begun can’t be handed on', async () => {
  const { agency, worker, shift } = await anAssignedShift(server);
  await worker.post('/attendance', aCheckIn(shift));
  assert.equal((await assign(agency, shift, null)).body.code, 'shift_begun');
});

test('a change leaves the other terms as they were', async () => {
  const { agency, shift } = await anAssignedShift(server, {
    breakMin: 30,
    loneWorker: true,
    notes: 'Side door',
  });
  const { body } = await change(agency, shift, { role: 'Porter' });
  assert.deepEqual(body, { ...shift, role: 'Porter' });
});

test('the holder hears of a change', async () => {
  const { agency, worker, shift } = await anAssignedShift(server);
  await change(agency, shift, { endAt: today('18:00') });
  assert.deepEqual(await heardBy(worker), ['shift_assigned', 'shift_changed']);
});

test('the holder hears nothing of a change that changes nothing', async () => {
  const { agency, worker, shift } = await anAssignedShift(server);
  await change(agency, shift, { payRate: '12,5' });
  assert.deepEqual(await heardBy(worker), ['shift_assigned']);
});

test('a shift can’t be moved onto another of its holder’s', async () => {
  const { agency, worker, shift } = await anAssignedShift(server);
  await aShift(agency, {
    assigneeId: worker.id,
    startAt: today('17:00'),
    endAt: today('20:00'),
  });
  const { body } = await change(agency, shift, { endAt: today('17:01') });
  assert.equal(body.code, 'overlaps_shift');
});

test('a shift can’t be moved to when its holder is unavailable', async () => {
  const { agency, worker, shift } = await anAssignedShift(server);
  await aBlock(worker, { startTime: '17:00', endTime: '20:00' });
  const { body } = await change(agency, shift, { endAt: today('18:00') });
  assert.equal(body.code, 'unavailable');
});

test('a new start must still come before the end', async () => {
  const { agency, shift } = await anAssignedShift(server);
  const { body } = await change(agency, shift, { startAt: today('18:00') });
  assert.match(body.fields.endAt, /after the start/);
});

test('the holder hears why a shift is cancelled', async () => {
  const { agency, worker, shift } = await anAssignedShift(server);
  await cancel(agency, shift, 'The site is shut.');
  const { body } = await worker.get('/notifications');
  assert.equal(
    body.items.find(({ kind }) => kind === 'shift_cancelled').reason,
    'The site is shut.',
  );
});

test('a cancelled shift can’t be changed', async () => {
  const { agency, shift } = await anAssignedShift(server);
  await cancel(agency, shift);
  assert.equal(
    (await change(agency, shift, { role: 'Porter' })).body.code,
    'shift_closed',
  );
});

test('another agency’s shift can’t be edited', async () => {
  const { shift } = await anAssignedShift(server);
  assert.equal((await cancel(await anAgency(server), shift)).status, 404);
});
