import { sampleFiles } from '@rotalight/dev/standIns/sampleFiles';
import { aShift, aWorker } from '@rotalight/dev/testing/builders';
import { anOpenExpenseForm } from '@rotalight/dev/testing/expenseForm';
import { openFromMenu, tap, typeInto } from '@rotalight/dev/testing/gestures';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

const server = useServerProcess();

async function aFilledForm() {
  const form = await anOpenExpenseForm(server);
  await form.fillIn();
  return form;
}

async function aQueuedClaim() {
  const form = await aFilledForm();
  form.phone.setOnline(false);
  await tap('Submit');
  await screen.findByText('Queued');
  return form;
}

async function aRefusedClaim() {
  const form = await aQueuedClaim();
  await form.agency.coordinator.patch('/admin/config', {
    expenseCategories: ['Fares'],
  });
  form.phone.setOnline(true);
  await tap('Not accepted');
  return form;
}

async function submit() {
  await tap('Submit');
  await screen.findByText('Submitted');
}

test('acceptance 9: an amount of 0 is refused, and 25.40 with a receipt is submitted', async () => {
  const { storedClaims } = await aFilledForm();
  await typeInto('Amount', '0');
  await tap('Submit');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an amount above 0.',
  );

  await typeInto('Amount', '25.40');
  await submit();
  expect(await storedClaims()).toMatchObject([
    { amount: '25.40', status: 'submitted' },
  ]);
});

test('a claim needs a receipt', async () => {
  await aFilledForm();
  await tap('Remove Attachment 1');
  await tap('Submit');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Add a photo or PDF of the receipt.',
  );
});

test('a form scrolls to a field that is wrong', async () => {
  await anOpenExpenseForm(server);
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementationOnce((_, measured) => measured(0, 508, 390, 80));
  await tap('Submit');
  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 500 }),
  );
});

test('a form reads out the first of its errors', async () => {
  await anOpenExpenseForm(server);
  const announce = jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockClear();
  await tap('Submit');
  await waitFor(() =>
    expect(announce).toHaveBeenLastCalledWith(
      'Receipt: Add a photo or PDF of the receipt.',
    ),
  );
});

test.each([
  ['25,40', 'GBP', '£25.40'],
  ['1.234', 'JOD', 'JOD 1.234'],
  ['500', 'jpy', 'JP¥500'],
])('%s %s shows as %s', async (amount, currency, shown) => {
  await aFilledForm();
  await typeInto('Amount', amount);
  await typeInto('Currency', currency);
  await submit();
  expect(screen.getByText(shown)).toBeOnTheScreen();
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  '1 February stays 1 February on a phone in %s',
  async zone => {
    const { phone, fillIn, storedClaims } = await anOpenExpenseForm(server);
    phone.setTimeZone(zone);
    phone.restart();
    await openFromMenu('Expenses');
    await tap('New expense');
    await fillIn();
    phone.setNextDatePick('2027-02-01');
    await tap('Date');
    await submit();
    await tap(/Train to the site/);

    expect(await screen.findByText('1 February 2027')).toBeOnTheScreen();
    expect(await storedClaims()).toMatchObject([{ date: '2027-02-01' }]);
  },
);

test('a claim can be linked to one of the worker’s shifts', async () => {
  const { agency, worker, phone, storedClaims } = await aFilledForm();
  phone.setOnline(false);
  const shift = await aShift(agency, { assigneeId: worker.id });
  phone.setOnline(true);
  await tap('Shift');
  await tap(/1 Mar, Harbour House/);
  await submit();
  expect(await storedClaims()).toMatchObject([{ shiftId: shift.id }]);
});

test('a claim whose reply is lost is sent again, and stored once', async () => {
  const { phone, storedClaims } = await aFilledForm();
  phone.network.failOnce('POST /expenses', 'lostReply');
  await submit();
  await waitFor(() =>
    expect(
      phone.network.calls.filter(call => call === 'POST /expenses'),
    ).toHaveLength(2),
  );
  expect(await storedClaims()).toHaveLength(1);
});

test('a queued receipt outlives the app and its temporary files', async () => {
  const { phone, worker, storedClaims } = await aQueuedClaim();
  phone.clearTemporaryFiles();
  phone.restart();
  await openFromMenu('Expenses');
  phone.setOnline(true);
  await screen.findByText('Submitted');

  const [claim] = await storedClaims();
  const { body } = await worker.get(`/files/${claim.receiptFileId}`);
  expect([...body]).toEqual([...sampleFiles.jpeg().bytes]);
});

test('the next person to sign in neither sees nor sends a queued claim', async () => {
  const { agency, phone } = await aQueuedClaim();
  phone.network.sabotage(call => call === 'POST /files' && 'lostRequest');
  await tap('Back');
  await openFromMenu('Sign out');
  await tap('Sign out');
  await screen.findByLabelText('E-mail address');
  phone.setOnline(true);
  await phone.signIn(await aWorker(agency));
  await openFromMenu('Expenses');

  expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
  const { calls } = phone.network;
  const sinceSignIn = calls.slice(calls.lastIndexOf('POST /auth/verify'));
  expect(sinceSignIn).not.toContain('POST /files');
});

test('with the phone’s storage full, the form says so and keeps its input', async () => {
  const { phone, storedClaims } = await aFilledForm();
  phone.setStorageFull(true);
  await tap('Submit');
  await screen.findByText(/storage is full/);

  phone.setStorageFull(false);
  await submit();
  expect(await storedClaims()).toMatchObject([{ amount: '25.40' }]);
});

test('a refused claim says why on its form', async () => {
  await aRefusedClaim();
  expect(
    await screen.findByText(/Choose one of your agency’s categories/),
  ).toBeOnTheScreen();
});

test('a refused claim opens with everything filled in', async () => {
  await aRefusedClaim();
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('25.40');
  expect(screen.getByText('Attachment 1')).toBeOnTheScreen();
});

test('a mended claim takes the place of the refused one', async () => {
  const { storedClaims } = await aRefusedClaim();
  await tap('Category');
  await tap('Fares');
  await submit();
  expect(screen.queryByText('Not accepted')).not.toBeOnTheScreen();
  expect(await storedClaims()).toMatchObject([{ category: 'Fares' }]);
});

test('a mended claim leaves no copy of its receipt behind', async () => {
  const { phone } = await aRefusedClaim();
  await tap('Category');
  await tap('Fares');
  await submit();
  await waitFor(() => expect(phone.getKeptFiles()).toEqual([]));
});

test('a queued claim whose receipt has gone asks for it again', async () => {
  const { phone } = await aQueuedClaim();
  phone.network.sabotage(call => call === 'POST /files' && 'lostRequest');
  await phone.device.files.remove(phone.getKeptFiles()[0]);
  phone.setOnline(true);
  await tap('Not accepted');
  expect(
    await screen.findByText(/Remove it and add it again/),
  ).toBeOnTheScreen();
});
