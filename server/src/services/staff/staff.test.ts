import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  aCheckIn,
  anAgency,
  anAssignedShift,
  anEmail,
  aWorker,
} from '@rotalight/dev/testing/builders';
import { signIn } from '@rotalight/dev/testing/client';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();
const lastNames = ({ body }) => body.items.map(user => user.lastName);

async function agencyWith(...names) {
  const agency = await anAgency(server);
  const workers = await Promise.all(
    names.map(lastName => aWorker(agency, { lastName })),
  );
  return { ...agency, workers };
}

test('staff are listed by last name, a page at a time', async () => {
  const { coordinator } = await agencyWith('Young', 'Adams', 'Moss');
  const first = await coordinator.get('/admin/staff?limit=2');
  const second = await coordinator.get(
    `/admin/staff?cursor=${first.body.nextCursor}`,
  );
  assert.deepEqual(
    [lastNames(first), lastNames(second)],
    [['Adams', 'Moss'], ['Young']],
  );
});

test('a search finds part of a name in any case', async () => {
  const { coordinator } = await agencyWith('Young', 'Adams');
  assert.deepEqual(
    lastNames(await coordinator.get('/admin/staff?search=ana YOU')),
    ['Young'],
  );
});

test('a wildcard in a search is only text', async () => {
  const { coordinator } = await agencyWith('Young');
  assert.deepEqual(
    lastNames(await coordinator.get('/admin/staff?search=Y_ung')),
    [],
  );
});

test('the list says who is checked in', async () => {
  const { agency, worker, shift } = await anAssignedShift(server);
  await worker.post('/attendance', aCheckIn(shift));
  assert.equal(
    (await agency.coordinator.get('/admin/staff')).body.items[0].isCheckedIn,
    true,
  );
});

test('an address is invited once, whatever its case', async () => {
  const {
    coordinator,
    workers: [worker],
  } = await agencyWith('Young');
  const { body } = await coordinator.post('/admin/staff', {
    ...worker,
    email: worker.email.toUpperCase(),
  });
  assert.equal(body.code, 'email_taken');
});

test('correcting a phone number leaves the worker signed in', async () => {
  const {
    coordinator,
    workers: [worker],
  } = await agencyWith('Young');
  await coordinator.patch(`/admin/staff/${worker.id}`, {
    phone: '07700 900123',
  });
  assert.equal((await worker.get('/config')).status, 200);
});

test('correcting an address signs out whoever had the old one', async () => {
  const {
    coordinator,
    workers: [worker],
  } = await agencyWith('Young');
  await coordinator.patch(`/admin/staff/${worker.id}`, { email: anEmail() });
  assert.equal((await worker.get('/config')).status, 401);
});

test('a coordinator cannot suspend themselves', async () => {
  const { coordinator } = await agencyWith();
  const { body } = await coordinator.patch(`/admin/staff/${coordinator.id}`, {
    status: 'suspended',
  });
  assert.equal(body.code, 'own_account');
});

test('an added coordinator can run the agency', async () => {
  const { id, coordinator } = await agencyWith('Young');
  const email = anEmail();
  await coordinator.post('/admin/coordinators', {
    email,
    firstName: 'Sam',
    lastName: 'Reed',
  });
  const added = await signIn(server, email, id);
  assert.deepEqual(lastNames(await added.get('/admin/staff')), ['Young']);
});
