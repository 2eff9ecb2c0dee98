import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { pdfOfSize } from '../testing/files';
import { testLogins } from '../testLogins';
import { useDevStack } from './useDevStack';

const stack = useDevStack();

const press = (page, name) =>
  page.getByRole('button', { name, exact: true }).last().click();

async function download(page, buttonName) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    press(page, buttonName),
  ]);
  return readFile(await file.path(), 'utf8');
}

async function choose(page, label, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByLabel(label).click(),
  ]);
  await chooser.setFiles(file);
}

test.beforeEach(async ({ page, request }) => {
  const signIn = await request.post(
    new URL(`/dev/sign-in/${testLogins.coordinator.email}`, stack.previewUrl())
      .href,
  );
  await page.addInitScript(
    json => localStorage.setItem('rotalight.office', json),
    await signIn.text(),
  );
  const [, officeUrl] = /Office +(\S+)/.exec(stack.output());
  await page.goto(`${officeUrl}pay`);
});

test('exporting timesheets downloads their CSV', async ({ page }) => {
  await press(page, 'Export timesheets');
  expect(await download(page, 'Export')).toContain(testLogins.employee.email);
});

test('a pay run made from the template adds its payslip', async ({ page }) => {
  await page.getByRole('tab', { name: 'Payslips' }).click();
  await press(page, 'Add a pay run');
  const template = await download(page, 'the template');
  const csv = template.replace(
    'ana.silva@example.com',
    testLogins.employee.email,
  );

  await choose(page, 'CSV of amounts', {
    name: 'run.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await choose(page, 'PDFs', {
    name: 'Ana-Silva.pdf',
    mimeType: 'application/pdf',
    buffer: pdfOfSize(100),
  });
  await press(page, 'Add payslips');

  await expect(page.getByRole('cell', { name: '£412.36' })).toBeVisible();
});

test('issuing for all listed leaves nothing to invoice', async ({ page }) => {
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await press(page, 'Issue for all listed');
  await press(page.getByRole('dialog'), 'Issue');
  await expect(page.getByText('Nothing to invoice.')).toBeVisible();
});
