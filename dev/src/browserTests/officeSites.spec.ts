import { expect } from '@playwright/test';
import { aSite } from '../testing/builders';
import { aCheckpoint } from '../testing/safety';
import { press, submitDialog } from './gestures';
import { test } from './officeTest';

test('a position pasted from a map is saved with all its decimals', async ({
  page,
  openOffice,
}) => {
  await openOffice('sites');
  await press(page, 'Add a site');
  await submitDialog(
    page,
    {
      Name: 'Harbour House',
      Address: '12 Quay Street',
      Latitude: '51.50072919999999',
      Longitude: '-0.12462540000001',
    },
    'Save',
  );
  await expect(page.getByRole('table')).toContainText(
    '51.50072919999999, -0.12462540000001',
  );
});

test('the printed sheet holds the checkpoints’ signs and nothing else', async ({
  page,
  agency,
  openOffice,
}) => {
  await aCheckpoint(agency, (await aSite(agency)).id);
  await openOffice('sites');
  await press(page, 'Checkpoints');
  await page.emulateMedia({ media: 'print' });
  await expect(page.locator('body')).toHaveText(
    'Main gate Harbour House · Scan with Rotalight',
    { useInnerText: true },
  );
});
