import {
  anAssignedShift,
  places,
  today,
} from '@rotalight/dev/testing/builders';
import { eventually } from '@rotalight/dev/testing/eventually';
import { tap, typeInto } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen } from '@testing-library/react-native';

const server = useServerProcess();

async function arriveAt(position) {
  const { worker, shift } = await anAssignedShift(server);
  const phone = await aPhoneOf(server, worker);
  phone.setPosition(position);
  await screen.findByRole('button', { name: 'Check in' });

  const expectStored = fields =>
    eventually(async () =>
      expect((await worker.get(`/shifts/${shift.id}`)).body).toMatchObject(
        fields,
      ),
    );
  return { phone, expectStored };
}

test('acceptance 5: a check-in 40 m from the site is inside, and starts the shift', async () => {
  const { expectStored } = await arriveAt(places.onSite);
  await tap('Check in');
  await expectStored({
    status: 'inProgress',
    attendance: { insideFence: true },
  });
});

test('acceptance 6: a check-in 2 km away needs a reason, and is flagged', async () => {
  const { expectStored } = await arriveAt(places.farAway);
  await tap('Check in');
  await tap('Check in anyway');
  expect(await screen.findByRole('alert')).toHaveTextContent('Give a reason.');

  await typeInto('Reason', 'Sent to the other gate');
  await tap('Check in anyway');

  await expectStored({
    attendance: { flags: ['outside'], outsideReason: 'Sent to the other gate' },
  });
});

test('a worker who is told how far away they are can try again', async () => {
  const { phone, expectStored } = await arriveAt(places.farAway);
  await tap('Check in');
  await screen.findByText('You seem to be 2 km from Harbour House');

  phone.setPosition(places.onSite);
  await tap('Try again');

  await expectStored({ attendance: { flags: [] } });
});

test('a fix worse than 200 m is retried once', async () => {
  const { expectStored } = await arriveAt([
    { ...places.farAway, accuracyM: 900 },
    places.onSite,
  ]);
  await tap('Check in');
  await expectStored({ attendance: { accuracyM: places.onSite.accuracyM } });
});

test('with location denied, a reason checks the worker in', async () => {
  const { expectStored } = await arriveAt('denied');
  await tap('Check in');
  await typeInto('Reason', 'I keep location off');
  await tap('Check in anyway');
  await expectStored({ attendance: { flags: ['no_location'] } });
});

test('before the window opens, the button says when it will', async () => {
  const { worker } = await anAssignedShift(server, { startAt: today('14:00') });
  await aPhoneOf(server, worker);
  expect(
    await screen.findByText('You can check in from 13:30'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
});

test('a queued check-in shows as checked in after a restart with no signal', async () => {
  const { phone } = await arriveAt(places.onSite);
  phone.setOnline(false);
  await tap('Check in');
  await screen.findByText(/^Queued/);

  phone.restart();

  expect(await screen.findByText('On shift')).toBeOnTheScreen();
});

test('a shift worked with no signal arrives later, with its own times', async () => {
  const { phone, expectStored } = await arriveAt(places.onSite);
  phone.setOnline(false);
  await tap('Check in');
  await screen.findByText('On shift');
  await phone.setTime(today('17:05'));
  await tap('Check out');
  await tap('Check out');
  await screen.findByText('No upcoming shifts');

  await phone.setTime(today('20:00'));
  phone.setOnline(true);

  await expectStored({
    attendance: { checkInAt: today('08:45'), checkOutAt: today('17:05') },
  });
});

test('going back from a typed reason asks first', async () => {
  const { worker } = await anAssignedShift(server);
  const phone = await aPhoneOf(server, worker);
  phone.setPosition(places.farAway);
  await tap('Check in');
  await typeInto('Reason', 'Sent to the annexe');
  await tap('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
