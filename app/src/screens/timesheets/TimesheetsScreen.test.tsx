import { anAssignedShift, aShift } from '@rotalight/dev/testing/builders';
import { openFromMenu, tap } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import {
  aPastShift,
  signFor,
  workingDay,
} from '@rotalight/dev/testing/timesheets';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';

const server = useServerProcess();

async function oneSignedAndOneForgotten() {
  const { agency, worker, shift } = await aPastShift(server);
  await signFor(worker, shift);
  await aShift(agency, {
    assigneeId: worker.id,
    role: 'Porter',
    ...workingDay('2026-11-02'),
  });
  await aPhoneOf(server, worker);
}

test('acceptance 2: renamed to Hours, the menu and the titles say Hours', async () => {
  const { agency, worker } = await aPastShift(server);
  const phone = await aPhoneOf(server, worker);
  await agency.coordinator.patch('/admin/config', {
    labels: { timesheets: 'Hours' },
  });

  phone.restart();

  await openFromMenu('Hours');
  expect(
    await screen.findByRole('heading', { name: 'Hours' }),
  ).toBeOnTheScreen();
  await tap(/Receptionist/);
  await screen.findByRole('button', { name: 'Submit hours' });
  expect(screen.queryByText(/timesheet/i)).not.toBeOnTheScreen();
});

test('a shift from months ago that was never signed comes first', async () => {
  await oneSignedAndOneForgotten();
  await openFromMenu('Timesheets');

  const [first, second] = await screen.findAllByRole('button', {
    name: /Harbour House/,
  });
  expect(first).toHaveTextContent(/Porter.*Draft/);
  expect(second).toHaveTextContent(/Receptionist.*Submitted/);
});

test('Home counts the timesheets to sign', async () => {
  await oneSignedAndOneForgotten();
  const tile = await screen.findByRole('button', { name: /to sign/ });
  await waitFor(() => expect(tile).toHaveTextContent(/^1/));
});

test('the menu counts the timesheets to sign', async () => {
  await oneSignedAndOneForgotten();
  const menu = screen.getByLabelText('Menu', { includeHiddenElements: true });
  await waitFor(() => expect(menu).toHaveTextContent(/Timesheets1/));
});

test('a shift that has not begun has nothing to sign', async () => {
  await aPhoneOf(server, (await anAssignedShift(server)).worker);
  await openFromMenu('Timesheets');
  expect(await screen.findByText('No timesheets yet')).toBeOnTheScreen();
});

test('with timesheets switched off, Home doesn’t mention them', async () => {
  const { agency, worker } = await aPastShift(server);
  await agency.coordinator.patch('/admin/config', { enabledModules: [] });
  await aPhoneOf(server, worker);

  await screen.findByText('No upcoming shifts');
  expect(screen.queryByText(/timesheet/i)).not.toBeOnTheScreen();
});
