import { anAgency, aShift, aWorker } from '@rotalight/dev/testing/builders';
import { tap } from '@rotalight/dev/testing/gestures';
import { aPayslip } from '@rotalight/dev/testing/pay';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { aDocument, aVerifiedDocument } from '@rotalight/dev/testing/profile';
import { aPastShift, reject, signFor } from '@rotalight/dev/testing/timesheets';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen } from '@testing-library/react-native';

const server = useServerProcess();
const ONE_UNREAD = 'Notifications, 1 unread';

async function assignAShift() {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const phone = await aPhoneOf(server, worker);
  await screen.findByText('No upcoming shifts');
  await aShift(agency, { assigneeId: worker.id, notes: 'Ask for Sam.' });
  await screen.findByLabelText(ONE_UNREAD);
  return { phone, worker };
}

test('an assigned shift shows on Home by itself', async () => {
  await assignAShift();
  expect(
    await screen.findByRole('button', { name: 'Check in' }),
  ).toBeOnTheScreen();
});

test('a notification under the bell opens its record', async () => {
  await assignAShift();
  await tap(ONE_UNREAD);
  await tap(/Shift assigned to you/);
  expect(await screen.findByText('Ask for Sam.')).toBeOnTheScreen();
});

test('marking all as read clears the bell’s count', async () => {
  await assignAShift();
  await tap(ONE_UNREAD);
  await tap('Mark all as read');
  await tap('Back');
  expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
});

test('a local notification that launches the app opens its record', async () => {
  const { phone, worker } = await assignAShift();
  const { body } = await worker.get('/notifications');
  phone.restart();
  phone.tapNotification(body.items[0].id);
  expect(await screen.findByText('Ask for Sam.')).toBeOnTheScreen();
});

test('a rejection is listed with its reason', async () => {
  const { agency, worker, shift } = await aPastShift(server);
  await reject(agency, await signFor(worker, shift), 'The break is missing.');
  await aPhoneOf(server, worker);
  await tap(/Notifications/);
  expect(
    await screen.findByText(/Reason: The break is missing/),
  ).toBeOnTheScreen();
});

test('a notification of new pay opens that payslip', async () => {
  const { worker } = await aPayslip(server);
  await aPhoneOf(server, worker);
  await tap(ONE_UNREAD);
  await tap(/payslip/i);
  expect(
    await screen.findByRole('button', { name: 'Print' }),
  ).toBeOnTheScreen();
});

test('a decision on a document opens that one alone', async () => {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  await aVerifiedDocument(agency, worker, { expiresOn: '2030-01-01' });
  await aDocument(worker, { expiresOn: '2031-01-01' });
  await aPhoneOf(server, worker);
  await tap(ONE_UNREAD);
  await tap(/verified|approved/i);
  expect(await screen.findByText(/1 Jan 203/)).toHaveTextContent(/2030/);
});
