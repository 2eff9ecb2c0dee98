import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  anAssignedShift,
  aWrite,
  places,
  today,
} from '@rotalight/dev/testing/builders';
import { recordFrom } from '@rotalight/dev/testing/client';
import {
  aLoneShift,
  aWatchedShift,
  sweepAt,
} from '@rotalight/dev/testing/safety';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

test('help with an unknown check id makes an escalated check', async () => {
  const lone = await aWatchedShift(server);
  const { id } = await lone.askForHelp();
  const [check] = await lone.checks();
  assert.deepEqual([check.id, check.status], [id, 'escalated']);
});

const flaws = {
  'no position': { lat: null, lng: null },
  'half a position': { lat: 51.5 },
  'an impossible position': { lat: 999, lng: 'west' },
  'no id or time': { id: undefined, at: undefined },
  'an unreadable id and time': { id: 7, at: 'now' },
  'no shift': { shiftId: undefined },
  'an unknown shift': { shiftId: randomUUID() },
};
for (const [flaw, fields] of Object.entries(flaws)) {
  test(`help gets through with ${flaw}`, async () => {
    const lone = await aLoneShift(server);
    await lone.askForHelp(fields);
    assert.equal((await lone.alerts('help')).length, 1);
  });
}

test('help gets through with an unreadable check id and device time', async () => {
  const lone = await aLoneShift(server);
  await lone.worker.post(
    '/welfare/undefined/respond',
    { response: 'help' },
    { 'X-Device-Time': 'soon' },
  );
  assert.equal((await lone.alerts('help')).length, 1);
});

test('help that names somebody else’s shift is put on the worker’s own', async () => {
  const lone = await aWatchedShift(server);
  const other = await anAssignedShift(server);
  const { shiftId } = await lone.askForHelp({ shiftId: other.shift.id });
  assert.equal(shiftId, lone.shift.id);
});

test('help alerts on a check that was already answered', async () => {
  const lone = await aWatchedShift(server);
  await sweepAt(server, '09:46');
  await lone.answer(1, '09:45');
  await lone.answer(1, '09:46', { response: 'help' });
  assert.equal((await lone.alerts('help')).length, 1);
});

test('help alerts afresh after an acknowledgement', async () => {
  const lone = await aWatchedShift(server);
  await lone.askForHelp();
  await lone.acknowledgeAll();
  await lone.askForHelp();
  assert.equal((await lone.alerts('help')).length, 2);
});

test('a second call for help is mailed at once', async () => {
  const lone = await aWatchedShift(server);
  await lone.askForHelp();
  await server.sweep();
  await lone.askForHelp();
  assert.equal((await lone.alertMails()).length, 2);
});

test('a resend of the same call raises no second alert', async () => {
  const lone = await aWatchedShift(server);
  const id = randomUUID();
  await lone.askForHelp({ id });
  await lone.acknowledgeAll();
  await lone.askForHelp({ id });
  assert.equal((await lone.alerts('help')).length, 1);
});

test('an older “I’m OK” that arrives after a call for help reassures nobody', async () => {
  const lone = await aWatchedShift(server);
  await sweepAt(server, '09:50');
  await lone.askForHelp({ at: today('09:50') });
  await lone.answer(1, '09:46');
  assert.equal((await lone.alerts('help'))[0].okAt, null);
});

test('help that was sent late says when it was asked for', async () => {
  const lone = await aWatchedShift(server);
  await server.setTime(today('09:30'));
  await lone.askForHelp({ at: today('09:05') });
  assert.equal((await lone.alerts('help'))[0].calledAt, today('09:05'));
});

test('a fresh position replaces the last known one', async () => {
  const lone = await aWatchedShift(server);
  const { id } = await lone.askForHelp(places.onSite);
  const fresh = { lat: 51.518, lng: 0, at: today('08:46') };
  await server.setTime(fresh.at);
  await lone.worker.post(`/welfare/${id}/position`, aWrite(fresh));
  assert.deepEqual((await lone.alerts('help'))[0].lastPosition, fresh);
});

test('calls for help and fresh positions at once all get an answer', async () => {
  const { worker, askForHelp } = await aWatchedShift(server);
  const { id } = await askForHelp();
  for (const lat of [51.1, 51.2, 51.3, 51.4, 51.5]) {
    await Promise.all(
      [1, 2, 3].flatMap(lng => [
        worker.post(`/welfare/${id}/respond`, aWrite({ response: 'help' })),
        recordFrom(
          worker.post(`/welfare/${id}/position`, aWrite({ lat, lng })),
        ),
      ]),
    );
  }
  assert.deepEqual(await server.errors(), []);
});
