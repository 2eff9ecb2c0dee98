import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { openOffice } from './openOffice';
import { useDevStack } from './useDevStack';

const stack = useDevStack();
const paths = [
  '',
  'shifts',
  'approvals',
  'staff',
  'sites',
  'chat',
  'news',
  'reports',
  'pay',
  'customise',
];

/** Runs a check on the page under each of its tabs, and gathers what it finds. */
async function findUnderEachTab(page, path, check) {
  async function settle() {
    await page.getByRole('heading', { level: 1 }).waitFor();
    await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
  }
  await openOffice(page, stack, path);
  await settle();

  const found = await check(page);
  for (const tab of (await page.getByRole('tab').all()).slice(1)) {
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await settle();
    found.push(...(await check(page)));
  }
  return found;
}

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Tabs and radio buttons are left out: arrow keys move among those. */
async function controlsThatTabMisses(page) {
  const controls = page.locator(
    ':is(a, button, input, textarea):not(:disabled, [role=tab], [type=radio], [aria-hidden=true], [data-reached]):visible',
  );
  await page.evaluate(() =>
    addEventListener('focusin', ({ target }) =>
      target.setAttribute('data-reached', ''),
    ),
  );
  const presses =
    (await page.locator('a, button, input, textarea, [tabindex]').count()) + 1;
  for (let press = 0; press < presses; press++)
    await page.keyboard.press('Tab');
  return controls.evaluateAll(missed =>
    missed.map(control => control.outerHTML),
  );
}

for (const path of paths) {
  test(`axe finds nothing serious at /office/${path}`, async ({ page }) => {
    expect(await findUnderEachTab(page, path, seriousViolations)).toEqual([]);
  });

  test(`the keyboard reaches every control at /office/${path}`, async ({
    page,
  }) => {
    expect(await findUnderEachTab(page, path, controlsThatTabMisses)).toEqual(
      [],
    );
  });
}
