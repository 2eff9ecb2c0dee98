import { expect, test } from '@playwright/test';
import { anEmail, usualWorker } from '../testing/builders';
import { testLogins } from '../testLogins';
import { startDevStack } from './devStack';
import { press, rememberSignIn, submitDialog } from './gestures';

let stack, coordinator, phone, panel;

test.beforeAll(async () => {
  stack = await startDevStack();
  coordinator = await stack.actAs(testLogins.coordinator);
});
test.afterAll(() => stack.remove());

test.beforeEach(async ({ page }) => {
  await page.goto(stack.previewUrl);
  phone = page.getByRole('main');
  panel = page.getByRole('complementary');
});

async function signInAsNewStarter() {
  const email = anEmail();
  await coordinator.post('/admin/staff', { ...usualWorker, email });
  await phone.getByLabel('E-mail address').fill(email);
  await press(phone, 'E-mail me a code');

  const mail = panel
    .getByText(/is your Rotalight code/)
    .filter({ hasText: email });
  const code = (await mail.textContent()).slice(0, 6);
  await phone.getByLabel('Code', { exact: true }).fill(code);
}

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

test('a new starter signs in with the code that came over SMTP', async () => {
  await signInAsNewStarter();
  await expect(phone.getByText('No upcoming shifts')).toBeVisible();
});

test('a passkey added after a sign-in by code signs the worker in next time', async ({
  page,
}) => {
  await addVirtualAuthenticator(page);
  await signInAsNewStarter();
  await press(phone, 'Add a passkey');
  await expect(phone.getByText('Passkey added')).toBeVisible();

  await press(phone, 'Open the menu');
  await phone.getByRole('menuitem', { name: 'Sign out' }).click();
  await press(phone, 'Use a passkey');

  await expect(phone.getByText('No upcoming shifts')).toBeVisible();
});

test('a check-in made in airplane mode is sent when it ends', async () => {
  await press(panel, 'Subcontractor');
  await expect(phone.getByRole('button', { name: 'Check in' })).toBeEnabled();

  await panel.getByLabel('Airplane mode').check();
  await press(phone, 'Check in');
  await expect(phone.getByText(/^Queued/)).toBeVisible();

  await panel.getByLabel('Airplane mode').uncheck();
  await expect(phone.getByText(/^Queued/)).toBeHidden();
  await expect(phone.getByRole('button', { name: 'Check out' })).toBeVisible();
});

test('a label renamed in the office shows on an open phone', async ({
  context,
}) => {
  await press(panel, 'Employee');
  await phone.getByRole('tab', { name: 'Schedule' }).waitFor();

  const office = await context.newPage();
  await rememberSignIn(office, coordinator);
  await office.goto(`${stack.apiUrl}/office/customise?tab=labels`);
  await press(office, 'Rename Schedule');
  await submitDialog(office, { Wording: 'My rota' }, 'Save');

  await expect(phone.getByRole('tab', { name: 'My rota' })).toBeVisible();
});

test('the office opens at the address printed beside the preview’s', async ({
  page,
}) => {
  await page.goto(stack.officeUrl);
  await expect(page.getByText('The office, for coordinators')).toBeVisible();
});
