import { aBlock } from '@rotalight/dev/testing/availability';
import { anAssignedShift, aShift } from '@rotalight/dev/testing/builders';
import { openTab, tap } from '@rotalight/dev/testing/gestures';
import { aPhone, aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';

const server = useServerProcess();
const nineToFive = date => ({
  startAt: `${date}T09:00:00Z`,
  endAt: `${date}T17:00:00Z`,
});

async function openSchedule(worker) {
  const phone = await aPhoneOf(server, worker);
  await openTab('Schedule');
  await screen.findByText('March 2027');
  return phone;
}

test('tapping a day shows its shift', async () => {
  const { worker } = await anAssignedShift(server, nineToFive('2027-03-17'));
  await openSchedule(worker);
  await tap(/ 17 March, Shift$/);
  expect(await screen.findByText('Receptionist')).toBeOnTheScreen();
});

test('a week adds up its own hours and pay', async () => {
  const { agency, worker } = await anAssignedShift(server, { breakMin: 30 });
  for (const date of ['2027-03-07', '2027-03-08']) {
    await aShift(agency, { ...nineToFive(date), assigneeId: worker.id });
  }
  await openSchedule(worker);
  await tap('Week', 'radio');

  expect(await screen.findByText('15 h 30 min')).toBeOnTheScreen();
  expect(screen.getByText('about £193.75')).toBeOnTheScreen();
});

test('a week counts its requests apart', async () => {
  const { agency, worker } = await anAssignedShift(server);
  const asked = await aShift(agency, {
    ...nineToFive('2027-03-03'),
    needsApproval: true,
  });
  await worker.post(`/shifts/${asked.id}/accept`);
  await openSchedule(worker);
  await tap('Week', 'radio');

  expect(
    await screen.findByText('Plus 8 h requested, about £100.00'),
  ).toBeOnTheScreen();
});

test('a month from before the recent shifts is fetched as it is opened', async () => {
  const { worker } = await anAssignedShift(server, nineToFive('2027-01-05'));
  await openSchedule(worker);
  await tap('Previous month');
  await screen.findByText('February 2027');
  await tap('Previous month');
  expect(await screen.findByLabelText(/ 5 January, Shift$/)).toBeOnTheScreen();
});

test('an earlier month that can’t be fetched says so', async () => {
  const { worker } = await anAssignedShift(server);
  const phone = await openSchedule(worker);
  await tap('Previous month');
  await screen.findByText('February 2027');
  phone.setOnline(false);
  await tap('Previous month');
  expect(await screen.findByText(/could not be loaded/)).toBeOnTheScreen();
});

test('a schedule that was never opened shows its shifts and repeats offline', async () => {
  const { worker } = await anAssignedShift(server, nineToFive('2027-04-05'));
  await aBlock(worker, { kind: 'available', rrule: 'FREQ=WEEKLY' });
  const phone = await aPhoneOf(server, worker);
  await waitFor(async () => {
    const saved = JSON.stringify(await phone.device.storage.getUnder('cache/'));
    expect(saved).toContain('FREQ=WEEKLY');
    expect(saved).toContain('Receptionist');
  });
  phone.setOnline(false);
  phone.restart();

  await openTab('Schedule');
  await tap('Next month');
  expect(
    await screen.findByLabelText(/ 5 April, Shift, Available$/),
  ).toBeOnTheScreen();
});

test('a shift is on its site’s day, wherever the phone is', async () => {
  const { worker } = await anAssignedShift(server, {
    startAt: '2027-03-10T02:00:00Z',
    endAt: '2027-03-10T06:00:00Z',
  });
  const phone = await aPhone(server);
  phone.setTimeZone('America/Los_Angeles');
  await phone.signIn(worker);
  await openTab('Schedule');
  expect(await screen.findByLabelText(/ 10 March, Shift$/)).toBeOnTheScreen();
});

test('a day that is both available and unavailable shows as unavailable', async () => {
  const { worker } = await anAssignedShift(server);
  await aBlock(worker, { fromDate: '2027-03-02' });
  await aBlock(worker, { kind: 'available', rrule: 'FREQ=DAILY' });
  await openSchedule(worker);
  expect(
    await screen.findByLabelText(/ 2 March, Unavailable$/),
  ).toBeOnTheScreen();
});

test('availability is hidden while its module is off', async () => {
  const { agency, worker } = await anAssignedShift(server);
  await aBlock(worker);
  await agency.coordinator.patch('/admin/config', {
    enabledModules: ['schedule'],
  });
  await openSchedule(worker);
  expect(screen.queryByText(/availab/i)).not.toBeOnTheScreen();
});
