import { randomUUID } from 'node:crypto';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { testLogins } from '../testLogins';
import { clientOf, openOffice } from './openOffice';
import { useDevStack } from './useDevStack';

const stack = useDevStack();

/** Resolves to the banner, once it shows the call. */
async function callForHelp(page) {
  const worker = await clientOf(stack, testLogins.employee);
  await worker.post(`/welfare/${randomUUID()}/respond`, { response: 'help' });
  const banner = page.getByRole('region', { name: 'Open safety alerts' });
  await banner.waitFor();
  return banner;
}

async function pressWithNote(page, name) {
  await page.getByRole('button', { name }).click();
  await page.getByLabel('Note').fill('Spoke to them');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Keeps `window.playing` at the number of waves that are sounding. */
function countWaves() {
  window.playing = 0;
  window.OscillatorNode = class extends OscillatorNode {
    start() {
      window.playing++;
      this.onended = () => window.playing--;
      super.start();
    }
  };
}

test('an alert shows by itself on another page, with the worker’s number', async ({
  page,
}) => {
  await openOffice(page, stack, 'sites');
  await page.getByRole('heading', { name: 'Sites' }).waitFor();
  await expect(await callForHelp(page)).toContainText(
    /Amara Okafor needs help.*\+44 7700 900101/,
  );
});

test('an alert sounds until it is acknowledged', async ({ page }) => {
  const isSounding = () => page.evaluate(() => window.playing > 0);
  await page.addInitScript(countWaves);
  await openOffice(page, stack, '');
  await callForHelp(page);
  await expect.poll(isSounding).toBe(true);

  await pressWithNote(page, 'Acknowledge');

  await expect.poll(isSounding).toBe(false);
});

test('the page says that it can’t sound alerts, until it is clicked', async ({
  page,
}) => {
  // The browser takes Playwright's own scripts for a click.
  await page.addInitScript(() => {
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        this.suspend();
      }
    };
  });
  await openOffice(page, stack, '');
  const warning = page.getByText('won’t sound alerts');
  await expect(warning).toBeVisible();
  await page.getByRole('heading', { name: 'Today' }).click();
  await expect(warning).toBeHidden();
});

test('axe finds no fault in Today with an alert open', async ({ page }) => {
  await openOffice(page, stack, '');
  await callForHelp(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations).toEqual([]);
});

test('Today warns of lone shifts with no emergency number', async ({
  page,
}) => {
  const coordinator = await clientOf(stack, testLogins.coordinator);
  await coordinator.patch('/admin/config', { emergencyNumber: null });
  await openOffice(page, stack, '');
  await expect(page.getByText('no emergency number')).toBeVisible();
});

test('a coordinator can check a worker out', async ({ page }) => {
  await openOffice(page, stack, '');
  await pressWithNote(page, 'Check out');
  await expect(page.getByText('Nobody is checked in.')).toBeVisible();
});
