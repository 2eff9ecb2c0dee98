import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, anEmail, aWorker } from '@rotalight/dev/testing/builders';
import { askForCode } from '@rotalight/dev/testing/client';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';
import request from 'supertest';

const server = useTestServer();
const post = (path, body) => request(server.url).post(path).send(body);
const verify = (email, code, agencyId?) =>
  post('/auth/verify', { email, code, agencyId });
const otherThan = code => (code === '000000' ? '111111' : '000000');

async function invited(email = anEmail()) {
  const agency = await anAgency(server);
  const { body: user } = await agency.coordinator.post('/admin/staff', {
    email,
    firstName: 'Ana',
    lastName: 'Silva',
    employmentType: 'employee',
  });
  return { agency, user, email };
}

test('an address typed with capitals and a trailing space signs in', async () => {
  const { user, email } = await invited();
  const code = await askForCode(server, email);
  const { body } = await verify(`${email.toUpperCase()} `, code);
  assert.deepEqual(body.user, user);
});

test('an unknown address gets the same answer, and no mail', async () => {
  const email = anEmail();
  const { status } = await post('/auth/code', { email });
  assert.equal(status, 204);
  assert.deepEqual(await server.mailsTo(email), []);
});

test('a code works once', async () => {
  const { email } = await invited();
  const code = await askForCode(server, email);
  await verify(email, code);
  assert.equal((await verify(email, code)).body.code, 'wrong_code');
});

test('a code dies after ten minutes', async () => {
  const { email } = await invited();
  const code = await askForCode(server, email);
  await server.passMinutes(10);
  assert.equal((await verify(email, code)).status, 401);
});

test('only the newest code works', async () => {
  const { email } = await invited();
  const older = await askForCode(server, email);
  await askForCode(server, email);
  assert.equal((await verify(email, older)).status, 401);
});

test('a code dies after five wrong tries', async () => {
  const { email } = await invited();
  const code = await askForCode(server, email);
  await Promise.all([1, 2, 3, 4, 5].map(() => verify(email, otherThan(code))));
  assert.equal((await verify(email, code)).status, 401);
});

test('an address gets five codes at most, even when asking all at once', async () => {
  const email = anEmail();
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => post('/auth/code', { email })),
  );
  assert.deepEqual(
    answers.map(answer => answer.status).sort(),
    [204, 204, 204, 204, 204, 429, 429, 429],
  );
});

test('a suspended worker who proves the address is told so', async () => {
  const { agency, user, email } = await invited();
  await agency.coordinator.patch(`/admin/staff/${user.id}`, {
    status: 'suspended',
  });
  const { status, body } = await verify(email, await askForCode(server, email));
  assert.deepEqual([status, body.code], [403, 'suspended']);
});

test('a worker of two agencies picks one with the same code', async () => {
  const { email } = await invited();
  const { agency } = await invited(email);
  const code = await askForCode(server, email);

  const asked = await verify(email, code);
  const chosen = await verify(email, code, agency.id);

  assert.equal(asked.body.agencies.length, 2);
  assert.equal(chosen.body.user.agencyId, agency.id);
});

test('a worker cannot make a coordinator’s call', async () => {
  const worker = await aWorker(await anAgency(server));
  const { status, body } = await worker.patch('/admin/config', {});
  assert.deepEqual([status, body.code], [403, 'forbidden']);
});

test('a code is stored hashed', async () => {
  const { email } = await aWorker(await anAgency(server));
  const code = await askForCode(server, email);
  const [{ code_hash: stored }] = await server.query(
    'select code_hash from sign_in_codes where email = $1 order by id desc',
    [email],
  );
  assert.deepEqual([stored.length, stored.includes(code)], [32, false]);
});
