import { expect } from '@playwright/test';
import { aShift } from '../testing/builders';
import { anExpense } from '../testing/expenses';
import { aBankChange, aDocument, usualAccount } from '../testing/profile';
import { signFor, workingDay } from '../testing/timesheets';
import { press, submitDialog } from './gestures';
import { test } from './officeTest';

async function aSignedDay(worker, agency, date = '2027-02-26') {
  const terms = { assigneeId: worker.id, ...workingDay(date) };
  return signFor(worker, await aShift(agency, terms));
}

/** How a worker sends in what waits under each tab. */
const senders = {
  async requests(worker, agency) {
    const { id } = await aShift(agency, { needsApproval: true });
    await worker.post(`/shifts/${id}/accept`);
  },
  async releases(worker, agency) {
    const { id } = await aShift(agency, { assigneeId: worker.id });
    await worker.post(`/shifts/${id}/release`, { reason: 'I am ill.' });
  },
  timesheets: aSignedDay,
  expenses: worker => anExpense(worker),
  documents: worker => aDocument(worker),
  bank: worker => aBankChange(worker),
};

for (const [tab, send] of Object.entries(senders)) {
  test.describe(`under ${tab}`, () => {
    test.beforeEach(async ({ agency, worker, openOffice }) => {
      await send(worker, agency);
      await openOffice(`approvals?tab=${tab}`);
    });

    test('what is approved leaves the inbox', async ({ page }) => {
      await press(page, /^Approve Ana Silva/);
      await expect(page.getByRole('table')).toBeHidden();
    });

    test('the reason for a rejection reaches the worker', async ({
      page,
      worker,
    }) => {
      await press(page, /^Reject Ana Silva/);
      await submitDialog(page, { Reason: 'Ring us first.' }, 'Reject');
      expect((await worker.get('/notifications')).text).toContain(
        'Ring us first.',
      );
    });
  });
}

test('a claim shows beside its receipt', async ({
  page,
  worker,
  openOffice,
}) => {
  await anExpense(worker);
  await openOffice('approvals?tab=expenses');
  await expect(page.getByTitle('Receipt')).toBeInViewport();
});

test('timesheets are approved in bulk', async ({
  page,
  agency,
  worker,
  openOffice,
}) => {
  await aSignedDay(worker, agency, '2027-02-25');
  await aSignedDay(worker, agency, '2027-02-26');
  await openOffice('approvals?tab=timesheets');
  await page.getByLabel('Select all shown').check();
  await press(page, 'Approve selected (2)');
  await expect(page.getByText('Timesheets approved: 2.')).toBeVisible();
});

test('a bank number is shown in full on request', async ({
  page,
  worker,
  openOffice,
}) => {
  await aBankChange(worker);
  await openOffice('approvals?tab=bank');
  await press(page, 'Show number');
  await expect(page.getByRole('dialog')).toContainText(
    usualAccount.accountNumber,
  );
});
