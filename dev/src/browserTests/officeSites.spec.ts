import { expect } from '@playwright/test';
import { aSite } from '../testing/builders';
import { aCheckpoint } from '../testing/safety';
import { press } from './gestures';
import { test } from './officeTest';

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
