import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  aCheckIn,
  anAssignedShift,
  aWorker,
  places,
  today,
} from '@rotalight/dev/testing/builders';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();
const noPosition = { lat: null, lng: null, accuracyM: null };

async function checkInWith(details) {
  const { worker, shift } = await anAssignedShift(server);
  const { body } = await worker.post('/attendance', aCheckIn(shift, details));
  return body;
}

test('a check-in on site is inside the fence, with no flag', async () => {
  const { insideFence, flags } = await checkInWith(places.onSite);
  assert.deepEqual({ insideFence, flags }, { insideFence: true, flags: [] });
});

test('a check-in starts the shift', async () => {
  const { worker, shift } = await anAssignedShift(server);
  await worker.post('/attendance', aCheckIn(shift));
  assert.equal(
    (await worker.get(`/shifts/${shift.id}`)).body.status,
    'inProgress',
  );
});

test('a check-in from outside needs a reason', async () => {
  const refusal = await checkInWith({ ...places.farAway, outsideReason: ' ' });
  assert.equal(refusal.code, 'reason_required');
});

test('a check-in from outside with a reason is flagged', async () => {
  const { flags } = await checkInWith({
    ...places.farAway,
    outsideReason: 'Other gate',
  });
  assert.deepEqual(flags, ['outside']);
});

test('a check-in with no position keeps null coordinates, and is flagged', async () => {
  const { checkInLat, flags } = await checkInWith({
    ...noPosition,
    outsideReason: 'Location is off',
  });
  assert.deepEqual(
    { checkInLat, flags },
    { checkInLat: null, flags: ['no_location'] },
  );
});

test('a mocked position is flagged', async () => {
  assert.deepEqual((await checkInWith({ mocked: true })).flags, ['mocked']);
});

test('a check-in before the window is refused', async () => {
  assert.equal(
    (await checkInWith({ at: today('08:29') })).code,
    'outside_window',
  );
});

test('a check-in made in time and sent after the end counts', async () => {
  await server.setTime(today('21:00'));
  assert.equal(
    (await checkInWith({ at: today('08:55') })).checkInAt,
    today('08:55'),
  );
});

test('two check-ins make one record, with the first time', async () => {
  const { worker, shift } = await anAssignedShift(server);
  const first = await worker.post(
    '/attendance',
    aCheckIn(shift, { at: today('08:40') }),
  );
  const second = await worker.post(
    '/attendance',
    aCheckIn(shift, { at: today('08:41') }),
  );
  assert.deepEqual(second.body, first.body);
});

test('two check-ins at once get the same record', async () => {
  const { worker, shift } = await anAssignedShift(server);
  const [one, other] = await Promise.all(
    [1, 2].map(() => worker.post('/attendance', aCheckIn(shift))),
  );
  assert.deepEqual([one.status, one.body], [200, other.body]);
});

test('a phone’s fast clock is corrected, flagged and kept', async () => {
  const { worker, shift } = await anAssignedShift(server);
  await server.setTime(today('09:30'));
  const { body } = await worker.post(
    '/attendance',
    aCheckIn(shift, { at: today('10:55') }),
    { 'X-Device-Time': today('11:30') },
  );
  assert.deepEqual(
    [body.checkInAt, body.checkInDeviceAt, body.flags],
    [today('08:55'), today('10:55'), ['clock']],
  );
});

test('a colleague cannot check in to the shift', async () => {
  const { agency, shift } = await anAssignedShift(server);
  const colleague = await aWorker(agency);
  assert.equal(
    (await colleague.post('/attendance', aCheckIn(shift))).status,
    404,
  );
});

const unheardChanges = {
  cancelled: `status = 'cancelled'`,
  'taken away': `status = 'open', assignee_id = null`,
  moved: `start_at = start_at + interval '1 day', end_at = end_at + interval '1 day'`,
};
for (const [change, columns] of Object.entries(unheardChanges)) {
  test(`a check-in to a shift that was ${change} is stored and flagged`, async () => {
    const { worker, shift } = await anAssignedShift(server);
    await server.query(`update shifts set ${columns} where id = $1`, [
      shift.id,
    ]);
    await worker.post('/attendance', aCheckIn(shift));
    const { body } = await worker.get('/shifts?scope=mine');
    assert.deepEqual(body.items[0].attendance.flags, ['shift_changed']);
  });
}

test('a phone that is a minute fast can check in as its window opens', async () => {
  await server.setTime(today('08:29'));
  const { checkInAt } = await checkInWith({ at: today('08:30') });
  assert.equal(checkInAt, today('08:29'));
});
