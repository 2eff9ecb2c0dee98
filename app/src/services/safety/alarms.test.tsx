import { today } from '@rotalight/dev/testing/builders';
import { eventually } from '@rotalight/dev/testing/eventually';
import { tap } from '@rotalight/dev/testing/gestures';
import { aPhoneOnLoneShift, untilGone } from '@rotalight/dev/testing/lonePhone';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { aLoneShift } from '@rotalight/dev/testing/safety';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen } from '@testing-library/react-native';

const server = useServerProcess();

const isWelfare = ({ data }) => data.type === 'welfare';
const ringing = phone => phone.getShownNotifications().filter(isWelfare);
const alarmTimes = phone =>
  phone
    .getScheduledNotifications()
    .filter(isWelfare)
    .map(({ at }) => at.toISOString())
    .sort();

const expectFirstAlarm = (phone, time) =>
  eventually(() => expect(alarmTimes(phone)[0]).toBe(today(time)));
const expectNoAlarms = phone =>
  eventually(() => expect(alarmTimes(phone)).toEqual([]));

test('a check-in with no signal sets each check to ring when due and when missed', async () => {
  const { phone } = await aPhoneOnLoneShift(server, { isOnline: false });
  await eventually(() =>
    expect(alarmTimes(phone).slice(0, 3)).toEqual(
      ['09:45', '09:55', '10:45'].map(today),
    ),
  );
});

test('a phone whose clock is fast sets its alarms by that clock', async () => {
  const { worker } = await aLoneShift(server);
  const phone = await aPhoneOf(server, worker);
  phone.setOwnClock(today('10:45'));
  await tap('Check in');
  await screen.findByText(/^Next welfare check/);
  await untilGone(/^Nobody is watching/);
  await expectFirstAlarm(phone, '11:45');
});

test('a short interval leaves room for the phone’s other notifications', async () => {
  const lone = await aLoneShift(server);
  await lone.checkIn({ welfareIntervalMin: 5 });
  const phone = await aPhoneOf(server, lone.worker);
  await eventually(() => expect(alarmTimes(phone)).toHaveLength(40));
});

test('an answer silences its check, and its second ring', async () => {
  const { phone } = await aPhoneOnLoneShift(server, { isOnline: false });
  await expectFirstAlarm(phone, '09:45');
  await phone.setTime(today('09:45'));
  expect(ringing(phone)).toHaveLength(1);

  await tap("I'm OK");

  await expectFirstAlarm(phone, '10:45');
  expect(ringing(phone)).toEqual([]);
});

test('a check-out cancels the alarms', async () => {
  const { phone } = await aPhoneOnLoneShift(server, { isOnline: false });
  await expectFirstAlarm(phone, '09:45');
  await tap('Check out');
  await tap('Check out');
  await expectNoAlarms(phone);
});

test('a coordinator’s check-out cancels the alarms', async () => {
  const { phone, worker, shift, coordinator } = await aPhoneOnLoneShift(server);
  await expectFirstAlarm(phone, '09:45');
  const { attendance } = (await worker.get(`/shifts/${shift.id}`)).body;
  await coordinator.post(`/admin/attendance/${attendance.id}/check-out`, {
    note: 'She has gone home',
  });
  await expectNoAlarms(phone);
});

test('a launch sets lost alarms again', async () => {
  const { phone } = await aPhoneOnLoneShift(server, { isOnline: false });
  await expectFirstAlarm(phone, '09:45');
  await phone.device.notifications.cancelAll();
  phone.restart();
  await expectFirstAlarm(phone, '09:45');
});

test.each([
  ['notifications', /need notifications/],
  ['exactAlarms', /Allow alarms/],
  ['fullScreen', /Allow full-screen/],
])('with %s denied, Home leads to that setting', async (permission, banner) => {
  const { phone } = await aPhoneOnLoneShift(server);
  phone.setNotificationPermissions({ [permission]: false });
  phone.setForeground(true);
  await tap(banner);
  await eventually(() =>
    expect(phone.openedUrls).toEqual([`app-settings:${permission}`]),
  );
});
