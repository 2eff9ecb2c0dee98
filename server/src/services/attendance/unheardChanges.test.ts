import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aCheckIn, places, today } from '@rotalight/dev/testing/builders';
import { recordFrom } from '@rotalight/dev/testing/client';
import { aLoneShift, sweepAt } from '@rotalight/dev/testing/safety';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function aChangedShift(change, terms?) {
  const lone = await aLoneShift(server, terms);
  await recordFrom(
    lone.coordinator.patch(`/admin/shifts/${lone.shift.id}`, change),
  );
  return lone;
}

/** Moved to 14:00, but its worker came at 08:45 and left at 09:10. */
async function aShiftWorkedAtItsOldTime() {
  const lone = await aChangedShift({
    startAt: today('14:00'),
    endAt: today('22:00'),
  });
  const attendance = await lone.checkIn();
  await server.setTime(today('09:10'));
  await lone.checkOut('09:10');
  return { ...lone, attendance };
}

test('work at a moved shift’s old time leaves it still to be worked', async () => {
  const { worker, shift } = await aShiftWorkedAtItsOldTime();
  assert.equal(
    (await worker.get(`/shifts/${shift.id}`)).body.status,
    'assigned',
  );
});

test('a moved shift raises no_check_in despite work at its old time', async () => {
  const lone = await aShiftWorkedAtItsOldTime();
  await sweepAt(server, '14:15');
  assert.equal((await lone.alerts('no_check_in')).length, 1);
});

test('a check-in at the new time, which can start no watch, is refused', async () => {
  const { worker, shift } = await aShiftWorkedAtItsOldTime();
  await server.setTime(today('14:00'));
  const { status, body } = await worker.post(
    '/attendance',
    aCheckIn(shift, { at: today('14:00') }),
  );
  assert.deepEqual([status, body.code], [409, 'already_worked']);
});

test('a repeat of the check-in at the old time still gets its record', async () => {
  const { checkIn, attendance } = await aShiftWorkedAtItsOldTime();
  await server.setTime(today('14:00'));
  assert.equal((await checkIn({ id: attendance.id })).id, attendance.id);
});

test('a phone that asks for checks is watched, though the shift is no longer lone', async () => {
  const { checkIn } = await aChangedShift({ loneWorker: false });
  const { welfareIntervalMin, flags } = await checkIn({
    welfareIntervalMin: 60,
  });
  assert.deepEqual([welfareIntervalMin, flags], [60, ['shift_changed']]);
});

test('a shift that was moved and made lone is watched from its old time', async () => {
  const { checkIn } = await aChangedShift(
    { loneWorker: true, startAt: today('10:00') },
    { loneWorker: false },
  );
  assert.equal((await checkIn()).welfareIntervalMin, 60);
});

test('an interval longer than the agency’s is kept, and flagged', async () => {
  const { checkIn } = await aLoneShift(server);
  const { welfareIntervalMin, flags } = await checkIn({
    welfareIntervalMin: 720,
  });
  assert.deepEqual([welfareIntervalMin, flags], [720, ['shift_changed']]);
});

test('an interval shorter than the agency’s is not flagged', async () => {
  const { checkIn } = await aLoneShift(server);
  assert.deepEqual((await checkIn({ welfareIntervalMin: 30 })).flags, []);
});

async function aShiftWhoseFenceShrank() {
  const lone = await aLoneShift(server);
  const { id, ...site } = lone.shift.site;
  await recordFrom(
    lone.coordinator.put(`/admin/sites/${id}`, {
      ...site,
      geofenceRadiusM: 25,
    }),
  );
  return lone;
}

test('a check-in inside the site’s old fence is stored and flagged', async () => {
  const { checkIn } = await aShiftWhoseFenceShrank();
  assert.deepEqual((await checkIn(places.onSite)).flags, ['shift_changed']);
});

test('a check-in outside both fences still needs a reason', async () => {
  const { checkIn } = await aShiftWhoseFenceShrank();
  await assert.rejects(checkIn(places.farAway), /reason_required/);
});
