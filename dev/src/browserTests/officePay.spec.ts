import { expect } from '@playwright/test';
import { pdfOfSize } from '../testing/files';
import { anApprovedDay, aSubcontractor } from '../testing/pay';
import { aCsv, chooseFile, download, press } from './gestures';
import { test } from './officeTest';

test('exporting timesheets downloads their CSV', async ({
  page,
  agency,
  worker,
  openOffice,
}) => {
  await anApprovedDay(agency, worker);
  await openOffice('pay');
  await press(page, 'Export timesheets');
  expect(await download(page, 'Export')).toContain(worker.email);
});

test('a pay run made from the template adds its payslip', async ({
  page,
  worker,
  openOffice,
}) => {
  await openOffice('pay?tab=payslips');
  await press(page, 'Add a pay run');
  const template = await download(page, 'the template');
  const csv = template.replace('ana.silva@example.com', worker.email);

  await chooseFile(page, 'CSV of amounts', aCsv(csv));
  await chooseFile(page, 'PDFs', {
    name: 'Ana-Silva.pdf',
    mimeType: 'application/pdf',
    buffer: pdfOfSize(100),
  });
  await press(page, 'Add payslips');

  await expect(page.getByRole('cell', { name: '£412.36' })).toBeVisible();
});

test('issuing for all listed leaves nothing to invoice', async ({
  page,
  agency,
  openOffice,
}) => {
  await agency.coordinator.patch('/admin/config', { invoiceAddress: 'London' });
  await anApprovedDay(agency, await aSubcontractor(agency));
  await openOffice('pay?tab=invoices');
  await press(page, 'Issue for all listed');
  await press(page, 'Issue');
  await expect(page.getByText('Nothing to invoice.')).toBeVisible();
});
