import { aBlock } from '@rotalight/dev/testing/availability';
import {
  anAgency,
  anAssignedShift,
  aShift,
  aWorker,
} from '@rotalight/dev/testing/builders';
import { openTab, tap } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen } from '@testing-library/react-native';

const server = useServerProcess();

async function aSchedule(...blocks) {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  for (const terms of blocks) await aBlock(worker, terms);
  const phone = await aPhoneOf(server, worker);
  await openTab('Schedule');

  async function pick(field, value) {
    phone.setNextDatePick(value);
    await tap(field);
  }
  const stored = async () =>
    (await worker.get('/availability/blocks')).body.items;
  return { agency, phone, pick, stored };
}

async function save() {
  await tap('Save');
  await screen.findByText('Availability saved');
}

/** Of a block on every Monday. */
async function chooseForSecondMonday(action) {
  const schedule = await aSchedule({ rrule: 'FREQ=WEEKLY' });
  await tap(/ 8 March, Unavailable/);
  await tap(/Every week/);
  await tap(action);
  return schedule;
}

test('acceptance 4: a shift on a Friday marked unavailable is blocked, with the reason', async () => {
  const { agency } = await aSchedule();
  await aShift(agency, {
    startAt: '2027-03-05T09:00:00Z',
    endAt: '2027-03-05T17:00:00Z',
  });
  await tap(/Friday,? 5 March/);
  await tap('Set availability');
  await tap('Unavailable', 'radio');
  await save();

  await openTab('Find shifts');
  await tap(/Receptionist/);

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(
    screen.getByText('You are unavailable at that time'),
  ).toBeOnTheScreen();
});

test('a repeat chosen in plain words reads back in them', async () => {
  const { pick } = await aSchedule();
  await tap('Set availability');
  await tap('Repeat');
  await tap('Every 2 weeks');
  await tap('Wed', 'checkbox');
  await pick('Repeat until', '2027-04-30');
  await save();
  expect(
    await screen.findByText('Every 2 weeks on Mon, Wed until 30 Apr 2027'),
  ).toBeOnTheScreen();
});

test('a window that ends before it starts shows the day that it ends on', async () => {
  const { pick } = await aSchedule();
  await tap('Set availability');
  await tap('Some hours', 'radio');
  await pick('Start', '22:00');
  await pick('End, next day', '06:00');
  await save();
  expect(await screen.findByText('22:00–06:00 Tue')).toBeOnTheScreen();
});

test('a single day stays single when its first day is moved back', async () => {
  const { pick, stored } = await aSchedule();
  await tap('Set availability');
  await pick('First day', '2027-02-20');
  await save();
  expect(await stored()).toMatchObject([{ toDate: '2027-02-20' }]);
});

test('days that run into their own repeat are refused on the form', async () => {
  const { pick } = await aSchedule();
  await tap('Set availability');
  await pick('Last day', '2027-03-03');
  await tap('Repeat');
  await tap('Every day');
  await tap('Save');
  expect(
    await screen.findByText(/run into their next repeat/),
  ).toBeOnTheScreen();
});

test('marking unavailable over an assigned shift warns first, naming it', async () => {
  const { worker } = await anAssignedShift(server);
  await aPhoneOf(server, worker);
  await openTab('Schedule');
  await screen.findByText('March 2027');
  await tap('Set availability');
  await tap('Save');

  await screen.findByText(/Receptionist, Mon,? 1 Mar 09:00–17:00/);
  await tap('Save anyway');
  expect(
    await screen.findByLabelText(/Today, Shift, Unavailable/),
  ).toBeOnTheScreen();
});

test('with no signal, the sheet says that it needs a connection', async () => {
  const { phone } = await aSchedule();
  phone.setOnline(false);
  await tap('Set availability');
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

test('closing the sheet after a change asks first', async () => {
  await aSchedule();
  await tap('Set availability');
  await tap('Some hours', 'radio');
  await screen.findByText('Start');
  await tap('Close');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('editing one day of a repeat leaves the others', async () => {
  await chooseForSecondMonday('Edit this day only');
  await tap('Available', 'radio');
  await save();
  expect(await screen.findByLabelText(/ 8 March, Available/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, Unavailable/)).toHaveLength(4);
});

test('editing every repeat changes the block from its first day', async () => {
  const { stored } = await chooseForSecondMonday('Edit every repeat');
  await tap('Available', 'radio');
  await save();
  expect(await stored()).toMatchObject([
    { kind: 'available', fromDate: '2027-03-01', rrule: 'FREQ=WEEKLY' },
  ]);
});

test('removing one day of a repeat leaves the others', async () => {
  await chooseForSecondMonday('Remove this day only');
  await screen.findByText('Nothing on this day');
  expect(screen.getAllByLabelText(/, Unavailable/)).toHaveLength(4);
});

test('removing every repeat leaves none', async () => {
  const { stored } = await chooseForSecondMonday('Remove every repeat');
  await tap('Remove');
  await screen.findByText('Nothing on this day');
  expect(await stored()).toEqual([]);
});
