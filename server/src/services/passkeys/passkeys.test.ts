import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAuthenticator } from '@rotalight/dev/standIns/test/authenticator';
import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { eventually } from '@rotalight/dev/testing/eventually';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';
import { isoBase64URL, isoCBOR } from '@simplewebauthn/server/helpers';
import request from 'supertest';

const IPHONE = 'https://localhost';

const server = useTestServer();
const signIn = proof => request(server.url).post('/auth/passkey').send(proof);
const signInOptions = async () =>
  (await request(server.url).post('/auth/passkey/options')).body;

async function aWorkerWithPasskey(origin = IPHONE) {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const { register, authenticate } = createAuthenticator();
  const { body: options } = await worker.post('/profile/passkeys/options');
  const added = await worker.post(
    '/profile/passkeys',
    register(options, origin),
  );
  const prove = async (from = IPHONE) =>
    authenticate(await signInOptions(), from);
  return { agency, worker, added: added.body, prove };
}

test('a passkey signs its owner in', async () => {
  const { worker, prove } = await aWorkerWithPasskey();
  assert.equal((await signIn(await prove())).body.user.id, worker.id);
});

test('the options for signing in name no passkey', async () => {
  await aWorkerWithPasskey();
  assert.equal((await signInOptions()).allowCredentials, undefined);
});

test('an answer works once', async () => {
  const proof = await (await aWorkerWithPasskey()).prove();
  await signIn(proof);
  assert.equal((await signIn(proof)).body.code, 'wrong_passkey');
});

test('a challenge dies after 5 minutes', async () => {
  const proof = await (await aWorkerWithPasskey()).prove();
  await server.passMinutes(5);
  assert.equal((await signIn(proof)).body.code, 'wrong_passkey');
});

test('an answer signed for another site is refused', async () => {
  const { prove } = await aWorkerWithPasskey();
  const { body } = await signIn(await prove('https://example.com'));
  assert.equal(body.code, 'wrong_passkey');
});

test('an answer signed by another key is refused', async () => {
  const { id, rawId } = await (await aWorkerWithPasskey()).prove();
  const proof = await (await aWorkerWithPasskey()).prove();
  const { body } = await signIn({ ...proof, id, rawId });
  assert.equal(body.code, 'wrong_passkey');
});

for (const part of ['clientDataJSON', 'authenticatorData', 'signature']) {
  test(`an answer with unreadable ${part} is refused`, async () => {
    const proof = await (await aWorkerWithPasskey()).prove();
    proof.response[part] = 'AAAA';
    assert.equal((await signIn(proof)).body.code, 'wrong_passkey');
  });
}

test('a suspended worker’s passkey does not sign them in', async () => {
  const { agency, worker, prove } = await aWorkerWithPasskey();
  const suspension = { status: 'suspended' };
  await agency.coordinator.patch(`/admin/staff/${worker.id}`, suspension);
  assert.equal((await signIn(await prove())).body.code, 'suspended');
});

test('a removed passkey no longer signs in', async () => {
  const { worker, added, prove } = await aWorkerWithPasskey();
  await worker.delete(`/profile/passkeys/${added.id}`);
  assert.equal((await signIn(await prove())).body.code, 'wrong_passkey');
});

test('a colleague can’t remove a passkey', async () => {
  const { agency, added } = await aWorkerWithPasskey();
  const colleague = await aWorker(agency);
  const { status } = await colleague.delete(`/profile/passkeys/${added.id}`);
  assert.equal(status, 404);
});

test('a passkey made for another site is not added', async () => {
  const { added } = await aWorkerWithPasskey('https://example.com');
  assert.equal(added.code, 'passkey_refused');
});

test('an attestation with certificates is refused unread', async () => {
  const worker = await aWorker(await anAgency(server));
  const { body: options } = await worker.post('/profile/passkeys/options');
  const made = createAuthenticator().register(options, IPHONE);
  made.response.attestationObject = isoBase64URL.fromBuffer(
    isoCBOR.encode(
      new Map([
        ['fmt', 'packed'],
        ['attStmt', new Map([['x5c', []]])],
      ]),
    ),
  );
  const { body } = await worker.post('/profile/passkeys', made);
  assert.equal(body.message, 'Send no attestation.');
});

test('adding a passkey needs a recent sign-in', async () => {
  const worker = await aWorker(await anAgency(server));
  await server.passMinutes(6);
  const { body } = await worker.post('/profile/passkeys/options');
  assert.equal(body.code, 'sign_in_again');
});

test('a challenge for signing in can’t add a passkey', async () => {
  const worker = await aWorker(await anAgency(server));
  const { body: options } = await worker.post('/profile/passkeys/options');
  const { challenge } = await signInOptions();
  const made = createAuthenticator().register(
    { ...options, challenge },
    IPHONE,
  );
  const { body } = await worker.post('/profile/passkeys', made);
  assert.equal(body.code, 'passkey_refused');
});

test('the worker is e-mailed when a passkey is added', async () => {
  const { worker } = await aWorkerWithPasskey();
  await eventually(async () => {
    const mails = await server.mailsTo(worker.email);
    assert.ok(mails.some(mail => mail.subject.includes('passkey was added')));
  });
});

test('both association files are served as JSON with no sign-in', async () => {
  for (const name of ['apple-app-site-association', 'assetlinks.json']) {
    const { status, type } = await request(server.url).get(
      `/.well-known/${name}`,
    );
    assert.deepEqual([status, type], [200, 'application/json']);
  }
});
