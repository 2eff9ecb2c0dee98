import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { eventually } from '@rotalight/dev/testing/eventually';
import {
  aBankChange,
  anActiveAccount,
  usualAccount,
} from '@rotalight/dev/testing/profile';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();
const otherAccount = { accountNumber: '99887766' };

async function setUp() {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const { post } = agency.coordinator;
  return {
    agency,
    worker,
    accounts: async () => (await worker.get('/profile/bank')).body,
    reveal: ({ id }) => post(`/admin/bank-details/${id}/reveal`),
    review: ({ id }, decision, reason?) =>
      post(`/admin/bank-details/${id}/review`, { decision, reason }),
  };
}

test('00-11-22 and 00120045 come back as 001122, ending 0045', async () => {
  const { worker } = await setUp();
  const change = await aBankChange(worker, {
    sortCodeOrRouting: '00-11-22',
    accountNumber: '00120045',
  });
  assert.equal(change.sortCodeOrRouting, '001122');
  assert.equal(change.accountNumberMasked, '••••0045');
});

test('the full number is stored only encrypted', async () => {
  const { worker } = await setUp();
  const { id } = await aBankChange(worker);
  const [{ row }] = await server.query(
    `select bank_details::text || encode(encrypted_account_number, 'escape') as row
    from bank_details where id = $1`,
    [id],
  );
  assert.doesNotMatch(row, /00120045/);
});

test('a change needs a sign-in from the last 5 minutes', async () => {
  const { worker } = await setUp();
  await server.passMinutes(5);
  assert.equal((await worker.put('/profile/bank', usualAccount)).status, 200);

  await server.passMinutes(1);
  const { status, body } = await worker.put('/profile/bank', usualAccount);
  assert.deepEqual([status, body.code], [403, 'sign_in_again']);
});

test('a refresh is not a sign-in', async () => {
  const { worker } = await setUp();
  await server.passMinutes(6);
  const refreshed = await worker.post('/auth/refresh', worker.tokens);
  Object.assign(worker.tokens, refreshed.body);
  await assert.rejects(aBankChange(worker), /sign_in_again/);
});

test('the worker is e-mailed about a change, with the last four digits', async () => {
  const { worker } = await setUp();
  await aBankChange(worker);
  await eventually(async () => {
    const mails = await server.mailsTo(worker.email);
    assert.ok(mails.some(mail => mail.text.includes('account ending 0045.')));
  });
});

test('the old details stay active while a change is pending', async () => {
  const { agency, worker, accounts } = await setUp();
  const active = await anActiveAccount(agency, worker);
  const change = await aBankChange(worker, otherAccount);
  assert.deepEqual(await accounts(), {
    active,
    change: { ...change, status: 'pending' },
  });
});

test('a confirmed change takes the place of the old details', async () => {
  const { agency, worker, accounts, review } = await setUp();
  await anActiveAccount(agency, worker);
  const change = await aBankChange(worker, otherAccount);
  await review(change, 'approved');
  assert.deepEqual(await accounts(), {
    active: { ...change, status: 'active' },
    change: null,
  });
});

test('a rejected change shows its reason beside the old details', async () => {
  const { agency, worker, accounts, review } = await setUp();
  const old = await anActiveAccount(agency, worker);
  await review(await aBankChange(worker), 'rejected', 'Not in your name');
  const { active, change } = await accounts();
  assert.deepEqual([active, change.reviewerNote], [old, 'Not in your name']);
});

test('confirming a change that a newer one overtook alters nothing', async () => {
  const { agency, worker, accounts, review } = await setUp();
  const active = await anActiveAccount(agency, worker);
  const overtaken = await aBankChange(worker);
  const change = await aBankChange(worker, otherAccount);
  assert.equal((await review(overtaken, 'approved')).status, 409);
  assert.deepEqual(await accounts(), { active, change });
});

test('changes sent at once leave one to review', async () => {
  const { agency, worker } = await setUp();
  await Promise.all([1, 2, 3, 4].map(() => aBankChange(worker)));
  const { body } = await agency.coordinator.get('/admin/bank-details');
  assert.equal(body.items.length, 1);
});

test('a change is listed for review beside the details that it replaces', async () => {
  const { agency, worker } = await setUp();
  const active = await anActiveAccount(agency, worker);
  await aBankChange(worker, otherAccount);
  const { body } = await agency.coordinator.get('/admin/bank-details');
  assert.deepEqual(body.items[0].replaces, active);
});

test('a coordinator can see the full number', async () => {
  const { worker, reveal } = await setUp();
  const { body } = await reveal(await aBankChange(worker));
  assert.equal(body.accountNumber, '00120045');
});

test('every look at the full number is recorded', async () => {
  const { agency, worker, reveal } = await setUp();
  const change = await aBankChange(worker);
  await reveal(change);
  await reveal(change);
  const looks = await server.query(
    'select coordinator_id as id from bank_number_looks where bank_details_id = $1',
    [change.id],
  );
  const { id } = agency.coordinator;
  assert.deepEqual(looks, [{ id }, { id }]);
});

test('another agency can neither see nor confirm a change', async () => {
  const [own, other] = [await setUp(), await setUp()];
  const change = await aBankChange(own.worker);
  assert.equal((await other.reveal(change)).status, 404);
  assert.equal((await other.review(change, 'approved')).status, 404);
});

test('a repeated confirmation gets the account, still active', async () => {
  const { agency, worker, review } = await setUp();
  const active = await anActiveAccount(agency, worker);
  assert.deepEqual((await review(active, 'approved')).body, active);
});
