import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, aShift } from '@rotalight/dev/testing/builders';
import { eventually } from '@rotalight/dev/testing/eventually';
import {
  aPastShift,
  approve,
  reject,
  signFor,
} from '@rotalight/dev/testing/timesheets';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function aSubmittedTimesheet() {
  const { agency, worker, shift } = await aPastShift(server);
  return { agency, worker, timesheet: await signFor(worker, shift) };
}

function setRate({ shiftId }, rate) {
  return server.query('update shifts set pay_rate = $2 where id = $1', [
    shiftId,
    rate,
  ]);
}

async function approveAll({ coordinator }, timesheets) {
  const ids = timesheets.map(({ id }) => id);
  return (await coordinator.post('/admin/timesheets/approve', { ids })).body;
}

test('approval fixes the rate that the shift has then', async () => {
  const { agency, worker, timesheet } = await aSubmittedTimesheet();
  await setRate(timesheet, '15.00');
  await approve(agency, timesheet);
  await setRate(timesheet, '20.00');

  const [stored] = (await worker.get('/timesheets')).body.items;
  assert.deepEqual(
    [stored.status, stored.estimatedPay],
    ['approved', '120.00'],
  );
});

test('a rejection needs a reason', async () => {
  const { agency, timesheet } = await aSubmittedTimesheet();
  const { body } = await reject(agency, timesheet, ' ');
  assert.deepEqual(body.fields, { reason: 'Give a reason.' });
});

test('a rejection is e-mailed with its reason', async () => {
  const { agency, worker, timesheet } = await aSubmittedTimesheet();
  await reject(agency, timesheet, 'You left at 16:00.');
  await eventually(async () => {
    const mails = await server.mailsTo(worker.email);
    const mail = mails.find(({ subject }) => subject === 'Timesheet rejected');
    assert.match(mail.text, /Reason: You left at 16:00\./);
  });
});

test('an approved timesheet can’t be rejected', async () => {
  const { agency, timesheet } = await aSubmittedTimesheet();
  await approve(agency, timesheet);
  assert.equal((await reject(agency, timesheet)).status, 409);
});

test('a repeated decision succeeds, and the worker is told once', async () => {
  const { agency, worker, timesheet } = await aSubmittedTimesheet();
  await approve(agency, timesheet);
  assert.equal((await approve(agency, timesheet)).status, 200);
  assert.deepEqual(
    await server.query('select kind from notifications where user_id = $1', [
      worker.id,
    ]),
    [{ kind: 'timesheet_approved' }],
  );
});

test('another agency’s coordinator can’t decide a timesheet', async () => {
  const { timesheet } = await aSubmittedTimesheet();
  const other = await anAgency(server);
  assert.equal((await approve(other, timesheet)).status, 404);
  assert.deepEqual(await approveAll(other, [timesheet]), { approved: 0 });
});

test('bulk approval passes over a timesheet that was rejected meanwhile', async () => {
  const { agency, worker, timesheet } = await aSubmittedTimesheet();
  const later = await signFor(
    worker,
    await aShift(agency, { assigneeId: worker.id }),
  );
  await reject(agency, timesheet);

  assert.deepEqual(await approveAll(agency, [timesheet, later]), {
    approved: 1,
  });
  const { items } = (await worker.get('/timesheets')).body;
  assert.deepEqual(
    items.map(({ status }) => status),
    ['approved', 'rejected'],
  );
});
