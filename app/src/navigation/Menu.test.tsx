import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { findMenuEntry, openFromMenu } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen } from '@testing-library/react-native';

const server = useServerProcess();
const anywhere = { includeHiddenElements: true };

test('a renamed screen has its new name when the app comes to the front', async () => {
  const agency = await anAgency(server);
  const phone = await aPhoneOf(server, await aWorker(agency));
  phone.network.setSocketDown(true);
  phone.setForeground(false);
  await agency.coordinator.patch('/admin/config', {
    labels: { schedule: 'Rota' },
  });

  phone.setForeground(true);
  await openFromMenu('Rota');

  expect(
    await screen.findByRole('heading', { name: 'Rota' }),
  ).toBeOnTheScreen();
});

test('a renamed label shows on an open phone at once', async () => {
  const agency = await anAgency(server);
  await aPhoneOf(server, await aWorker(agency));
  await screen.findByText('No upcoming shifts');
  await agency.coordinator.patch('/admin/config', {
    labels: { shifts: 'Duties' },
  });
  expect(await screen.findByText('No upcoming duties')).toBeOnTheScreen();
});

test('a module that is off leaves the tabs, the menu and Home', async () => {
  const agency = await anAgency(server, { enabledModules: ['schedule'] });
  await aPhoneOf(server, await aWorker(agency));
  await screen.findByText('No upcoming shifts');
  expect(screen.queryAllByText('Find shifts', anywhere)).toEqual([]);
});

test('the menu follows the agency’s order', async () => {
  const agency = await anAgency(server, { menu: ['schedule', 'home'] });
  await aPhoneOf(server, await aWorker(agency));
  await findMenuEntry('Home');
  expect(screen.getAllByRole('menuitem', anywhere)[0]).toHaveTextContent(
    'Schedule',
  );
});

test('the menu opens the agency’s privacy policy', async () => {
  const privacyUrl = 'https://example.com/privacy';
  const agency = await anAgency(server, { privacyUrl });
  const phone = await aPhoneOf(server, await aWorker(agency));
  await openFromMenu('Privacy policy');
  expect(phone.openedUrls).toEqual([privacyUrl]);
});
