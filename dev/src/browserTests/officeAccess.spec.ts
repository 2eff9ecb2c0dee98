import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { fillEveryPage } from './fillEveryPage';
import { press } from './gestures';
import { test } from './officeTest';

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

const dialogs = [
  ['shifts', 'Add shifts'],
  ['shifts', 'Assign'],
  ['staff', 'Invite a worker'],
  ['staff', 'Import'],
  ['approvals?tab=bank', 'Ana Silva'],
  ['sites', 'Add a site'],
  ['news', 'Write news'],
  ['reports', 'New form'],
];

test.beforeEach(({ agency, worker }) => fillEveryPage(agency, worker));

const untilLoaded = page =>
  expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);

/** Runs a check on the page under each of its tabs, and gathers what it finds. */
async function findUnderEachTab(page, check) {
  const found = await check(page);
  for (const tab of (await page.getByRole('tab').all()).slice(1)) {
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    found.push(...(await check(page)));
  }
  return found;
}

async function seriousViolations(page) {
  await untilLoaded(page);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Tabs and radio buttons are left out: arrow keys move among those. */
async function controlsThatTabMisses(page) {
  await untilLoaded(page);
  const unreached = page.locator(
    ':is(a, button, input, select, textarea):not(:disabled, [role=tab], [type=radio], [aria-hidden=true], [data-reached]):visible',
  );
  await page.evaluate(() =>
    addEventListener('focusin', ({ target }) =>
      target.setAttribute('data-reached', ''),
    ),
  );
  const stops = await page
    .locator('a, button, input, select, textarea, [tabindex]')
    .count();
  for (let stop = 0; stop <= stops; stop++) await page.keyboard.press('Tab');
  return unreached.evaluateAll(missed =>
    missed.map(control => control.outerHTML),
  );
}

for (const path of paths) {
  test(`axe finds nothing serious at /office/${path}`, async ({
    page,
    openOffice,
  }) => {
    await openOffice(path);
    expect(await findUnderEachTab(page, seriousViolations)).toEqual([]);
  });

  test(`the keyboard reaches every control at /office/${path}`, async ({
    page,
    openOffice,
  }) => {
    await openOffice(path);
    expect(await findUnderEachTab(page, controlsThatTabMisses)).toEqual([]);
  });
}

for (const [path, button] of dialogs) {
  test(`axe finds nothing serious in the dialog behind “${button}”`, async ({
    page,
    openOffice,
  }) => {
    await openOffice(path);
    await press(page, button);
    expect(await seriousViolations(page)).toEqual([]);
  });
}

test('Escape closes only the upper of two dialogs', async ({
  page,
  openOffice,
}) => {
  await openOffice('approvals?tab=documents');
  await press(page, 'Ana Silva');
  await press(page, 'Show number');
  await page.getByRole('dialog').last().press('Escape');
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Ana Silva');
});
