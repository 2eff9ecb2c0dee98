import {
  anAssignedShift,
  aShift,
  today,
} from '@rotalight/dev/testing/builders';
import { aPhoneOnLoneShift } from '@rotalight/dev/testing/lonePhone';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { QueryClientProvider } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { createSocket } from '../../services/socket';

const server = useServerProcess();

function untilFetched() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  return waitFor(() => expect(client.isFetching()).toBe(0));
}

/** A phone that has been used, and whose app has since been killed. */
async function aClosedApp(channels?) {
  const { agency, worker } = await anAssignedShift(server);
  const phone = await aPhoneOf(server, worker, channels);
  await untilFetched();
  screen.unmount();
  return { agency, worker, phone };
}

function takeReads({ network }) {
  return network.calls
    .splice(0)
    .filter(call => call.startsWith('GET'))
    .sort();
}

test('Home shows from the cache while every call hangs', async () => {
  const { phone } = await aClosedApp();
  phone.network.sabotage(() => 'hang');
  phone.launch();
  expect(await screen.findByText('Receptionist')).toBeOnTheScreen();
});

test('a launch shows what changed while the app was closed', async () => {
  const { agency, worker, phone } = await aClosedApp();
  await aShift(agency, {
    assigneeId: worker.id,
    role: 'Porter',
    startAt: today('18:00'),
    endAt: today('20:00'),
  });
  phone.launch();
  expect(await screen.findByText('Porter')).toBeOnTheScreen();
});

test('at a launch, no call waits on another', async () => {
  const { phone } = await aClosedApp();
  const everyRead = new Set(takeReads(phone));
  phone.network.sabotage(() => 'hang');
  phone.launch();
  await waitFor(() =>
    expect(phone.network.calls).toEqual(expect.arrayContaining([...everyRead])),
  );
});

test('at a launch, no call is made twice', async () => {
  let socket;
  const { phone } = await aClosedApp({
    createSocket: url => (socket = createSocket(url)),
  });
  const everyRead = new Set(takeReads(phone));
  phone.launch();
  await waitFor(() => expect(socket.connected).toBe(true));
  await untilFetched();
  expect(takeReads(phone)).toEqual([...everyRead]);
});

test('a ticking timer redraws only itself', async () => {
  const { phone } = await aPhoneOnLoneShift(server);
  await untilFetched();
  // Whatever is drawn again is given new props.
  const drawn = new Set(screen.getAllByText(/./).map(text => text.props));

  phone.setOwnClock(
    new Date(phone.device.system.now().getTime() + 1000).toISOString(),
  );
  await screen.findByText('0:00:01');

  const redrawn = screen
    .getAllByText(/./)
    .filter(text => !drawn.has(text.props));
  expect(redrawn.map(text => text.props.role)).toEqual(['timer']);
});
