import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aBlock } from '@rotalight/dev/testing/availability';
import {
  anAgency,
  aShift,
  aWorker,
  today,
} from '@rotalight/dev/testing/builders';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();
const accept = (worker, shift) => worker.post(`/shifts/${shift.id}/accept`);

async function anOpenShift(terms = {}) {
  const agency = await anAgency(server);
  return {
    agency,
    worker: await aWorker(agency),
    shift: await aShift(agency, terms),
  };
}

test('accepting an open shift assigns it', async () => {
  const { worker, shift } = await anOpenShift();
  const { body } = await accept(worker, shift);
  assert.deepEqual([body.status, body.assigneeId], ['assigned', worker.id]);
});

test('accepting a shift that needs approval requests it', async () => {
  const { worker, shift } = await anOpenShift({ needsApproval: true });
  assert.equal((await accept(worker, shift)).body.status, 'requested');
});

test('the holder can repeat the call', async () => {
  const { worker, shift } = await anOpenShift();
  await accept(worker, shift);
  assert.equal((await accept(worker, shift)).status, 200);
});

test('of twenty who accept at once, one holds the shift', async () => {
  const { agency, shift } = await anOpenShift();
  const workers = await Promise.all(
    Array.from({ length: 20 }, () => aWorker(agency)),
  );
  const answers = await Promise.all(workers.map(each => accept(each, shift)));
  assert.deepEqual(answers.map(answer => answer.status).sort(), [
    200,
    ...Array(19).fill(409),
  ]);
});

test('a shift that overlaps a held one is refused', async () => {
  const { agency, worker, shift } = await anOpenShift({
    startAt: today('12:59'),
  });
  await aShift(agency, { endAt: today('13:00'), assigneeId: worker.id });
  const { status, body } = await accept(worker, shift);
  assert.deepEqual([status, body.code], [422, 'overlaps_shift']);
});

test('a shift that starts as a held one ends is accepted', async () => {
  const { agency, worker, shift } = await anOpenShift({
    startAt: today('13:00'),
  });
  await aShift(agency, { endAt: today('13:00'), assigneeId: worker.id });
  assert.equal((await accept(worker, shift)).status, 200);
});

test('a shift that has ended is no longer available', async () => {
  const { worker, shift } = await anOpenShift();
  await server.setTime(shift.endAt);
  assert.equal((await accept(worker, shift)).body.code, 'shift_taken');
});

test('another agency’s shift is not found', async () => {
  const { shift } = await anOpenShift();
  const outsider = await aWorker(await anAgency(server));
  assert.equal((await accept(outsider, shift)).status, 404);
});

test('a shift that meets an unavailable block is refused', async () => {
  const { worker, shift } = await anOpenShift();
  await aBlock(worker, { startTime: '16:59', endTime: '18:00' });
  const { status, body } = await accept(worker, shift);
  assert.deepEqual([status, body.code], [422, 'unavailable']);
});

test('of overlapping shifts accepted at once, the worker gets one', async () => {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const shifts = await Promise.all([1, 2, 3, 4].map(() => aShift(agency)));
  const answers = await Promise.all(shifts.map(each => accept(worker, each)));
  assert.deepEqual(
    answers.map(answer => answer.status).sort(),
    [200, 422, 422, 422],
  );
});
