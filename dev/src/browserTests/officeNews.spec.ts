import { expect } from '@playwright/test';
import { fillIn, press, submitDialog } from './gestures';
import { test } from './officeTest';

test.beforeEach(async ({ page, openOffice }) => {
  await openOffice('news');
  await press(page, 'Write news');
});

test('the preview links only what a phone would open', async ({ page }) => {
  await fillIn(page, { Text: '[Call](tel:123) or [look](http://example.com)' });
  const preview = page.getByRole('group', { name: 'Preview' });
  await expect(preview.getByRole('link')).toHaveText(['Call']);
});

test('published news is listed', async ({ page }) => {
  await submitDialog(
    page,
    { Title: 'Bank holiday', Text: 'We close on Monday.' },
    'Publish to all staff',
  );
  await expect(page.getByRole('table')).toContainText('Bank holiday');
});
