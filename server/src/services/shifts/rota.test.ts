import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aBlock } from '@rotalight/dev/testing/availability';
import {
  anAgency,
  anAssignedShift,
  aShift,
  aWorker,
  today,
} from '@rotalight/dev/testing/builders';
import { aVerifiedDocument } from '@rotalight/dev/testing/profile';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function aVacancy(terms = {}) {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const { id } = await aShift(agency, terms);
  async function candidates(search = '') {
    const path = `/admin/shifts/${id}/candidates?search=${search}`;
    return (await agency.coordinator.get(path)).body.items;
  }
  return { agency, worker, candidates };
}

test('the rota names who holds each of the agency’s shifts', async () => {
  await anAssignedShift(server);
  const { agency } = await anAssignedShift(server);
  const { body } = await agency.coordinator.get('/admin/shifts');
  assert.deepEqual(
    body.items.map(shift => shift.assignee.lastName),
    ['Silva'],
  );
});

test('a day counts its shifts and its unfilled ones, but no cancelled one', async () => {
  const { agency } = await anAssignedShift(server);
  const { coordinator } = agency;
  await aShift(agency);
  await coordinator.post(
    `/admin/shifts/${(await aShift(agency)).id}/cancel`,
    {},
  );
  const { body } = await coordinator.get(
    '/admin/shifts/days?from=2027-03-01&to=2027-03-07',
  );
  assert.deepEqual(body.items, [
    { date: '2027-03-01', shifts: 2, unfilled: 1 },
  ]);
});

test('a shift just before the first day is not counted', async () => {
  const agency = await anAgency(server);
  await aShift(agency, { startAt: today('23:15'), endAt: today('23:55') });
  const { body } = await agency.coordinator.get(
    '/admin/shifts/days?from=2027-03-02&to=2027-03-08',
  );
  assert.deepEqual(body.items, []);
});

test('a candidate on another shift is blocked', async () => {
  const { agency, worker, candidates } = await aVacancy();
  await aShift(agency, { assigneeId: worker.id });
  assert.equal((await candidates())[0].blockedReason, 'overlaps_shift');
});

test('an unavailable candidate is blocked', async () => {
  const { worker, candidates } = await aVacancy();
  await aBlock(worker);
  assert.equal((await candidates())[0].blockedReason, 'unavailable');
});

test('a candidate with too little rest is free, with a warning', async () => {
  const { agency, worker, candidates } = await aVacancy();
  await aShift(agency, {
    assigneeId: worker.id,
    startAt: today('01:00'),
    endAt: today('07:00'),
  });
  const [{ blockedReason, shortRestMin }] = await candidates();
  assert.deepEqual([blockedReason, shortRestMin], [null, 120]);
});

test('right to work is judged on the day of the shift', async () => {
  const { agency, worker, candidates } = await aVacancy({
    startAt: '2027-03-05T09:00:00Z',
    endAt: '2027-03-05T17:00:00Z',
  });
  await aVerifiedDocument(agency, worker, { expiresOn: '2027-03-04' });
  assert.equal((await candidates())[0].hasRightToWorkLapsed, true);
});

test('a suspended worker is no candidate', async () => {
  const { agency, worker, candidates } = await aVacancy();
  await agency.coordinator.patch(`/admin/staff/${worker.id}`, {
    status: 'suspended',
  });
  assert.deepEqual(await candidates(), []);
});

test('candidates are found by part of their name', async () => {
  const { agency, candidates } = await aVacancy();
  const { id } = await aWorker(agency, { lastName: 'Okafor' });
  assert.deepEqual(
    (await candidates('KAF')).map(each => each.id),
    [id],
  );
});
