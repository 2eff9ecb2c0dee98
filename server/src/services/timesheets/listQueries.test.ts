import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  aCheckIn,
  anAgency,
  anAssignedShift,
  aShift,
  aWorker,
  today,
} from '@rotalight/dev/testing/builders';
import {
  aPastShift,
  approve,
  reject,
  signFor,
  workingDay,
} from '@rotalight/dev/testing/timesheets';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

/** Every item of a list, fetched one to a page. */
async function readAll(client, path, cursor = '') {
  const { body } = await client.call('get', path, call =>
    call.query({ limit: 1, cursor }),
  );
  const rest = body.nextCursor
    ? await readAll(client, path, body.nextCursor)
    : [];
  return [...body.items, ...rest];
}

async function shiftIdsIn(client, path) {
  return (await readAll(client, path)).map(({ shift }) => shift.id);
}

async function twoPastShifts() {
  const { agency, worker, shift: later } = await aPastShift(server);
  const earlier = await aShift(agency, {
    assigneeId: worker.id,
    ...workingDay('2026-11-02'),
  });
  return { agency, worker, earlier, later };
}

async function twoTimesheets() {
  const { agency, worker, earlier, later } = await twoPastShifts();
  return {
    agency,
    worker,
    earlier: await signFor(worker, earlier),
    later: await signFor(worker, later),
  };
}

test('a shift worked months ago is still to sign, ahead of later ones', async () => {
  const { worker, earlier, later } = await twoPastShifts();
  assert.deepEqual(await shiftIdsIn(worker, '/timesheets/unsigned'), [
    earlier.id,
    later.id,
  ]);
});

test('a shift that has not begun is not to sign', async () => {
  const { worker } = await anAssignedShift(server);
  assert.deepEqual(await readAll(worker, '/timesheets/unsigned'), []);
});

test('a signed shift is no longer to sign', async () => {
  const { worker } = await twoTimesheets();
  assert.deepEqual(await readAll(worker, '/timesheets/unsigned'), []);
});

test('a rejection puts the shift back to sign, with its reason', async () => {
  const { agency, worker, later } = await twoTimesheets();
  await reject(agency, later, 'You left at 16:00.');
  const [{ rejected }] = await readAll(worker, '/timesheets/unsigned');
  assert.equal(rejected.rejectionReason, 'You left at 16:00.');
});

test('a worker’s timesheets come latest first', async () => {
  const { worker, earlier, later } = await twoTimesheets();
  assert.deepEqual(await readAll(worker, '/timesheets'), [later, earlier]);
});

test('a worker can ask for one shift’s timesheet', async () => {
  const { worker, earlier } = await twoTimesheets();
  assert.deepEqual(
    await readAll(worker, `/timesheets?shiftId=${earlier.shiftId}`),
    [earlier],
  );
});

test('a worker sees nobody else’s timesheets', async () => {
  const { agency } = await twoTimesheets();
  assert.deepEqual(await readAll(await aWorker(agency), '/timesheets'), []);
});

test('the agency sees those that wait, oldest first', async () => {
  const { agency, earlier, later } = await twoTimesheets();
  assert.deepEqual(await shiftIdsIn(agency.coordinator, '/admin/timesheets'), [
    earlier.shiftId,
    later.shiftId,
  ]);
});

test('a decided timesheet no longer waits', async () => {
  const { agency, earlier, later } = await twoTimesheets();
  await approve(agency, earlier);
  assert.deepEqual(await shiftIdsIn(agency.coordinator, '/admin/timesheets'), [
    later.shiftId,
  ]);
});

test('the agency sees a timesheet beside its attendance', async () => {
  const { agency, worker, shift } = await anAssignedShift(server);
  await worker.post('/attendance', aCheckIn(shift));
  await signFor(worker, shift);
  const [waiting] = await readAll(agency.coordinator, '/admin/timesheets');
  assert.equal(waiting.shift.attendance.checkInAt, today('08:45'));
});

test('an agency sees no other’s timesheets', async () => {
  await twoTimesheets();
  const { coordinator } = await anAgency(server);
  assert.deepEqual(await readAll(coordinator, '/admin/timesheets'), []);
});
