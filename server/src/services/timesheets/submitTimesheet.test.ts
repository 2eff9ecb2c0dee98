import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aShift, aWorker, today } from '@rotalight/dev/testing/builders';
import {
  aPastShift,
  approve,
  aTimesheet,
  reject,
  signFor,
} from '@rotalight/dev/testing/timesheets';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function listed(worker) {
  const { items } = (await worker.get('/timesheets')).body;
  return items.map(({ id, status }) => [id, status]);
}

test('a timesheet is submitted with its hours and estimated pay', async () => {
  const { worker, shift } = await aPastShift(server);
  const { status, hours, estimatedPay } = await signFor(worker, shift, {
    startAt: '2027-02-27T22:00:00Z',
    endAt: '2027-02-28T06:15:00Z',
    breakMin: 30,
  });
  assert.deepEqual(
    [status, hours, estimatedPay],
    ['submitted', '7.75', '96.88'],
  );
});

test('a break of more than half the time is refused by its field', async () => {
  const { worker, shift } = await aPastShift(server);
  const { body } = await worker.post(
    '/timesheets',
    aTimesheet(shift, { breakMin: 241 }),
  );
  assert.deepEqual(body.fields, {
    breakMin: 'A break can take half of the time at most.',
  });
});

test('one write sent five times at once succeeds each time, and is stored once', async () => {
  const { worker, shift } = await aPastShift(server);
  const write = aTimesheet(shift);
  await Promise.all([1, 2, 3, 4, 5].map(() => signFor(worker, shift, write)));
  assert.deepEqual(await listed(worker), [[write.id, 'submitted']]);
});

test('a submitted timesheet can’t be replaced', async () => {
  const { worker, shift } = await aPastShift(server);
  await signFor(worker, shift);
  const { status, body } = await worker.post('/timesheets', aTimesheet(shift));
  assert.deepEqual([status, body.code], [409, 'already_submitted']);
});

test('an approved timesheet can’t be replaced', async () => {
  const { agency, worker, shift } = await aPastShift(server);
  await approve(agency, await signFor(worker, shift));
  const { body } = await worker.post('/timesheets', aTimesheet(shift));
  assert.equal(body.code, 'already_submitted');
});

test('a correction takes the place of a rejected timesheet', async () => {
  const { agency, worker, shift } = await aPastShift(server);
  await reject(agency, await signFor(worker, shift));
  const correction = await signFor(worker, shift, { breakMin: 30 });
  assert.deepEqual(await listed(worker), [[correction.id, 'submitted']]);
});

test('a correction says that an earlier timesheet was rejected', async () => {
  const { agency, worker, shift } = await aPastShift(server);
  await reject(agency, await signFor(worker, shift));
  assert.ok((await signFor(worker, shift)).flags.includes('rejected_before'));
});

test('a late repeat of a rejected timesheet leaves it rejected', async () => {
  const { agency, worker, shift } = await aPastShift(server);
  const { id } = await signFor(worker, shift);
  await reject(agency, { id });
  await signFor(worker, shift, { id });
  assert.deepEqual(await listed(worker), [[id, 'rejected']]);
});

test('a late repeat of a rejected timesheet leaves its correction alone', async () => {
  const { agency, worker, shift } = await aPastShift(server);
  const { id } = await signFor(worker, shift);
  await reject(agency, { id });
  const correction = await signFor(worker, shift);
  await signFor(worker, shift, { id });
  assert.deepEqual(await listed(worker), [[correction.id, 'submitted']]);
});

test('somebody else’s shift is not found', async () => {
  const { agency, shift } = await aPastShift(server);
  const other = await aWorker(agency);
  assert.equal(
    (await other.post('/timesheets', aTimesheet(shift))).status,
    404,
  );
});

test('a shift that was only requested takes no timesheet', async () => {
  const { agency, worker } = await aPastShift(server);
  const shift = await aShift(agency, { needsApproval: true });
  await worker.post(`/shifts/${shift.id}/accept`);
  assert.equal(
    (await worker.post('/timesheets', aTimesheet(shift))).status,
    404,
  );
});

test('the id of somebody else’s timesheet doesn’t give their record', async () => {
  const { agency, worker, shift } = await aPastShift(server);
  const { id } = await signFor(worker, shift);
  const other = await aWorker(agency);
  const own = await aShift(agency, { assigneeId: other.id });
  const { body } = await other.post('/timesheets', aTimesheet(own, { id }));
  assert.equal(body.code, 'id_taken');
});

test('a timesheet for a shift that was since taken away is kept, and flagged', async () => {
  const { worker, shift } = await aPastShift(server);
  await server.query(
    `update shifts set status = 'open', assignee_id = null where id = $1`,
    [shift.id],
  );
  assert.ok((await signFor(worker, shift)).flags.includes('shift_changed'));
});

test('a timesheet with no attendance says so', async () => {
  const { worker, shift } = await aPastShift(server);
  assert.deepEqual((await signFor(worker, shift)).flags, ['no_attendance']);
});

test('a timesheet signed hours before its end is flagged', async () => {
  const { worker, shift } = await aPastShift(server, {
    startAt: today('08:00'),
    endAt: today('16:00'),
  });
  assert.ok((await signFor(worker, shift)).flags.includes('signed_early'));
});

test('a wrong clock corrects when it was signed, and not the times signed for', async () => {
  const { worker, shift } = await aPastShift(server);
  const { body } = await worker.post(
    '/timesheets',
    aTimesheet(shift, { at: today('10:30') }),
    {
      'X-Device-Time': today('10:45'),
    },
  );
  assert.deepEqual(
    [body.submittedAt, body.startAt],
    [today('08:30'), shift.startAt],
  );
  assert.ok(body.flags.includes('clock'));
});

/** The evening shift starts at 17:00, as the day's ends. */
async function aDayAndAnEvening(dayEndsAt) {
  const { agency, worker, shift } = await aPastShift(server);
  const evening = await aShift(agency, {
    assigneeId: worker.id,
    startAt: shift.endAt,
    endAt: '2027-02-28T21:00:00Z',
  });
  const day = await signFor(worker, shift, {
    endAt: `2027-02-28T${dayEndsAt}:00Z`,
  });
  return { agency, day, signEvening: () => signFor(worker, evening) };
}

test('hours that another timesheet claims too are flagged', async () => {
  const { signEvening } = await aDayAndAnEvening('21:00');
  assert.ok((await signEvening()).flags.includes('overlaps'));
});

test('timesheets whose ends touch don’t overlap', async () => {
  const { signEvening } = await aDayAndAnEvening('17:00');
  assert.deepEqual((await signEvening()).flags, ['no_attendance']);
});

test('a rejected timesheet claims no hours', async () => {
  const { agency, day, signEvening } = await aDayAndAnEvening('21:00');
  await reject(agency, day);
  assert.deepEqual((await signEvening()).flags, ['no_attendance']);
});
