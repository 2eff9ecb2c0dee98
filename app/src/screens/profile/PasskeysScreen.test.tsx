import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { openFromMenu, tap } from '@rotalight/dev/testing/gestures';
import { aPhone } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen } from '@testing-library/react-native';

const OFFER = 'Skip the code next time';

const server = useServerProcess();

async function aPhoneWithPasskeys() {
  const phone = await aPhone(server);
  phone.setPasskeysSupported(true);
  phone.restart();
  return phone;
}

async function reachTheOffer() {
  const phone = await aPhoneWithPasskeys();
  await phone.signIn(await aWorker(await anAgency(server)));
  await screen.findByText(OFFER);
  return phone;
}

async function addPasskey() {
  await reachTheOffer();
  await tap('Add a passkey');
  await screen.findByText('Passkey added');
}

test('a passkey signs the worker in with nothing typed', async () => {
  await addPasskey();
  await openFromMenu('Sign out');
  await tap('Use a passkey');
  expect(await screen.findByText('No upcoming shifts')).toBeOnTheScreen();
});

test('the offer can be dismissed', async () => {
  await reachTheOffer();
  await tap('Not now');
  expect(screen.queryByText(OFFER)).not.toBeOnTheScreen();
});

test('the offer is not made again at the next launch', async () => {
  const phone = await reachTheOffer();
  phone.restart();
  await screen.findByText('No upcoming shifts');
  expect(screen.queryByText(OFFER)).not.toBeOnTheScreen();
});

test('taking up the offer late asks for a fresh sign-in', async () => {
  await reachTheOffer();
  await server.passMinutes(6);
  await tap('Add a passkey');
  expect(await screen.findByText('Confirm that it’s you')).toBeOnTheScreen();
});

test('a passkey that was removed points the worker to a code', async () => {
  await addPasskey();
  await openFromMenu('Profile');
  await tap(/^Passkeys/);
  await tap('Remove the passkey added 1 Mar 2027');
  await tap('Remove');
  await screen.findByText('No passkeys yet');

  await openFromMenu('Sign out');
  await tap('Use a passkey');

  expect(
    await screen.findByText(/not accepted. Ask for a code/),
  ).toBeOnTheScreen();
});

test('a phone with no passkey points the worker to a code', async () => {
  await aPhoneWithPasskeys();
  await tap('Use a passkey');
  expect(
    await screen.findByText(/has no passkey.+Ask for a code/),
  ).toBeOnTheScreen();
});
