import { expect, test } from '@playwright/test';
import { testLogins } from '../testLogins';
import { useDevStack } from './useDevStack';

const stack = useDevStack();

async function openPreview(page) {
  await page.goto(stack.previewUrl());
  const phone = page.getByRole('main');
  const tap = name => phone.getByRole('button', { name, exact: true }).click();
  return { phone, tap, panel: page.getByRole('complementary') };
}

test('a new starter signs in with the code that came over SMTP', async ({
  page,
}) => {
  const { phone, tap, panel } = await openPreview(page);
  await phone.getByLabel('E-mail address').fill(testLogins.newStarter.email);
  await tap('E-mail me a code');

  const subject = await panel.getByText(/is your Rotalight code/).textContent();
  await phone.getByLabel('Code', { exact: true }).fill(subject.slice(0, 6));

  await expect(phone.getByText('No upcoming shifts')).toBeVisible();
});

test('a check-in made in airplane mode is sent when it ends', async ({
  page,
}) => {
  const { phone, tap, panel } = await openPreview(page);
  await panel.getByRole('button', { name: 'Subcontractor' }).click();
  await expect(phone.getByRole('button', { name: 'Check in' })).toBeEnabled();

  await panel.getByLabel('Airplane mode').check();
  await tap('Check in');
  await expect(phone.getByText(/^Queued/)).toBeVisible();

  await panel.getByLabel('Airplane mode').uncheck();
  await expect(phone.getByText(/^Queued/)).toBeHidden();
  await expect(phone.getByRole('button', { name: 'Check out' })).toBeVisible();
});
