import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';
import request from 'supertest';

const server = useTestServer();
const refresh = ({ refreshToken }) =>
  request(server.url).post('/auth/refresh').send({ refreshToken });
const callWith = token =>
  request(server.url).get('/config').auth(token, { type: 'bearer' });
const signedIn = async () => aWorker(await anAgency(server));

test('an access token dies after 15 minutes', async () => {
  const { tokens } = await signedIn();
  await server.passMinutes(15);
  assert.equal((await callWith(tokens.accessToken)).status, 401);
});

test('a refresh token is no access token', async () => {
  const { tokens } = await signedIn();
  assert.equal((await callWith(tokens.refreshToken)).status, 401);
});

test('a refresh whose reply was lost can be repeated', async () => {
  const { tokens } = await signedIn();
  await refresh(tokens);
  const repeated = await refresh(tokens);
  assert.equal((await callWith(repeated.body.accessToken)).status, 200);
});

test('a refresh token dies once its successor is used', async () => {
  const { tokens } = await signedIn();
  const successor = await refresh(tokens);
  await refresh(successor.body);
  assert.equal((await refresh(tokens)).status, 401);
});

test('signing out ends both tokens', async () => {
  const worker = await signedIn();
  await worker.post('/auth/sign-out');
  assert.equal((await callWith(worker.tokens.accessToken)).status, 401);
  assert.equal((await refresh(worker.tokens)).status, 401);
});

test('a suspension takes effect on the next call', async () => {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  await agency.coordinator.patch(`/admin/staff/${worker.id}`, {
    status: 'suspended',
  });
  const { status, body } = await worker.get('/config');
  assert.deepEqual([status, body.code], [403, 'suspended']);
});
