import {
  aCheckIn,
  anAssignedShift,
  today,
} from '@rotalight/dev/testing/builders';
import { openFromMenu, tap, typeInto } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { aPastShift, reject, signFor } from '@rotalight/dev/testing/timesheets';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen } from '@testing-library/react-native';

const server = useServerProcess();

async function openForm({ worker }) {
  const phone = await aPhoneOf(server, worker);
  await openFromMenu('Timesheets');
  await tap(/Receptionist/);
  return phone;
}

async function signAndSubmit() {
  await typeInto('Type your name to confirm', 'Ana Silva');
  await tap('Submit timesheet');
}

async function stored(worker) {
  return (await worker.get('/timesheets')).body.items;
}

test('acceptance 8: a timesheet shows as queued with no signal, and as submitted after', async () => {
  const { worker } = await aPastShift(server);
  const phone = await openForm({ worker });
  phone.setOnline(false);
  await signAndSubmit();
  expect(await screen.findByText('Queued')).toBeOnTheScreen();

  phone.setOnline(true);

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  expect(await stored(worker)).toMatchObject([{ hours: '8.00' }]);
});

test('the hours and pay follow the times and the break', async () => {
  const phone = await openForm(await aPastShift(server));
  phone.setNextDatePick('22:00');
  await tap('Start');
  await screen.findByText('22:00');
  phone.setNextDatePick('06:15');
  await tap('End');
  await typeInto('Break in minutes', '30');

  expect(await screen.findByText('7 h 45 min')).toBeOnTheScreen();
  expect(screen.getByText('about £96.88')).toBeOnTheScreen();
});

test('a break that is too long is pointed out as it is typed', async () => {
  await openForm(await aPastShift(server));
  await typeInto('Break in minutes', '241');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /half of the time/,
  );
});

test('a timesheet needs a typed name', async () => {
  await openForm(await aPastShift(server));
  await tap('Submit timesheet');
  expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in.');
});

test('a submitted timesheet is read-only', async () => {
  const { worker, shift } = await aPastShift(server);
  await signFor(worker, shift);
  await openForm({ worker });

  await screen.findByText('Signed by');
  expect(screen.queryByLabelText('Break in minutes')).not.toBeOnTheScreen();
});

test('a rejected timesheet shows why, and is corrected from what was sent', async () => {
  const { agency, worker, shift } = await aPastShift(server);
  const first = await signFor(worker, shift, { notes: 'Covered the desk' });
  await reject(agency, first, 'Add your break.');
  await openForm({ worker });
  await screen.findByText('Reason: Add your break.');

  await typeInto('Break in minutes', '30');
  await signAndSubmit();

  await screen.findByText('Submitted');
  expect(await stored(worker)).toMatchObject([
    { hours: '7.50', notes: 'Covered the desk' },
  ]);
});

test('with the phone’s storage full, the form says so and keeps its input', async () => {
  const phone = await openForm(await aPastShift(server));
  await typeInto('Notes', 'Covered the desk');
  phone.setStorageFull(true);
  await signAndSubmit();

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Covered the desk');
});

test('a worker who is checked in checks out first, and gets those times', async () => {
  const { worker, shift } = await anAssignedShift(server);
  await worker.post('/attendance', aCheckIn(shift));
  const phone = await aPhoneOf(server, worker);
  await tap(/Receptionist/);
  await tap('Timesheet');
  await screen.findByText('Check out first');

  await phone.setTime(today('17:04'));
  await tap('Check out');
  await screen.findByText('Check out now?');
  await tap('Check out');

  expect(await screen.findByText('08:45–17:04')).toBeOnTheScreen();
});

test('a shift that began and ended with no signal can be signed', async () => {
  const { worker } = await anAssignedShift(server);
  const phone = await aPhoneOf(server, worker);
  await screen.findByText('Receptionist');
  phone.setOnline(false);
  await phone.setTime(today('17:30'));
  phone.restart();

  await openFromMenu('Timesheets');
  await tap(/Receptionist/);
  await signAndSubmit();

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
});
