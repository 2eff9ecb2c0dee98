import { expect } from '@playwright/test';
import { aCheckIn, aShift, aSite, aWrite } from '../testing/builders';
import { press, submitDialog } from './gestures';
import { test } from './officeTest';

test('a weekly series has a shift for each person on each day', async ({
  page,
  agency,
  openOffice,
}) => {
  await aSite(agency);
  await openOffice('shifts');
  await press(page, 'Add shifts');
  await page.getByLabel(/^Site/).selectOption('Harbour House');
  await page.getByLabel('Repeat').selectOption('Weekly');
  await page.getByLabel('Tue').check();
  await page.getByLabel('Thu').check();
  await submitDialog(
    page,
    { Role: 'Cook', Rate: '12,50', People: '3', Until: '2027-03-14' },
    'Add',
  );
  await expect(page.getByText('Shifts added: 12.')).toBeVisible();
});

test('a changed shift shows its new times', async ({
  page,
  agency,
  openOffice,
}) => {
  await aShift(agency);
  await openOffice('shifts');
  await press(page, 'Change');
  await submitDialog(page, { End: '18:30' }, 'Save');
  await expect(page.getByRole('table')).toContainText('09:00–18:30');
});

test('a completed shift’s rate can be corrected', async ({
  page,
  agency,
  worker,
  openOffice,
}) => {
  const shift = await aShift(agency, { assigneeId: worker.id });
  await worker.post('/attendance', aCheckIn(shift));
  await worker.post('/attendance/check-out', aWrite({ shiftId: shift.id }));
  await openOffice('shifts');
  await press(page, 'Change rate');
  await submitDialog(page, { Rate: '15' }, 'Save');
  await expect(page.getByRole('table')).toContainText('£15.00');
});
