import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { findMenuEntry, tap, typeInto } from '@rotalight/dev/testing/gestures';
import { aPhone, aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen } from '@testing-library/react-native';

const server = useServerProcess();

const suspend = (agency, worker) =>
  agency.coordinator.patch(`/admin/staff/${worker.id}`, {
    status: 'suspended',
  });

test('acceptance 1: a new starter sees no shifts, and the agency’s labels', async () => {
  const agency = await anAgency(server, {
    labels: { findShifts: 'Vacancies' },
  });
  await aPhoneOf(server, await aWorker(agency));

  expect(await screen.findByText('No upcoming shifts')).toBeOnTheScreen();
  expect(await findMenuEntry('Vacancies')).toBeOnTheScreen();
});

test('an address typed with capitals and a trailing space signs in', async () => {
  const { email } = await aWorker(await anAgency(server));
  await aPhoneOf(server, { email: `${email.toUpperCase()} ` });
  expect(await screen.findByText('No upcoming shifts')).toBeOnTheScreen();
});

test('an unknown address is told to ask for an invitation', async () => {
  await aPhone(server);
  await typeInto('E-mail address', 'stranger@example.com');
  await tap('E-mail me a code');
  await typeInto('Code', '123456');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /No code\? Ask your agency to invite you/,
  );
});

test('a suspended worker who proves the address is told to ask the agency', async () => {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  await suspend(agency, worker);
  await (await aPhone(server)).enterCodeFor(worker.email);
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Ask your agency to invite you',
  );
});

test('a worker who is suspended while signed in is signed out', async () => {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const phone = await aPhoneOf(server, worker);
  await suspend(agency, worker);
  phone.restart();
  expect(
    await screen.findByText('Ask your agency to invite you'),
  ).toBeOnTheScreen();
});

test('a worker of two agencies picks one', async () => {
  const { email } = await aWorker(await anAgency(server));
  const other = await anAgency(server, { labels: { shifts: 'Duties' } });
  await aWorker(other, { email });
  await server.query(`update agencies set name = 'Night Owls' where id = $1`, [
    other.id,
  ]);

  await (await aPhone(server)).enterCodeFor(email);
  await tap('Night Owls');

  expect(await screen.findByText('No upcoming duties')).toBeOnTheScreen();
});
