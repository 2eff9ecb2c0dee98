import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  anAgency,
  anEmail,
  places,
  today,
} from '@rotalight/dev/testing/builders';
import { eventually } from '@rotalight/dev/testing/eventually';
import {
  aLoneShift,
  aWatchedShift,
  sweepAt,
} from '@rotalight/dev/testing/safety';
import { nextEvent, openSocket } from '@rotalight/dev/testing/sockets';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

const expectedAlerts = [
  [aLoneShift, 'no_check_in', '09:14', 0],
  [aLoneShift, 'no_check_in', '09:15', 1],
  [aWatchedShift, 'no_check_out', '17:29', 0],
  [aWatchedShift, 'no_check_out', '17:30', 1],
];
for (const [build, kind, time, count] of expectedAlerts) {
  test(`at ${time} a lone 09:00–17:00 shift has raised ${count} ${kind}`, async () => {
    const lone = await build(server);
    await sweepAt(server, time);
    assert.equal((await lone.alerts(kind)).length, count);
  });
}

for (const [build, kind] of [
  [aLoneShift, 'no_check_in'],
  [aWatchedShift, 'no_check_out'],
]) {
  test(`${kind} is raised only once`, async () => {
    const lone = await build(server);
    await sweepAt(server, '18:00');
    await lone.acknowledgeAll();
    await sweepAt(server, '19:00');
    assert.equal((await lone.alerts(kind)).length, 1);
  });

  test(`a shift entered after it ended raises no ${kind}`, async () => {
    await server.setTime(today('18:00'));
    const lone = await build(server);
    await sweepAt(server, '19:00');
    assert.deepEqual(await lone.alerts(kind), []);
  });

  test(`a shift worked in company raises no ${kind}`, async () => {
    const shift = await build(server, { loneWorker: false });
    await sweepAt(server, '19:00');
    assert.deepEqual(await shift.alerts(), []);
  });
}

test('a shift that is moved after a no-show is watched again', async () => {
  const lone = await aLoneShift(server);
  await sweepAt(server, '09:15');
  await lone.acknowledgeAll();
  await server.query('update shifts set start_at = $1 where id = $2', [
    today('12:00'),
    lone.shift.id,
  ]);
  await sweepAt(server, '12:15');
  assert.equal((await lone.alerts('no_check_in')).length, 2);
});

test('a running shift that is extended is not overdue at its old end', async () => {
  const lone = await aWatchedShift(server);
  await server.query('update shifts set end_at = $1 where id = $2', [
    today('20:00'),
    lone.shift.id,
  ]);
  await sweepAt(server, '18:00');
  assert.deepEqual(await lone.alerts('no_check_out'), []);
});

test('a second escalation joins the alert that is still open', async () => {
  const lone = await aWatchedShift(server);
  await sweepAt(server, '10:00');
  await sweepAt(server, '11:00');
  assert.equal((await lone.alerts()).length, 1);
});

test('an escalation after an acknowledgement raises a new alert', async () => {
  const lone = await aWatchedShift(server);
  await sweepAt(server, '10:00');
  await lone.acknowledgeAll();
  await sweepAt(server, '11:00');
  assert.equal((await lone.alerts()).length, 2);
});

test('an office on another server hears of an alert', async () => {
  const lone = await aWatchedShift(server);
  const socket = await openSocket(
    await server.startAnother(),
    lone.coordinator.tokens.accessToken,
  );
  const heard = nextEvent(socket, 'alerts.changed');
  await lone.askForHelp();
  await assert.doesNotReject(heard);
});

test('the mail names the worker, their phone, the site and the last position', async () => {
  const lone = await aWatchedShift(server);
  await lone.coordinator.patch(`/admin/staff/${lone.worker.id}`, {
    phone: '07700 900123',
  });
  await sweepAt(server, '10:00');
  const [{ text }] = await lone.alertMails();
  assert.match(
    text,
    new RegExp(
      `Ana Silva.*07700 900123.*Harbour House.*${places.onSite.lat}`,
      's',
    ),
  );
});

test('alert addresses take the place of the coordinators’', async () => {
  const lone = await aWatchedShift(server);
  const duty = anEmail();
  await lone.coordinator.patch('/admin/config', { alertEmails: [duty] });
  await lone.askForHelp();
  assert.equal((await lone.alertMails(duty)).length, 1);
  assert.deepEqual(await lone.alertMails(), []);
});

test('an alert is mailed again every 5 minutes', async () => {
  const lone = await aWatchedShift(server);
  for (const time of ['10:00', '10:04', '10:05', '10:09', '10:10'])
    await sweepAt(server, time);
  assert.equal((await lone.alertMails()).length, 3);
});

test('an acknowledgement stops the mails', async () => {
  const lone = await aWatchedShift(server);
  await sweepAt(server, '10:00');
  await lone.acknowledgeAll();
  await sweepAt(server, '10:30');
  assert.equal((await lone.alertMails()).length, 1);
});

test('help gets through with the mail server down, and is mailed when it is back', async () => {
  const lone = await aWatchedShift(server);
  await server.setMailDown(true);
  await lone.askForHelp();
  await eventually(async () => assert.notDeepEqual(await server.errors(), []));
  assert.equal((await lone.alerts('help')).length, 1);

  await server.setMailDown(false);
  assert.equal((await lone.alertMails()).length, 1);
});

async function anAlert() {
  const lone = await aWatchedShift(server);
  await lone.askForHelp();
  const [{ id }] = await lone.alerts();
  return { ...lone, path: `/admin/alerts/${id}/acknowledge` };
}

test('an acknowledgement needs a note', async () => {
  const { coordinator, path } = await anAlert();
  assert.equal((await coordinator.post(path, { note: ' ' })).status, 422);
});

test('a second acknowledgement keeps the first note', async () => {
  const { coordinator, path } = await anAlert();
  await coordinator.post(path, { note: 'First' });
  assert.equal(
    (await coordinator.post(path, { note: 'Second' })).body.note,
    'First',
  );
});

test('another agency cannot acknowledge an alert', async () => {
  const { path } = await anAlert();
  const { coordinator } = await anAgency(server);
  assert.equal((await coordinator.post(path, { note: 'Seen' })).status, 404);
});

test('alerts page with an open call for help ahead of newer ones', async () => {
  const { coordinator } = await anAlert();
  await sweepAt(server, '10:00');
  const first = (await coordinator.get('/admin/alerts?limit=1')).body;
  const second = (
    await coordinator.get(`/admin/alerts?cursor=${first.nextCursor}`)
  ).body;
  assert.deepEqual(
    [...first.items, ...second.items].map(alert => alert.kind),
    ['help', 'no_response'],
  );
});
