import { places, today } from '@rotalight/dev/testing/builders';
import { eventually } from '@rotalight/dev/testing/eventually';
import { openFromMenu, tap } from '@rotalight/dev/testing/gestures';
import { aPhoneOnLoneShift } from '@rotalight/dev/testing/lonePhone';
import { aPhone, aPhoneOf } from '@rotalight/dev/testing/phone';
import {
  aCheckpoint,
  aLoneShift,
  aWatchedShift,
} from '@rotalight/dev/testing/safety';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { fireEvent, screen } from '@testing-library/react-native';

const server = useServerProcess();
const RECEIVED = 'Your agency has your alert';

async function askForHelp() {
  await tap('Need help');
  await tap('Send the alert');
}

async function aPhoneWithoutShifts() {
  const lone = await aWatchedShift(server);
  const phone = await aPhone(server);
  phone.network.sabotage(call => call === 'GET /shifts' && 500);
  await phone.signIn(lone.worker);
  return { ...lone, phone };
}

const expectAlert = (lone, fields = {}) =>
  eventually(async () =>
    expect(await lone.alerts('help')).toMatchObject([fields]),
  );

test('the screen follows a call from unsent, to received, to acknowledged', async () => {
  const { phone, acknowledgeAll } = await aPhoneOnLoneShift(server);
  phone.setOnline(false);
  await askForHelp();
  await screen.findByText(/has not been reached. Keep the app open/);

  phone.setOnline(true);
  await screen.findByText(RECEIVED);

  await acknowledgeAll();
  expect(
    await screen.findByText('Acknowledged by your agency'),
  ).toBeOnTheScreen();
});

test('help is on offer on an ordinary shift, before the check-in too', async () => {
  const ordinary = await aLoneShift(server, { loneWorker: false });
  await aPhoneOf(server, ordinary.worker);
  await screen.findByRole('button', { name: 'Check in' });
  await askForHelp();
  await expectAlert(ordinary, { shiftId: ordinary.shift.id });
});

test('help is on offer on a phone that has yet to get the worker’s shifts', async () => {
  const lone = await aPhoneWithoutShifts();
  await askForHelp();
  await expectAlert(lone, { shiftId: lone.shift.id });
});

test('the question about help outlasts the arrival of the shifts', async () => {
  const lone = await aPhoneWithoutShifts();
  await tap('Need help');
  lone.phone.network.sabotage(() => undefined);
  lone.phone.setOnline(false);
  lone.phone.setOnline(true);
  await screen.findByText('Check out', { includeHiddenElements: true });

  await tap('Send the alert');

  await expectAlert(lone);
});

test('help goes at once while another write keeps getting 500', async () => {
  const lone = await aPhoneOnLoneShift(server, { isOnline: false });
  lone.phone.network.sabotage(call => call === 'POST /attendance' && 500);
  lone.phone.setOnline(true);
  await askForHelp();
  await expectAlert(lone, { checkInAt: null });
});

test('help goes with the last known position, and never waits for a new one', async () => {
  const lone = await aPhoneOnLoneShift(server);
  lone.phone.device.location.getFix = () => new Promise(() => {});
  await askForHelp();
  await expectAlert(lone, { lastPosition: { lat: places.onSite.lat } });
});

test('a fresh position follows a call for help', async () => {
  const lone = await aPhoneOnLoneShift(server);
  lone.phone.setPosition(places.farAway);
  await askForHelp();
  await expectAlert(lone, { lastPosition: { lat: places.farAway.lat } });
});

test('help gets through with the phone’s disk full', async () => {
  const lone = await aPhoneOnLoneShift(server);
  lone.phone.setStorageFull(true);
  await askForHelp();
  await expectAlert(lone);
});

test('help can be asked for from a screen that has crashed', async () => {
  const lone = await aWatchedShift(server);
  await aCheckpoint(lone.agency, lone.shift.siteId);
  const phone = await aPhoneOf(server, lone.worker);
  const quiet = jest.spyOn(console, 'error').mockImplementation();
  phone.device.camera.QrScanner = () => {
    throw new Error('A bug.');
  };
  await tap('Scan checkpoint');
  await screen.findByText('Something went wrong');
  quiet.mockRestore();

  await askForHelp();

  await expectAlert(lone, { shiftId: lone.shift.id });
});

test('an unsent call is on screen again after a restart', async () => {
  const { phone } = await aPhoneOnLoneShift(server, { isOnline: false });
  await askForHelp();
  await screen.findByText('Not sent yet');
  phone.restart();
  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
});

test('Home leads back to a call that nobody has acknowledged', async () => {
  await aPhoneOnLoneShift(server);
  await askForHelp();
  await tap('Close');
  await tap(/waiting to be acknowledged/);
  expect(await screen.findByText(RECEIVED)).toBeOnTheScreen();
});

test('Home leads back to a call before it has the worker’s shifts', async () => {
  await aPhoneWithoutShifts();
  await askForHelp();
  await tap('Close');
  await tap(/waiting to be acknowledged/);
  expect(await screen.findByText(RECEIVED)).toBeOnTheScreen();
});

test('an earlier due check does not cover a call for help', async () => {
  const { phone } = await aPhoneOnLoneShift(server);
  await phone.setTime(today('10:50'));
  await screen.findByText('Are you OK?');
  await tap('Need help');
  expect(await screen.findByText(RECEIVED)).toBeOnTheScreen();
});

test('the screen dials the agency’s emergency number', async () => {
  const { phone, coordinator } = await aPhoneOnLoneShift(server);
  await coordinator.patch('/admin/config', {
    emergencyNumber: '+44 20 7946 0999',
  });
  await askForHelp();
  await tap('Call the emergency number');
  expect(phone.openedUrls).toEqual(['tel:+442079460999']);
});

test('with no number set, the screen dials the emergency services', async () => {
  const { phone } = await aPhoneOnLoneShift(server, { isOnline: false });
  await askForHelp();
  await tap('Call the emergency services');
  expect(phone.openedUrls).toEqual(['tel:112']);
});

test('help does not wait for a disk that hangs', async () => {
  const lone = await aPhoneOnLoneShift(server);
  lone.phone.device.storage.set = () => new Promise(() => {});
  await askForHelp();
  await expectAlert(lone);
});

test('a second call goes ahead of a position that keeps failing', async () => {
  const { phone, checks } = await aPhoneOnLoneShift(server);
  phone.network.sabotage(call => call.endsWith('/position') && 500);
  await askForHelp();
  await screen.findByText(RECEIVED);
  await tap('Close');
  await askForHelp();
  await eventually(async () => expect(await checks()).toHaveLength(2));
});

test('signing out warns that a call for help is unsent', async () => {
  await aPhoneOnLoneShift(server, { isOnline: false });
  await askForHelp();
  await tap('Close');
  await openFromMenu('Sign out');
  expect(
    await screen.findByText(/call for help has not been sent/),
  ).toBeOnTheScreen();
});

test('the screen says that help was received, though the disk hangs', async () => {
  const { phone } = await aPhoneOnLoneShift(server);
  phone.device.storage.set = () => new Promise(() => {});
  await askForHelp();
  expect(await screen.findByText(RECEIVED)).toBeOnTheScreen();
});

test('another question doesn’t take the place of the one about help', async () => {
  const lone = await aPhoneOnLoneShift(server);
  const checkOut = screen.getByRole('button', { name: 'Check out' });
  await tap('Need help');
  fireEvent.press(checkOut);
  await tap('Send the alert');
  await expectAlert(lone);
});
