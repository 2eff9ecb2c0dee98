import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { nextEvent, openSocket } from '@rotalight/dev/testing/sockets';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();
const CLOSED_BY_SERVER = 'io server disconnect';

async function connectedWorker() {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const socket = await openSocket(server.url, worker.tokens.accessToken);
  return { agency, worker, closed: nextEvent(socket, 'disconnect') };
}

test('a socket with a bad token is refused', async () => {
  await assert.rejects(openSocket(server.url, 'nonsense'), /unauthorized/);
});

test('a suspension closes the socket', async () => {
  const { agency, worker, closed } = await connectedWorker();
  await agency.coordinator.patch(`/admin/staff/${worker.id}`, {
    status: 'suspended',
  });
  assert.equal(await closed, CLOSED_BY_SERVER);
});

test('signing out closes the socket', async () => {
  const { worker, closed } = await connectedWorker();
  await worker.post('/auth/sign-out');
  assert.equal(await closed, CLOSED_BY_SERVER);
});

test('an expired token closes the socket', async () => {
  const { closed } = await connectedWorker();
  await server.passMinutes(15);
  assert.equal(await closed, CLOSED_BY_SERVER);
});

test('an event from one server reaches a socket on another', async () => {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const socket = await openSocket(
    await server.startAnother(),
    worker.tokens.accessToken,
  );
  const heard = nextEvent(socket, 'config.changed');

  await agency.coordinator.patch('/admin/config', { minRestHours: 9 });

  await assert.doesNotReject(heard);
});
