import { expect, test } from '@playwright/test';
import { anExpense } from '../testing/expenses';
import { testLogins } from '../testLogins';
import { clientOf, openOffice } from './openOffice';
import { useDevStack } from './useDevStack';

const stack = useDevStack();

test('a claim is approved beside its receipt', async ({ page }) => {
  const worker = await clientOf(stack, testLogins.employee);
  const { id } = await anExpense(worker, { amount: '61.15' });
  await openOffice(page, stack, 'approvals?tab=expenses');
  await page.getByRole('row', { name: '£61.15' }).getByRole('button').click();
  await expect(page.getByTitle('Receipt')).toBeVisible();
  await page.getByRole('button', { name: /^Approve.*£61.15/ }).click();

  await expect(page.getByRole('row', { name: '£61.15' })).toBeHidden();
  expect((await worker.get(`/expenses/${id}`)).body.status).toBe('approved');
});

test('a form built in the office is offered to workers', async ({ page }) => {
  await openOffice(page, stack, 'reports?tab=forms');
  await page.getByRole('button', { name: 'New form' }).click();
  await page.getByLabel('Title').fill('Patrol');
  await page.getByLabel('Wording').fill('Notes');
  await page.getByRole('button', { name: 'Add a question' }).click();

  const added = page.getByRole('group', { name: 'Question 2' });
  await added.getByLabel('Wording').fill('Area');
  await added.getByLabel('Answer').selectOption('One choice');
  await added.getByLabel('Options').pressSequentially('Yard\nRoof\n');
  await added.getByLabel('Required').check();
  await added.getByLabel('Move up').click();
  await page.getByRole('button', { name: 'Save form' }).click();
  await page.getByRole('row', { name: 'Patrol' }).waitFor();

  const worker = await clientOf(stack, testLogins.employee);
  const { items } = (await worker.get('/report-forms')).body;
  expect(items.find(form => form.title === 'Patrol').fields).toMatchObject([
    { label: 'Area', options: ['Yard', 'Roof'], required: true },
    { label: 'Notes', type: 'shortText', required: false },
  ]);
});

test('a report is read with its questions', async ({ page }) => {
  await openOffice(page, stack, 'reports');
  await page.getByRole('button', { name: /^Read Incident/ }).click();
  await expect(page.getByRole('dialog')).toContainText(
    /Where was it\?\s*Main lobby/,
  );
});
