import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  anAgency,
  aShift,
  aWrite,
  places,
  today,
} from '@rotalight/dev/testing/builders';
import {
  aCheckpoint,
  aLoneShift,
  aWatchedShift,
} from '@rotalight/dev/testing/safety';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

const list = async ({ coordinator }, query) =>
  (await coordinator.get(`/admin/today/shifts?view=${query}`)).body;

test('a worker on shift is listed with their checkpoint progress', async () => {
  const { agency, worker, shift } = await aWatchedShift(server);
  const { code } = await aCheckpoint(agency, shift.siteId);
  await aCheckpoint(agency, shift.siteId, 'Loading bay');
  await worker.post('/attendance/scan', aWrite({ shiftId: shift.id, code }));
  const { items } = await list(agency, 'onShift');
  assert.deepEqual(items[0].checkpoints, { scanned: 1, total: 2 });
});

test('a worker is late once their shift has started', async () => {
  const { agency, worker } = await aLoneShift(server);
  assert.deepEqual((await list(agency, 'late')).items, []);
  await server.setTime(today('09:01'));
  assert.equal((await list(agency, 'late')).items[0].worker.id, worker.id);
});

test('a flagged check-in is listed with its reason', async () => {
  const { agency, checkIn } = await aLoneShift(server);
  await checkIn({ ...places.farAway, outsideReason: 'Other gate' });
  const { items } = await list(agency, 'flagged');
  assert.equal(items[0].attendance.outsideReason, 'Other gate');
});

test('unfilled shifts page by start', async () => {
  const agency = await anAgency(server);
  const later = await aShift(agency, { startAt: today('12:00') });
  await aShift(agency, { siteId: later.siteId });
  const { nextCursor } = await list(agency, 'unfilled&limit=1');
  const { items } = await list(agency, `unfilled&cursor=${nextCursor}`);
  assert.deepEqual(
    items.map(shift => shift.id),
    [later.id],
  );
});

test('the counts are of the coordinator’s own agency', async () => {
  await aWatchedShift(server);
  const { coordinator } = await aWatchedShift(server);
  const { body } = await coordinator.get('/admin/today');
  assert.deepEqual(body.counts, {
    onShift: 1,
    late: 0,
    flagged: 0,
    unfilled: 0,
  });
});

test('a lone worker with no phone number is named', async () => {
  const { coordinator, worker } = await aLoneShift(server);
  const { body } = await coordinator.get('/admin/today');
  assert.deepEqual(
    body.loneWorkersWithoutPhone.map(({ id }) => id),
    [worker.id],
  );
});
