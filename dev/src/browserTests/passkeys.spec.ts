import { expect, test } from '@playwright/test';
import { testLogins } from '../testLogins';
import { useDevStack } from './useDevStack';

const stack = useDevStack();

async function addVirtualAuthenticator(page) {
  const chromium = await page.context().newCDPSession(page);
  await chromium.send('WebAuthn.enable');
  await chromium.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

test('a passkey added after a sign-in by code signs the worker in next time', async ({
  page,
}) => {
  await addVirtualAuthenticator(page);
  await page.goto(stack.previewUrl());
  const phone = page.getByRole('main');
  const tap = (name, role = 'button') =>
    phone.getByRole(role, { name }).click();

  await phone.getByLabel('E-mail address').fill(testLogins.newStarter.email);
  await tap('E-mail me a code');
  const subject = await page.getByText(/is your Rotalight code/).textContent();
  await phone.getByLabel('Code', { exact: true }).fill(subject.slice(0, 6));
  await tap('Add a passkey');
  await expect(phone.getByText('Passkey added')).toBeVisible();

  await tap('Open the menu');
  await tap('Sign out', 'menuitem');
  await tap('Use a passkey');

  await expect(phone.getByText('No upcoming shifts')).toBeVisible();
});
