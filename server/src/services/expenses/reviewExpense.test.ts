import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, aWorker, today } from '@rotalight/dev/testing/builders';
import { anExpense } from '@rotalight/dev/testing/expenses';
import { anApprovedExpense } from '@rotalight/dev/testing/pay';
import { START_TIME } from '@rotalight/dev/testing/time';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

const approval = { decision: 'approved' };
const rejection = { decision: 'rejected', reason: 'The receipt is blurred.' };

async function aWaitingClaim() {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const claim = await anExpense(worker);
  return {
    ...agency,
    worker,
    claim,
    review: (body, by = agency.coordinator) =>
      by.post(`/admin/expenses/${claim.id}/review`, body),
    notifications: () =>
      server.query(
        'select kind, summary from notifications where record_id = $1',
        [claim.id],
      ),
  };
}

test('the claims that wait are paged, oldest first', async () => {
  const { coordinator, worker, claim } = await aWaitingClaim();
  const older = await anExpense(worker, { at: today('07:00') });

  const first = (await coordinator.get('/admin/expenses?limit=1')).body;
  const rest = await coordinator.get(
    `/admin/expenses?cursor=${first.nextCursor}`,
  );
  assert.deepEqual([...first.items, ...rest.body.items], [older, claim]);
});

test('an approved claim no longer waits', async () => {
  const { coordinator, review } = await aWaitingClaim();
  await review(approval);
  assert.deepEqual((await coordinator.get('/admin/expenses')).body.items, []);
});

test('the worker reads why a claim was rejected', async () => {
  const { worker, claim, review } = await aWaitingClaim();
  await review(rejection);
  const { body } = await worker.get(`/expenses/${claim.id}`);
  assert.equal(body.status, 'rejected');
  assert.equal(body.rejectionReason, 'The receipt is blurred.');
});

test('a rejection needs a reason', async () => {
  const { review } = await aWaitingClaim();
  const { body } = await review({ decision: 'rejected' });
  assert.deepEqual(body.fields, { reason: 'Give a reason.' });
});

test('a repeated decision tells the worker once', async () => {
  const { review, notifications } = await aWaitingClaim();
  await review(approval);
  assert.equal((await review(approval)).status, 200);
  assert.deepEqual(await notifications(), [
    { kind: 'expense_approved', summary: '£25.40, Fri 26 Feb' },
  ]);
});

test('a decision can’t be reversed', async () => {
  const { review } = await aWaitingClaim();
  await review(approval);
  assert.equal((await review(rejection)).status, 409);
});

test('another agency’s coordinator neither sees nor decides a claim', async () => {
  const { review } = await aWaitingClaim();
  const { coordinator } = await anAgency(server);
  assert.deepEqual((await coordinator.get('/admin/expenses')).body.items, []);
  assert.equal((await review(approval, coordinator)).status, 404);
});

test('a repeated approval gets the claim, even once it is paid', async () => {
  const { review } = await aWaitingClaim();
  const { id } = (await review(approval)).body;
  await server.query(
    `update expense_claims set status = 'paid' where id = $1`,
    [id],
  );
  assert.equal((await review(approval)).body.status, 'paid');
});

test('a decision records who made it, and when', async () => {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  await anApprovedExpense(agency, worker);
  assert.deepEqual(
    await server.query(
      'select reviewed_by, reviewed_at from expense_claims where user_id = $1',
      [worker.id],
    ),
    [{ reviewed_by: agency.coordinator.id, reviewed_at: START_TIME }],
  );
});
