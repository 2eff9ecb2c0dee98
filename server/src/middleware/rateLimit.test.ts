import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anEmail } from '@rotalight/dev/testing/builders';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';
import request from 'supertest';

const server = useTestServer();
const askForCode = () =>
  request(server.url).post('/auth/code').send({ email: anEmail() });

test('a network address may ask for 300 codes and no more', async () => {
  for (let asked = 0; asked < 300; asked++) await askForCode().expect(204);
  const { status, body } = await askForCode();
  assert.deepEqual([status, body.code], [429, 'too_many_requests']);
});
