import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';
import request from 'supertest';

const server = useTestServer();
const askForCode = () => request(server.url).post('/auth/code').type('json');

test('the health check answers when the database does', async () => {
  const { status } = await request(server.url).get('/health');
  assert.equal(status, 204);
});

test('a body that is not JSON gets a 400', async () => {
  const { status, body } = await askForCode().send('{"email"');
  assert.deepEqual([status, body.code], [400, 'bad_request']);
});

test('a body over 1 MB gets a 413 that names the limit', async () => {
  const { status, body } = await askForCode().send({
    email: 'a'.repeat(2 ** 20),
  });
  assert.equal(status, 413);
  assert.match(body.message, /1 MB/);
});

test('a bad field gets a 422 that names it in words', async () => {
  const { status, body } = await askForCode().send({ email: 'nobody' });
  assert.equal(status, 422);
  assert.deepEqual(body.fields, {
    email: 'Enter an e-mail address, like name@example.com.',
  });
});

test('an unknown path gets a 404 in the same shape', async () => {
  const { status, body } = await request(server.url).get('/nowhere');
  assert.deepEqual([status, body.code], [404, 'not_found']);
});

test('an id in a path that is no id gets a 404', async () => {
  const worker = await aWorker(await anAgency(server));
  assert.equal((await worker.get('/shifts/nope')).status, 404);
});

test('a page holds 200 rows at most', async () => {
  const worker = await aWorker(await anAgency(server));
  assert.equal((await worker.get('/shifts?limit=200')).status, 200);
  assert.match(
    (await worker.get('/shifts?limit=201')).body.fields.limit,
    /200 rows/,
  );
});

test('the reference describes a call with the schema that checks it', async () => {
  const { body } = await request(server.url).get('/docs/openapi.json');
  const { content } = body.paths['/attendance/check-out'].post.requestBody;
  assert.deepEqual(content['application/json'].schema.required, [
    'id',
    'at',
    'shiftId',
  ]);
});
