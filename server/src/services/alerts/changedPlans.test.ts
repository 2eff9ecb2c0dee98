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
