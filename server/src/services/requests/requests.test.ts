import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aBlock } from '@rotalight/dev/testing/availability';
import {
  aCheckIn,
  anAgency,
  anAssignedShift,
  aWorker,
} from '@rotalight/dev/testing/builders';
import {
  approveRequest,
  aRequestedShift,
  aShiftToRelease,
  declineRequest,
} from '@rotalight/dev/testing/requests';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

const seenBy = async (worker, shift) =>
  (await worker.get(`/shifts/${shift.id}`)).body;
const cancel = (worker, request) =>
  worker.post(`/requests/${request.id}/cancel`);
const declinedOf = async worker =>
  (await worker.get('/shifts?scope=declined')).body.items;
const waitingAt = async ({ coordinator }, kind) =>
  (await coordinator.get(`/admin/requests?kind=${kind}`)).body.items;

test('the agency sees who is waiting for which shift', async () => {
  const { agency, worker, shift } = await aRequestedShift(server);
  const waiting = await waitingAt(agency, 'take');
  assert.deepEqual(
    waiting.map(each => [each.worker.id, each.shift.id]),
    [[worker.id, shift.id]],
  );
});

test('a requested shift is held for the requester', async () => {
  const { agency, shift } = await aRequestedShift(server);
  const { body } = await (
    await aWorker(agency)
  ).post(`/shifts/${shift.id}/accept`);
  assert.equal(body.code, 'shift_taken');
});

test('a requested shift can’t be assigned over the requester’s head', async () => {
  const { agency, shift } = await aRequestedShift(server);
  const { body } = await agency.coordinator.post(
    `/admin/shifts/${shift.id}/assign`,
    { assigneeId: (await aWorker(agency)).id },
  );
  assert.equal(body.code, 'shift_requested');
});

test('an approved request assigns the shift', async () => {
  const { agency, worker, shift } = await aRequestedShift(server);
  await approveRequest(agency, shift.request);
  assert.equal((await seenBy(worker, shift)).status, 'assigned');
});

test('a request can’t be approved once the worker is unavailable', async () => {
  const { agency, worker, shift } = await aRequestedShift(server);
  await aBlock(worker);
  assert.equal(
    (await approveRequest(agency, shift.request)).body.code,
    'unavailable',
  );
});

test('the worker hears the decision and its reason', async () => {
  const { agency, worker, shift } = await aRequestedShift(server);
  await declineRequest(agency, shift.request, 'No induction.');
  const [{ kind, reason }] = (await worker.get('/notifications')).body.items;
  assert.deepEqual([kind, reason], ['request_rejected', 'No induction.']);
});

test('a declined request keeps its reason, and hides who got the shift', async () => {
  const { agency, worker, shift } = await aRequestedShift(server);
  await declineRequest(agency, shift.request, 'No induction.');
  const other = await aWorker(agency);
  await other.post(`/shifts/${shift.id}/accept`);

  const seen = await seenBy(worker, shift);
  assert.equal(seen.request.reviewerNote, 'No induction.');
  assert.doesNotMatch(JSON.stringify(seen), new RegExp(other.id));
});

test('a declined shift is listed until it is over', async () => {
  const { agency, worker, shift } = await aRequestedShift(server);
  await declineRequest(agency, shift.request);
  assert.equal((await declinedOf(worker)).length, 1);
  await server.setTime(shift.endAt);
  assert.deepEqual(await declinedOf(worker), []);
});

test('asking again takes a shift off the declined list', async () => {
  const { agency, worker, shift } = await aRequestedShift(server);
  await declineRequest(agency, shift.request);
  await worker.post(`/shifts/${shift.id}/accept`);
  assert.deepEqual(await declinedOf(worker), []);
});

test('a cancelled request opens the shift again', async () => {
  const { worker, shift } = await aRequestedShift(server);
  await cancel(worker, shift.request);
  assert.equal((await seenBy(worker, shift)).status, 'open');
});

test('a late repeat of a cancellation leaves the next holder alone', async () => {
  const { agency, worker, shift } = await aRequestedShift(server);
  const other = await aWorker(agency);
  await cancel(worker, shift.request);
  await other.post(`/shifts/${shift.id}/accept`);
  await cancel(worker, shift.request);
  assert.equal((await seenBy(other, shift)).status, 'requested');
});

test('of a cancellation and an approval at once, one stands', async () => {
  const { agency, worker, shift } = await aRequestedShift(server);
  const answers = await Promise.all([
    cancel(worker, shift.request),
    approveRequest(agency, shift.request),
  ]);
  assert.deepEqual(answers.map(answer => answer.status).sort(), [200, 409]);
});

test('a colleague’s request can’t be cancelled', async () => {
  const { agency, shift } = await aRequestedShift(server);
  assert.equal(
    (await cancel(await aWorker(agency), shift.request)).status,
    404,
  );
});

test('another agency’s request can’t be decided', async () => {
  const { shift } = await aRequestedShift(server);
  assert.equal(
    (await approveRequest(await anAgency(server), shift.request)).status,
    404,
  );
});

test('cancelling a shift ends the request for it', async () => {
  const { agency, shift } = await aRequestedShift(server);
  await agency.coordinator.post(`/admin/shifts/${shift.id}/cancel`, {});
  assert.deepEqual(await waitingAt(agency, 'take'), []);
});

test('a release needs a reason', async () => {
  const { worker, shift } = await anAssignedShift(server);
  const { body } = await worker.post(`/shifts/${shift.id}/release`, {
    reason: ' ',
  });
  assert.equal(body.fields.reason, 'Give a reason.');
});

test('a shift stays assigned while its release waits', async () => {
  const { shift } = await aShiftToRelease(server);
  assert.deepEqual(
    [shift.status, shift.request.status],
    ['assigned', 'pending'],
  );
});

test('asking twice to be released makes one request', async () => {
  const { agency, worker, shift } = await aShiftToRelease(server);
  await worker.post(`/shifts/${shift.id}/release`, { reason: 'Again' });
  assert.equal((await waitingAt(agency, 'release')).length, 1);
});

test('an approved release opens the shift', async () => {
  const { agency, worker, shift } = await aShiftToRelease(server);
  await approveRequest(agency, shift.request);
  assert.equal((await seenBy(worker, shift)).status, 'open');
});

test('a declined release leaves the shift assigned', async () => {
  const { agency, worker, shift } = await aShiftToRelease(server);
  await declineRequest(agency, shift.request);
  assert.equal((await seenBy(worker, shift)).status, 'assigned');
});

test('checking in ends a waiting release', async () => {
  const { agency, worker, shift } = await aShiftToRelease(server);
  await worker.post('/attendance', aCheckIn(shift));
  assert.deepEqual(await waitingAt(agency, 'release'), []);
});

test('a declined worker can’t read the notes of what is now a colleague’s shift', async () => {
  const { agency, worker, shift } = await aRequestedShift(server);
  const path = `/shifts/${shift.id}`;
  await declineRequest(agency, shift.request);
  const { id: assigneeId } = await aWorker(agency);
  await agency.coordinator.post(`/admin${path}/assign`, { assigneeId });
  await agency.coordinator.patch(`/admin${path}`, { notes: 'Door code 4711' });
  const detail = await worker.get(path);
  const list = await worker.get('/shifts?scope=declined');
  assert.deepEqual([detail.body.notes, list.body.items[0].notes], ['', '']);
});

test('a repeated decision gets the stored request', async () => {
  const { agency, shift } = await aRequestedShift(server);
  const first = await approveRequest(agency, shift.request);
  assert.deepEqual(
    (await approveRequest(agency, shift.request)).body,
    first.body,
  );
});
