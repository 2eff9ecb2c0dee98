import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { signIn } from '@rotalight/dev/testing/client';
import { aFile } from '@rotalight/dev/testing/files';
import { aSubcontractor } from '@rotalight/dev/testing/pay';
import { anItem } from '@rotalight/dev/testing/profile';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();
const someone = async () => aWorker(await anAgency(server));
const itemsOf = async worker => (await worker.get('/profile')).body.items;
const change = (worker, details) =>
  worker.put('/profile', { firstName: 'Ana', lastName: 'Silva', ...details });
const putItem = (worker, id, details = {}) =>
  worker.put(`/profile/items/${id}`, {
    kind: 'skill',
    title: 'Welding',
    ...details,
  });

test('personal details come back as they were saved', async () => {
  const worker = await someone();
  const address = { line1: '4 Mill Lane', city: 'Leeds', postcode: 'LS1 1AA' };
  await change(worker, { dateOfBirth: '1990-02-01', address });
  const { body } = await worker.get('/profile');
  assert.deepEqual([body.dateOfBirth, body.address], ['1990-02-01', address]);
});

test('fields left blank are stored as null', async () => {
  const { body } = await change(await someone(), {
    phone: ' ',
    vatNumber: '',
    address: { line1: '', city: '' },
  });
  assert.deepEqual(
    [body.phone, body.vatNumber, body.address],
    [null, null, null],
  );
});

test('half an address is refused by the missing field', async () => {
  const address = { line1: '4 Mill Lane', city: '' };
  const { body } = await change(await someone(), { address });
  assert.deepEqual(body.fields, { 'address.city': 'Fill this in.' });
});

test('a date of birth in the future is refused', async () => {
  const { body } = await change(await someone(), { dateOfBirth: '2027-03-02' });
  assert.deepEqual(body.fields, { dateOfBirth: 'Choose a date in the past.' });
});

test('a worker can’t change their own terms or sign-in address', async () => {
  const worker = await someone();
  const { body } = await change(worker, {
    employmentType: 'subcontractor',
    email: 'other@example.com',
  });
  assert.deepEqual(
    [body.employmentType, body.email],
    ['employee', worker.email],
  );
});

test('an item saved again under its id is replaced', async () => {
  const worker = await someone();
  const { id } = await anItem(worker);
  const { body } = await putItem(worker, id, { level: 'Expert' });
  assert.deepEqual(await itemsOf(worker), [{ ...body, level: 'Expert' }]);
});

test('an item carries its file', async () => {
  const worker = await someone();
  const file = await aFile(worker);
  await anItem(worker, { fileId: file.id });
  assert.deepEqual((await itemsOf(worker))[0].file, file);
});

test('an item can’t carry somebody else’s file', async () => {
  const { id: fileId } = await aFile(await someone());
  const { status } = await putItem(await someone(), randomUUID(), { fileId });
  assert.equal(status, 404);
});

test('an item can’t end before it starts', async () => {
  const { body } = await putItem(await someone(), randomUUID(), {
    validFrom: '2026-05-02',
    validTo: '2026-05-01',
  });
  assert.deepEqual(Object.keys(body.fields), ['validTo']);
});

test('somebody else’s item can be neither changed nor removed', async () => {
  const [owner, other] = [await someone(), await someone()];
  const item = await anItem(owner);
  assert.equal((await putItem(other, item.id)).status, 404);
  assert.equal((await other.delete(`/profile/items/${item.id}`)).status, 404);
  assert.deepEqual(await itemsOf(owner), [item]);
});

test('a profile stops at 200 items', async () => {
  const worker = await someone();
  for (let made = 0; made < 200; made++) await anItem(worker);
  const { body } = await putItem(worker, randomUUID());
  assert.equal(body.code, 'too_many_items');
});

for (const part of ['profile', 'documents', 'bank']) {
  test(`only the worker’s own agency reads their ${part}`, async () => {
    const [own, other] = [await anAgency(server), await anAgency(server)];
    const path = `/admin/staff/${(await aWorker(own)).id}/${part}`;
    assert.equal((await own.coordinator.get(path)).status, 200);
    assert.equal((await other.coordinator.get(path)).status, 404);
  });
}

test('a sign-in’s user has their subject, date of birth and address', async () => {
  const agency = await anAgency(server);
  const { id, email } = await aSubcontractor(agency, {
    dateOfBirth: '1990-05-01',
  });
  const { authSubject, dateOfBirth, address } = await signIn(
    server,
    email,
    agency.id,
  );
  assert.deepEqual(
    [authSubject, dateOfBirth, address.city],
    [id, '1990-05-01', 'Leeds'],
  );
});
