import assert from 'node:assert/strict';
import { test } from 'node:test';
import { today } from '@rotalight/dev/testing/builders';
import { recordFrom } from '@rotalight/dev/testing/client';
import {
  aLoneShift,
  aWatchedShift,
  sweepAt,
} from '@rotalight/dev/testing/safety';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

for (const [time, count] of [
  ['10:14', 0],
  ['10:15', 1],
]) {
  test(`at ${time} a shift accepted at 10:00, an hour in, has raised ${count} no_check_in`, async () => {
    const { worker, shift, alerts } = await aLoneShift(server, {
      assigneeId: null,
    });
    await server.setTime(today('10:00'));
    await recordFrom(worker.post(`/shifts/${shift.id}/accept`));
    await sweepAt(server, time);
    assert.equal((await alerts('no_check_in')).length, count);
  });
}

test('a shift assigned after it ended raises no alert', async () => {
  const { coordinator, worker, shift, alerts } = await aLoneShift(server, {
    assigneeId: null,
  });
  await server.setTime(today('18:00'));
  await recordFrom(
    coordinator.post(`/admin/shifts/${shift.id}/assign`, {
      assigneeId: worker.id,
    }),
  );
  await sweepAt(server, '19:00');
  assert.deepEqual(await alerts(), []);
});

test('an extended shift raises no_check_out again after its new end', async () => {
  const { coordinator, shift, alerts, acknowledgeAll } =
    await aWatchedShift(server);
  await sweepAt(server, '17:30');
  await acknowledgeAll();
  await coordinator.patch(`/admin/shifts/${shift.id}`, {
    endAt: today('19:00'),
  });
  await sweepAt(server, '19:30');
  assert.equal((await alerts('no_check_out')).length, 2);
});

/** Help was called at 08:45 and at 08:50, and the coordinator has seen one of them. */
async function acknowledgeHavingSeen(time) {
  const { coordinator, askForHelp, alerts } = await aWatchedShift(server);
  await askForHelp();
  await server.setTime(today('08:50'));
  await askForHelp({ at: today('08:50') });
  const [{ id }] = await alerts('help');
  const { status } = await coordinator.post(`/admin/alerts/${id}/acknowledge`, {
    note: 'Rang her',
    calledAt: today(time),
  });
  const [{ acknowledgedAt }] = await alerts('help');
  return { status, acknowledgedAt };
}

test('a call for help that the coordinator hasn’t seen keeps its alert open', async () => {
  assert.deepEqual(await acknowledgeHavingSeen('08:45'), {
    status: 409,
    acknowledgedAt: null,
  });
});

test('an alert is acknowledged once its last call has been seen', async () => {
  assert.deepEqual(await acknowledgeHavingSeen('08:50'), {
    status: 200,
    acknowledgedAt: today('08:50'),
  });
});
