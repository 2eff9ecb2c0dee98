import { eventually } from '@rotalight/dev/testing/eventually';
import { tap } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { aCheckpoint, aWatchedShift } from '@rotalight/dev/testing/safety';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { act, screen } from '@testing-library/react-native';

const server = useServerProcess();

async function aRound() {
  const lone = await aWatchedShift(server);
  const { code } = await aCheckpoint(lone.agency, lone.shift.siteId);
  const phone = await aPhoneOf(server, lone.worker);
  await screen.findByText('Scan checkpoint');
  return { ...lone, phone, code };
}

async function holdUp(phone, code) {
  await tap('Scan checkpoint');
  await screen.findByText(/^Point the camera/);
  for (let frame = 0; frame < 5; frame++)
    await act(async () => phone.scan(code));
}

test('a code that stays in view makes one record', async () => {
  const { phone, code, worker, shift } = await aRound();
  await holdUp(phone, code);
  // The check-out is sent after every scan that was queued.
  await tap('Check out');
  await tap('Check out');
  await eventually(async () =>
    expect((await worker.get(`/shifts/${shift.id}`)).body).toMatchObject({
      status: 'completed',
      attendance: { checkpointScans: [{}] },
    }),
  );
});

test('a scan with no signal is ticked on the shift', async () => {
  const { phone, code } = await aRound();
  phone.setOnline(false);
  await holdUp(phone, code);
  await tap(/Harbour House/);
  expect(
    await screen.findByLabelText('Main gate, scanned at 08:45'),
  ).toBeOnTheScreen();
});

test('another code is a wrong checkpoint, with no signal too', async () => {
  const { phone } = await aRound();
  phone.setOnline(false);
  await holdUp(phone, 'https://example.com/menu');
  expect(await screen.findByText('Wrong checkpoint')).toBeOnTheScreen();
});

test('the torch can be turned on', async () => {
  const { phone } = await aRound();
  await tap('Scan checkpoint');
  await tap('Turn the torch on');
  expect(phone.isTorchOn()).toBe(true);
});

test('a denied camera works once it is allowed', async () => {
  const { phone } = await aRound();
  phone.setCameraDenied(true);
  await tap('Scan checkpoint');
  await screen.findByText('The camera is off for this app');
  phone.setCameraDenied(false);
  await tap('Retry');
  expect(await screen.findByText(/^Point the camera/)).toBeOnTheScreen();
});

test('a camera that stops says so', async () => {
  const { phone } = await aRound();
  await tap('Scan checkpoint');
  await screen.findByText(/^Point the camera/);
  act(phone.breakScanner);
  expect(await screen.findByText('The camera has stopped')).toBeOnTheScreen();
});

test('with the module off, there is nothing to scan', async () => {
  const { agency, coordinator, worker, shift } = await aWatchedShift(server);
  await aCheckpoint(agency, shift.siteId);
  await coordinator.patch('/admin/config', { enabledModules: [] });
  await aPhoneOf(server, worker);
  await screen.findByText('Check out');
  expect(screen.queryByText('Scan checkpoint')).not.toBeOnTheScreen();
});
