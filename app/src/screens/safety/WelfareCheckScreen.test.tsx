import { today } from '@rotalight/dev/testing/builders';
import { eventually } from '@rotalight/dev/testing/eventually';
import { tap } from '@rotalight/dev/testing/gestures';
import { aPhoneOnLoneShift, untilGone } from '@rotalight/dev/testing/lonePhone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

const server = useServerProcess();
const QUESTION = 'Are you OK?';

afterEach(() => jest.restoreAllMocks());

async function aDueCheck(options?) {
  const lone = await aPhoneOnLoneShift(server, options);
  await lone.phone.setTime(today('09:46'));
  await screen.findByText(QUESTION);
  return lone;
}

const expectStatuses = (lone, statuses) =>
  eventually(async () =>
    expect((await lone.checks()).map(check => check.status)).toEqual(statuses),
  );

test('acceptance 7: a check with no answer for 15 minutes escalates, and alerts the agency', async () => {
  const lone = await aDueCheck();
  await lone.phone.setTime(today('10:00'));
  await expectStatuses(lone, ['escalated']);
  expect(await lone.alerts()).toMatchObject([{ kind: 'no_response' }]);
});

test('the prompt counts down to the alert', async () => {
  await aDueCheck();
  expect(await screen.findByText('14:00')).toBeOnTheScreen();
});

test('“I’m OK” leads back to Home, with the time of the next check', async () => {
  await aDueCheck();
  await tap("I'm OK");
  expect(
    await screen.findByText('Next welfare check at 10:45'),
  ).toBeOnTheScreen();
});

test('“I’m OK” answers every check that is due', async () => {
  const { phone, checks } = await aPhoneOnLoneShift(server);
  phone.setOnline(false);
  await phone.setTime(today('10:50'));
  await tap("I'm OK");
  phone.setOnline(true);
  await eventually(async () =>
    expect(await checks()).toMatchObject([
      { response: 'ok' },
      { response: 'ok' },
    ]),
  );
});

test('“I’m OK” gets through with the phone’s disk full', async () => {
  const lone = await aDueCheck();
  lone.phone.setStorageFull(true);
  await tap("I'm OK");
  await expectStatuses(lone, ['answered']);
});

test('“Need help” on the prompt escalates its check with no confirmation', async () => {
  const lone = await aDueCheck();
  await tap('Need help');
  await expectStatuses(lone, ['escalated']);
});

test('a check answered before the check-in was sent counts', async () => {
  const lone = await aDueCheck({ isOnline: false });
  await tap("I'm OK");
  await untilGone(QUESTION);
  await lone.phone.setTime(today('10:30'));
  lone.phone.setOnline(true);
  await expectStatuses(lone, ['answered']);
});

test('while the check-in is unsent, Home says that nobody is watching', async () => {
  await aPhoneOnLoneShift(server, { isOnline: false });
  expect(screen.getByText(/^Nobody is watching/)).toBeOnTheScreen();
});

test('while a check-out is unsent, Home says that the agency may be alerted', async () => {
  const { phone } = await aPhoneOnLoneShift(server);
  phone.setOnline(false);
  await tap('Check out');
  await screen.findByText('Check out now?');
  await tap('Check out');
  expect(
    await screen.findByText(/doesn’t know that you have left/),
  ).toBeOnTheScreen();
});

test('after a refused check-in, Home says that nobody is watching', async () => {
  const { phone, shift } = await aPhoneOnLoneShift(server, { isOnline: false });
  await server.query('update sites set lat = 52 where id = $1', [shift.siteId]);
  // Or the check-in would stand, as it is inside the site's former fence.
  await server.query('delete from former_assignments where shift_id = $1', [
    shift.id,
  ]);
  phone.setOnline(true);
  await screen.findByText(/^You are not checked in/);
  expect(screen.getByText(/^Nobody is watching/)).toBeOnTheScreen();
});

test('while the check-in is unsent, the prompt promises no alert', async () => {
  await aDueCheck({ isOnline: false });
  expect(screen.getByText(/Nobody is watching/)).toBeOnTheScreen();
});

test('a notification that rang with the app closed and no signal opens the prompt', async () => {
  const { phone } = await aPhoneOnLoneShift(server, { isOnline: false });
  phone.setOwnClock(today('09:45'));
  phone.restart();
  phone.tapNotification(
    phone.getShownNotifications().find(({ data }) => data.type === 'welfare')
      .id,
  );
  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test('a check that the server awaits is asked, whatever the phone’s clock says', async () => {
  const { phone } = await aPhoneOnLoneShift(server);
  await server.setTime(today('09:46'));
  phone.setForeground(true);
  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test('the prompt covers an open dialog', async () => {
  const { phone } = await aPhoneOnLoneShift(server);
  await tap('Check out');
  await screen.findByText('Check out now?');
  await phone.setTime(today('09:45'));
  await screen.findByText(QUESTION);
  expect(screen.queryByText('Check out now?')).not.toBeOnTheScreen();
});

test('the prompt puts the keyboard away', async () => {
  const { phone } = await aPhoneOnLoneShift(server);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await phone.setTime(today('09:45'));
  await screen.findByText(QUESTION);
  await eventually(() => expect(dismiss).toHaveBeenCalled());
});

test('Android’s back button does not dismiss the prompt', async () => {
  const { phone } = await aPhoneOnLoneShift(server);
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await phone.setTime(today('09:45'));
  await screen.findByText(QUESTION);

  const [, pressBack] = listen.mock.lastCall;
  act(() => expect(pressBack()).toBe(true));

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('the app shows over the lock screen only until the check is answered', async () => {
  const { phone } = await aDueCheck();
  await eventually(() => expect(phone.isOverLockScreen()).toBe(true));
  await tap("I'm OK");
  await eventually(() => expect(phone.isOverLockScreen()).toBe(false));
});
