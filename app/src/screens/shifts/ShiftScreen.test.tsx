import {
  anAgency,
  anAssignedShift,
  aShift,
  aWorker,
  today,
} from '@rotalight/dev/testing/builders';
import { openTab, tap } from '@rotalight/dev/testing/gestures';
import { aPhone, aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen } from '@testing-library/react-native';

const server = useServerProcess();

async function lookAtOpenShift(terms = {}) {
  const agency = await anAgency(server);
  const shift = await aShift(agency, terms);
  const phone = await aPhoneOf(server, await aWorker(agency));
  await openTab('Find shifts');
  await tap(/Receptionist/);
  await screen.findByRole('button', { name: 'Accept' });
  return { agency, shift, phone };
}

test('acceptance 3: an accepted shift is in the schedule, assigned, at 100.00', async () => {
  await lookAtOpenShift({
    startAt: '2027-03-05T09:00:00Z',
    endAt: '2027-03-05T17:00:00Z',
  });
  await tap('Accept');
  await screen.findByText('Assigned');
  await tap('Back');

  await openTab('Schedule');
  await tap(/Assigned/);

  expect(await screen.findByText('£100.00')).toBeOnTheScreen();
});

test('a shift that somebody else took is no longer available, and leaves the list', async () => {
  const { agency, shift } = await lookAtOpenShift();
  await (await aWorker(agency)).post(`/shifts/${shift.id}/accept`);
  await tap('Accept');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(await screen.findByText('No open shifts right now')).toBeOnTheScreen();
});

test('accepting with no signal says that it needs a connection', async () => {
  const { phone } = await lookAtOpenShift();
  phone.setOnline(false);
  await tap('Accept');
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

test('a phone in New York shows a London shift in London’s time, named', async () => {
  const { worker } = await anAssignedShift(server);
  const phone = await aPhone(server);
  phone.setTimeZone('America/New_York');
  await phone.signIn(worker);
  expect(await screen.findByText('09:00–17:00 (London)')).toBeOnTheScreen();
});

test('too little rest warns first, and doesn’t block', async () => {
  const { agency, worker } = await anAssignedShift(server);
  await aShift(agency, {
    role: 'Porter',
    startAt: today('20:00'),
    endAt: today('23:00'),
  });
  await aPhoneOf(server, worker);
  await openTab('Find shifts');
  await tap(/Porter/);
  await tap('Accept');

  await screen.findByText('Only 3 h of rest between shifts');
  await tap('Take it anyway');
  expect(await screen.findByText('Assigned')).toBeOnTheScreen();
});

test('a map that fails gives way to the coordinates and radius', async () => {
  const { worker } = await anAssignedShift(server);
  const phone = await aPhoneOf(server, worker);
  phone.setMapFails(true);
  await openTab('Schedule');
  await tap(/Assigned/);

  expect(await screen.findByText('51.50000, -0.12000')).toBeOnTheScreen();
  expect(screen.getByText('Check in within 100 m of here')).toBeOnTheScreen();
});
