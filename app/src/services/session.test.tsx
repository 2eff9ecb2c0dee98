import { createTestDevice } from '@rotalight/dev/standIns/testDevice';
import {
  anAssignedShift,
  aWorker,
  today,
} from '@rotalight/dev/testing/builders';
import { eventually } from '@rotalight/dev/testing/eventually';
import { openFromMenu, tap } from '@rotalight/dev/testing/gestures';
import { createNetwork } from '@rotalight/dev/testing/network';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen } from '@testing-library/react-native';
import { createServices } from './createServices';

const server = useServerProcess();

async function queueCheckIn() {
  const { agency, worker, shift } = await anAssignedShift(server);
  const phone = await aPhoneOf(server, worker);
  await screen.findByText('Receptionist');
  phone.setOnline(false);
  await tap('Check in');
  await screen.findByText(/^Queued/);

  const stored = () =>
    server.query('select user_id from attendance where shift_id = $1', [
      shift.id,
    ]);
  return { agency, worker, phone, stored };
}

async function signOutAnyway() {
  await openFromMenu('Sign out');
  await tap('Sign out');
  await screen.findByLabelText('E-mail address');
}

test('a write queued when the sign-in expires is sent after the next one', async () => {
  const { worker, phone, stored } = await queueCheckIn();
  await phone.setTime('2027-07-01T09:00:00Z');
  phone.setOnline(true);
  await screen.findByText(/Your sign-in has expired/);

  await phone.signIn(worker);

  await eventually(async () =>
    expect(await stored()).toEqual([{ user_id: worker.id }]),
  );
});

test('signing out warns of what is unsent', async () => {
  await queueCheckIn();
  await openFromMenu('Sign out');
  expect(await screen.findByText(/Not sent yet: 1/)).toBeOnTheScreen();
});

test('signing out erases the cache', async () => {
  const { phone } = await queueCheckIn();
  await signOutAnyway();
  await eventually(async () =>
    expect(await phone.device.storage.getUnder('cache/')).toEqual({}),
  );
});

test('a cache that can’t be read leaves the worker signed in', async () => {
  const { worker } = await anAssignedShift(server);
  const phone = await aPhoneOf(server, worker);
  await phone.device.storage.set(`cache/${worker.id}/damaged`, '{');
  phone.restart();
  expect(await screen.findByText('Receptionist')).toBeOnTheScreen();
});

test('the next user neither sees nor sends what the last one queued', async () => {
  const { agency, phone } = await queueCheckIn();
  await signOutAnyway();
  const next = await aWorker(agency);
  phone.setOnline(true);

  await phone.signIn(next);

  expect(await screen.findByText('No upcoming shifts')).toBeOnTheScreen();
  expect(phone.network.calls).not.toContain('POST /attendance');
});

test('five 401s at once and a lost refresh leave the worker signed in', async () => {
  const { worker } = await anAssignedShift(server);
  const network = await createNetwork(server.url);
  network.setSocketDown(true);
  const { session } = createServices(createTestDevice().device, network.url);
  await session.begin({ ...worker.tokens, user: worker });
  const fiveCalls = () =>
    Promise.allSettled(
      [1, 2, 3, 4, 5].map(() => session.account().api.get('/config')),
    );

  await server.setTime(today('10:00'));
  network.failOnce('POST /auth/refresh', 'lostReply');
  await fiveCalls();
  const retried = await fiveCalls();
  session.close();
  network.close();

  expect(retried.map(call => call.status)).toEqual(Array(5).fill('fulfilled'));
  expect(
    network.calls.filter(call => call === 'POST /auth/refresh'),
  ).toHaveLength(2);
});
