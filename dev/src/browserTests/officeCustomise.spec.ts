import { expect } from '@playwright/test';
import { fillIn, press } from './gestures';
import { test } from './officeTest';

async function save(page, { coordinator }) {
  await press(page, 'Save');
  await page.getByText('Saved.').waitFor();
  return (await coordinator.get('/config')).body.config;
}

test('the keyboard reorders the menu', async ({ page, agency, openOffice }) => {
  await openOffice('customise?tab=menu');
  await page.getByLabel('Move Home down').press('Enter');
  await page.keyboard.press('Enter');
  const { menu } = await save(page, agency);
  expect(menu.indexOf('home')).toBe(2);
});

test('an alert address is saved though Enter was never pressed', async ({
  page,
  agency,
  openOffice,
}) => {
  await openOffice('customise');
  await fillIn(page, { 'Alert addresses': 'duty@example.com' });
  const { alertEmails } = await save(page, agency);
  expect(alertEmails).toEqual(['duty@example.com']);
});

test('a bad alert address is refused beside its field', async ({
  page,
  openOffice,
}) => {
  await openOffice('customise');
  await fillIn(page, { 'Alert addresses': 'duty' });
  await press(page, 'Save');
  await expect(
    page.getByLabel('Alert addresses').first(),
  ).toHaveAccessibleDescription(/Enter an e-mail address/);
});

test('a label with a bad placeholder is refused', async ({
  page,
  openOffice,
}) => {
  await openOffice('customise?tab=labels');
  await press(page, 'Rename Schedule');
  await fillIn(page, { Wording: '{rota}' });
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('{rota} can’t be used');
});
