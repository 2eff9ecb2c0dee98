import { randomUUID } from 'node:crypto';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { aCheckIn, aShift, aWorker, today } from '../testing/builders';
import { fillIn, press, submitDialog } from './gestures';
import { test } from './officeTest';

/** Resolves to the banner, once it shows the call. */
async function callForHelp(page, worker) {
  await worker.post(`/welfare/${randomUUID()}/respond`, { response: 'help' });
  const banner = page.getByRole('region', { name: 'Open safety alerts' });
  await banner.waitFor();
  return banner;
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
  agency,
  openOffice,
}) => {
  const worker = await aWorker(agency, { phone: '+44 7700 900101' });
  await openOffice('sites');
  await expect(await callForHelp(page, worker)).toContainText(
    /Ana Silva needs help.*\+44 7700 900101/,
  );
});

test('an alert is in sight at the foot of a long page', async ({
  page,
  worker,
  openOffice,
}) => {
  await openOffice('customise?tab=labels');
  await page.getByRole('row').last().scrollIntoViewIfNeeded();
  await expect(await callForHelp(page, worker)).toBeInViewport({ ratio: 1 });
});

test('an alert is acknowledged over a half-filled form, which is kept', async ({
  page,
  worker,
  openOffice,
}) => {
  await openOffice('shifts');
  await press(page, 'Add shifts');
  await fillIn(page, { Role: 'Cook' });
  const banner = await callForHelp(page, worker);

  await press(banner, /^Acknowledge/);
  await fillIn(page.getByRole('dialog').last(), { Note: 'Spoke to her' });
  await press(page, 'Acknowledge');

  await expect(banner).toBeHidden();
  await expect(page.getByLabel('Role')).toHaveValue('Cook');
});

test('a second call during the note is pointed out before the alert closes', async ({
  page,
  worker,
  openOffice,
}) => {
  const callAt = time =>
    worker.post(`/welfare/${randomUUID()}/respond`, {
      response: 'help',
      at: today(time),
    });
  const banner = page.getByRole('region', { name: 'Open safety alerts' });
  await callAt('08:30');
  await openOffice('sites');
  await press(banner, /^Acknowledge/);
  await fillIn(page.getByRole('dialog'), { Note: 'Spoke to her' });
  await callAt('08:40');
  await expect(banner).toContainText('08:40');

  await press(page, 'Acknowledge');
  await expect(page.getByText(/called for help again/)).toBeVisible();
  await press(page, 'Acknowledge');
  await expect(banner).toBeHidden();
});

test('an alert sounds until it is acknowledged', async ({
  page,
  worker,
  openOffice,
}) => {
  const isSounding = () => page.evaluate(() => window.playing > 0);
  await page.addInitScript(countWaves);
  await openOffice('');
  const banner = await callForHelp(page, worker);
  await expect.poll(isSounding).toBe(true);

  await press(banner, /^Acknowledge/);
  await submitDialog(page, { Note: 'Spoke to her' }, 'Acknowledge');

  await expect.poll(isSounding).toBe(false);
});

test('the page says that it can’t sound alerts, until it is clicked', async ({
  page,
  openOffice,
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
  await openOffice('');
  const warning = page.getByText('won’t sound alerts');
  await expect(warning).toBeVisible();
  await page.getByRole('heading', { name: 'Today' }).click();
  await expect(warning).toBeHidden();
});

test('the page says when its live connection is down', async ({
  page,
  openOffice,
}) => {
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await openOffice('');
  await expect(page.getByText('The live connection is down')).toBeVisible();
});

test('axe finds no fault in Today with an alert open', async ({
  page,
  worker,
  openOffice,
}) => {
  await openOffice('');
  await callForHelp(page, worker);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations).toEqual([]);
});

test('Today warns of lone shifts with no emergency number', async ({
  page,
  agency,
  worker,
  openOffice,
}) => {
  await aShift(agency, { assigneeId: worker.id, loneWorker: true });
  await openOffice('');
  await expect(page.getByText('no emergency number')).toBeVisible();
});

test('an unfilled shift is assigned from Today', async ({
  page,
  agency,
  openOffice,
}) => {
  await aWorker(agency);
  await aShift(agency);
  await openOffice('?tab=unfilled');
  await press(page, 'Assign');
  await press(page, 'Assign Ana Silva');
  await expect(page.getByText('No shift in the next 24 hours')).toBeVisible();
});

test('a coordinator can check a worker out', async ({
  page,
  agency,
  worker,
  openOffice,
}) => {
  const shift = await aShift(agency, { assigneeId: worker.id });
  await worker.post('/attendance', aCheckIn(shift));
  await openOffice('');
  await press(page, 'Check out Ana Silva');
  await submitDialog(page, { Note: 'Her phone is flat' }, 'Check out');
  await expect(page.getByText('Nobody is checked in.')).toBeVisible();
});
