import { anAssignedShift, aWorker } from '@rotalight/dev/testing/builders';
import { openTab, tap, typeInto } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import {
  aRequestedShift,
  aShiftToRelease,
  declineRequest,
} from '@rotalight/dev/testing/requests';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen } from '@testing-library/react-native';

const server = useServerProcess();

async function openFromSchedule(worker) {
  const phone = await aPhoneOf(server, worker);
  await openTab('Schedule');
  await tap('Receptionist');
  await screen.findByText('£12.50 an hour');
  return phone;
}

test('a cancelled request leaves the shift open to request again', async () => {
  const { worker } = await aRequestedShift(server);
  await openFromSchedule(worker);
  await tap('Cancel request');
  await tap('Give it up');
  expect(
    await screen.findByRole('button', { name: 'Request' }),
  ).toBeOnTheScreen();
});

test('a declined request shows its reason once somebody else has the shift', async () => {
  const { agency, worker, shift } = await aRequestedShift(server);
  await declineRequest(agency, shift.request, 'No induction.');
  await (await aWorker(agency)).post(`/shifts/${shift.id}/accept`);
  await openFromSchedule(worker);
  expect(
    await screen.findByText('Your request was declined: No induction.'),
  ).toBeOnTheScreen();
});

test('a worker who asks to be released is told that the shift is still theirs', async () => {
  const { worker } = await anAssignedShift(server);
  await openFromSchedule(worker);
  await tap('Ask to be released');
  await typeInto('Reason', 'I am ill.');
  await tap('Send request');
  expect(await screen.findByText(/You asked to be released/)).toBeOnTheScreen();
});

test('a release asked for with no signal keeps its reason', async () => {
  const { worker } = await anAssignedShift(server);
  const phone = await openFromSchedule(worker);
  await tap('Ask to be released');
  await typeInto('Reason', 'I am ill.');
  phone.setOnline(false);
  await tap('Send request');
  await screen.findByText(/needs a connection/);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('I am ill.');
});

test('a declined release shows its reason', async () => {
  const { agency, worker, shift } = await aShiftToRelease(server);
  await declineRequest(agency, shift.request, 'No cover.');
  await openFromSchedule(worker);
  expect(
    await screen.findByText('This shift stays with you: No cover.'),
  ).toBeOnTheScreen();
});
