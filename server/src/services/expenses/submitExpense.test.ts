import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  anAgency,
  anAssignedShift,
  aWorker,
  today,
} from '@rotalight/dev/testing/builders';
import { aClaim, anExpense } from '@rotalight/dev/testing/expenses';
import { aFile } from '@rotalight/dev/testing/files';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function aClaimant() {
  const agency = await anAgency(server);
  return { agency, worker: await aWorker(agency) };
}

async function submit(worker, details, headers) {
  return worker.post('/expenses', await aClaim(worker, details), headers);
}

test('a claim is stored as submitted, with its receipt', async () => {
  const { worker } = await aClaimant();
  const { status, receipt, receiptFileId } = await anExpense(worker);
  assert.equal(status, 'submitted');
  assert.deepEqual(receipt, {
    id: receiptFileId,
    mime: 'application/pdf',
    sizeBytes: 100,
  });
});

for (const [typed, currency, stored] of [
  ['25,4', 'GBP', '25.40'],
  ['1.234', 'JOD', '1.234'],
  ['500', 'JPY', '500'],
]) {
  test(`${typed} ${currency} is stored as ${stored}`, async () => {
    const { worker } = await aClaimant();
    const claim = await anExpense(worker, { amount: typed, currency });
    assert.equal(claim.amount, stored);
  });
}

for (const [field, value] of [
  ['amount', '0'],
  ['category', 'yachts'],
  ['currency', 'GPB'],
  ['receiptFileId', null],
]) {
  test(`a claim whose ${field} is ${value} is refused by that name`, async () => {
    const { worker } = await aClaimant();
    const { status, body } = await submit(worker, { [field]: value });
    assert.equal(status, 422);
    assert.deepEqual(Object.keys(body.fields), [field]);
  });
}

test('a claim sent five times at once is stored once', async () => {
  const { worker } = await aClaimant();
  const claim = await aClaim(worker);
  const replies = await Promise.all(
    Array.from({ length: 5 }, () => worker.post('/expenses', claim)),
  );
  assert.ok(replies.every(reply => reply.body.id === claim.id));
  assert.equal((await worker.get('/expenses')).body.items.length, 1);
});

test('a repeat gets the first claim, though its category has since gone', async () => {
  const { agency, worker } = await aClaimant();
  const claim = await aClaim(worker);
  const first = await worker.post('/expenses', claim);
  await agency.coordinator.patch('/admin/config', {
    expenseCategories: ['meals'],
  });
  assert.deepEqual((await worker.post('/expenses', claim)).body, first.body);
});

test('the id of somebody else’s claim is refused', async () => {
  const { agency, worker } = await aClaimant();
  const { id } = await anExpense(await aWorker(agency));
  assert.equal((await submit(worker, { id })).body.code, 'id_taken');
});

test('somebody else’s file can’t be the receipt', async () => {
  const { agency, worker } = await aClaimant();
  const file = await aFile(await aWorker(agency));
  assert.equal((await submit(worker, { receiptFileId: file.id })).status, 404);
});

test('somebody else’s shift can’t be linked', async () => {
  const { agency, shift } = await anAssignedShift(server);
  const other = await aWorker(agency);
  assert.equal((await submit(other, { shiftId: shift.id })).status, 404);
});

test('a shift that has since gone to somebody else can still be linked', async () => {
  const { agency, worker, shift } = await anAssignedShift(server);
  const other = await aWorker(agency);
  await server.query('update shifts set assignee_id = $1 where id = $2', [
    other.id,
    shift.id,
  ]);
  const claim = await anExpense(worker, { shiftId: shift.id });
  assert.equal(claim.shift.site.name, 'Harbour House');
});

test('a claim from a phone with a wrong clock is corrected and flagged', async () => {
  const { worker } = await aClaimant();
  await server.setTime(today('09:30'));
  const { body } = await submit(
    worker,
    { at: today('10:55') },
    { 'X-Device-Time': today('11:30') },
  );
  assert.equal(body.submittedAt, today('08:55'));
  assert.equal(body.isClockWrong, true);
});

test('a worker’s claims are paged, newest first', async () => {
  const { worker } = await aClaimant();
  const older = await anExpense(worker, { at: today('07:00') });
  const newer = await anExpense(worker, { at: today('08:00') });

  const first = (await worker.get('/expenses?limit=1')).body;
  const second = (await worker.get(`/expenses?cursor=${first.nextCursor}`))
    .body;
  assert.deepEqual([...first.items, ...second.items], [newer, older]);
});

test('a worker sees nobody else’s claim', async () => {
  const { agency, worker } = await aClaimant();
  const { id } = await anExpense(await aWorker(agency));
  assert.deepEqual((await worker.get('/expenses')).body.items, []);
  assert.equal((await worker.get(`/expenses/${id}`)).status, 404);
});
