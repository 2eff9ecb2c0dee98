import { writeFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { aSite } from '../testing/builders';
import { aCsv, chooseFile, download, press } from './gestures';
import { test } from './officeTest';

const staffList = email =>
  `Email;First name;Surname;Type\n${email};Zoë;Ng;PAYE\n`;

async function importFile(page, file) {
  await chooseFile(page, 'CSV file', file);
  await press(page.getByRole('dialog'), 'Import');
}

test.describe('an import of staff', () => {
  test.beforeEach(async ({ page, openOffice }) => {
    await openOffice('staff');
    await press(page, 'Import');
  });

  test('lists the people in the file', async ({ page }) => {
    await importFile(page, aCsv(staffList('zoe@example.com')));
    await expect(page.getByRole('table')).toContainText('Zoë Ng');
  });

  test('names the row and column that are wrong', async ({ page }) => {
    await importFile(page, aCsv(staffList('zoe')));
    await expect(page.getByRole('dialog')).toContainText(
      'Row 2, Email: Enter an e-mail address',
    );
  });

  test('takes the same file once it is corrected', async ({ page }) => {
    const file = test.info().outputPath('staff.csv');
    await writeFile(file, staffList('zoe'));
    await importFile(page, file);
    await page.getByText('Row 2, Email').waitFor();

    await writeFile(file, staffList('zoe@example.com'));
    await importFile(page, file);

    await expect(page.getByRole('table')).toContainText('Zoë Ng');
  });
});

test('shifts imported from the template are on the rota', async ({
  page,
  agency,
  openOffice,
}) => {
  await aSite(agency);
  await openOffice('shifts');
  await press(page, 'Import');
  const template = await download(page, 'the template');
  await importFile(page, aCsv(template.replace('2030-01-31', '02/03/2027')));
  await expect(page.getByRole('table')).toContainText(
    /Tue 2 Mar.*Receptionist/,
  );
});
