import { expect, test } from '@playwright/test';
import request from 'supertest';
import { aWrite } from '../testing/builders';
import { createClient, recordFrom } from '../testing/client';
import { deploy } from './deployment';
import { download, press, submitDialog } from './gestures';

const COORDINATOR = 'office@example.com';
const WORKER = 'ana@example.com';
let deployment;

test.beforeAll(async () => {
  deployment = await deploy(COORDINATOR);
});
test.afterAll(() => deployment.remove());

const open = (page, name) => page.getByRole('link', { name }).click();

async function signInToOffice(page) {
  await page.goto(deployment.url);
  await page.getByLabel('E-mail address').fill(COORDINATOR);
  await press(page, 'E-mail me a code');
  await page
    .getByLabel('Code')
    .fill(await deployment.codeMailedTo(COORDINATOR));
  await press(page, 'Sign in');
}

async function sendTimesheetAsWorker() {
  await request(deployment.url).post('/auth/code').send({ email: WORKER });
  const code = await deployment.codeMailedTo(WORKER);
  const { body: signIn } = await request(deployment.url)
    .post('/auth/verify')
    .send({ email: WORKER, code });
  const worker = createClient(deployment.url, signIn);

  const [{ id, startAt, endAt }] = (await worker.get('/shifts')).body.items;
  await recordFrom(
    worker.post(
      '/timesheets',
      aWrite({
        at: endAt,
        shiftId: id,
        startAt,
        endAt,
        breakMin: 30,
        signedName: 'Ana Silva',
      }),
    ),
  );
}

test('a new agency gets from its first site to a payroll export in the office alone', async ({
  page,
}) => {
  await signInToOffice(page);

  await open(page, 'Sites');
  await press(page, 'Add a site');
  await submitDialog(
    page,
    {
      Name: 'Harbour House',
      Address: '12 Quay Street',
      Latitude: '51.5000',
      Longitude: '-0.120',
    },
    'Save',
  );

  await open(page, 'Staff');
  await press(page, 'Invite a worker');
  await submitDialog(
    page,
    { 'First name': 'Ana', 'Last name': 'Silva', 'E-mail': WORKER },
    'Send the invitation',
  );

  await open(page, 'Shifts');
  await press(page, 'Add shifts');
  await page
    .getByRole('dialog')
    .getByLabel(/^Site/)
    .selectOption('Harbour House');
  await submitDialog(
    page,
    { Role: 'Receptionist', Date: '2024-06-03', Rate: '12.50' },
    'Add',
  );
  await press(page, /^Assign/);
  await submitDialog(page, {}, 'Assign Ana Silva');

  await sendTimesheetAsWorker();
  await open(page, 'Approvals');
  await page.getByRole('tab', { name: 'Timesheets' }).click();
  await press(page, /^Approve Ana Silva/);
  await page.getByText('No timesheets are waiting.').waitFor();

  await open(page, 'Pay');
  await press(page, 'Export timesheets');
  expect(await download(page, 'Export')).toMatch(
    /ana@example\.com.*7\.50.*93\.75/,
  );
});
