import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency } from '@rotalight/dev/testing/builders';
import {
  anApprovedExpense,
  anEmployee,
  exportForPayroll,
} from '@rotalight/dev/testing/pay';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function anExportedExpense() {
  const { agency, worker } = await anEmployee(server);
  await anApprovedExpense(agency, worker);
  const { body: batch } = await exportForPayroll(agency, 'expenses');
  return { agency, worker, batch };
}

const markPaid = ({ coordinator }, batch) =>
  coordinator.post(`/admin/payroll/exports/${batch.id}/paid`);

test('only the export’s own expenses become paid', async () => {
  const { agency, worker, batch } = await anExportedExpense();
  await anApprovedExpense(agency, worker, { amount: '9.99' });

  await markPaid(agency, batch);

  const { body } = await worker.get('/expenses');
  assert.deepEqual(
    body.items.map(claim => `${claim.amount} ${claim.status}`).sort(),
    ['25.40 paid', '9.99 approved'],
  );
});

test('marking twice tells the claimant once', async () => {
  const { agency, worker, batch } = await anExportedExpense();
  await Promise.all([markPaid(agency, batch), markPaid(agency, batch)]);
  const { body } = await worker.get('/notifications');
  assert.deepEqual(
    body.items.map(notification => notification.kind),
    ['expense_paid', 'expense_approved'],
  );
});

test('another agency’s export can’t be marked paid', async () => {
  const { batch } = await anExportedExpense();
  assert.equal((await markPaid(await anAgency(server), batch)).status, 404);
});
