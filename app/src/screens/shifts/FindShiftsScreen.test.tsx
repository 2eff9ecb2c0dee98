import {
  anAgency,
  aShift,
  aSite,
  aWorker,
  places,
} from '@rotalight/dev/testing/builders';
import { openTab, tap } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';

const server = useServerProcess();

/** A receptionist is wanted here today, and a chef 11 km away on Friday. */
async function lookForShifts() {
  const agency = await anAgency(server);
  await aShift(agency);
  await aShift(agency, {
    siteId: (await aSite(agency, { name: 'The Grill', lat: 51.6 })).id,
    role: 'Chef',
    payRate: '15.20',
    startAt: '2027-03-05T09:00:00Z',
    endAt: '2027-03-05T17:00:00Z',
  });
  const phone = await aPhoneOf(server, await aWorker(agency));
  await openTab('Find shifts');
  await expectRoles('Receptionist', 'Chef');
  return phone;
}

function expectRoles(...roles) {
  return waitFor(() => {
    const shown = screen.getAllByText(/^(Receptionist|Chef)$/);
    expect(new Set(shown.map(text => text.props.children))).toEqual(
      new Set(roles),
    );
  });
}

async function filterBy(filter, choice) {
  await tap(filter);
  await tap(choice);
}

test('a picked date keeps that day’s shifts', async () => {
  const phone = await lookForShifts();
  phone.setNextDatePick('2027-03-05');
  await filterBy('Date', 'Choose a date');
  await expectRoles('Chef');
});

test('a distance keeps the nearby shifts, and says how far each is', async () => {
  const phone = await lookForShifts();
  phone.setPosition(places.farAway);
  await filterBy('Distance', 'Within 5 km');
  await expectRoles('Receptionist');
  expect(screen.getByText('Harbour House · 2 km')).toBeOnTheScreen();
});

test('the distance is measured from where the worker has moved to', async () => {
  const phone = await lookForShifts();
  await filterBy('Distance', 'Within 5 km');
  await expectRoles('Receptionist');

  await openTab('Home');
  phone.setPosition({ ...places.onSite, lat: 51.6 });
  await openTab('Find shifts');
  await expectRoles('Chef');
});

test('with location denied, the distance filter offers the settings', async () => {
  const phone = await lookForShifts();
  phone.setPosition('denied');
  await filterBy('Distance', 'Within 5 km');
  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});

test('a filter and its shifts outlast a restart with no signal', async () => {
  const phone = await lookForShifts();
  await filterBy('Rate', '£15.00 an hour or more');
  await expectRoles('Chef');

  phone.setOnline(false);
  phone.restart();
  await openTab('Find shifts');
  expect(await screen.findByText('£15.00+')).toBeOnTheScreen();
  await expectRoles('Chef');
});

test('filters that match nothing can be cleared in one tap', async () => {
  await lookForShifts();
  await filterBy('Date', 'Tomorrow');
  await tap('Clear filters');
  await expectRoles('Receptionist', 'Chef');
});
