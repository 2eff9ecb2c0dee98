import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { newestCode } from '@rotalight/dev/testing/client';
import { openFromMenu, tap, typeInto } from '@rotalight/dev/testing/gestures';
import { aPhone, aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';

const server = useServerProcess();
const someone = async () => aWorker(await anAgency(server));

async function submitAccount() {
  await openFromMenu('Profile');
  await tap(/^Bank details/);
  await tap('Add bank details');
  await typeInto('Sort code or routing number', '00-11-22');
  await typeInto('Account number', '00120045');
  await tap('Save');
}

async function submitLongAfterSignIn(worker) {
  const phone = await aPhoneOf(server, worker);
  await server.passMinutes(6);
  await submitAccount();
  return phone;
}

async function signInAgainByCode({ email }) {
  await tap('E-mail me a code');
  await screen.findByLabelText('Code');
  await typeInto('Code', await newestCode(server, email));
  await screen.findByText('Pending');
}

test('00-11-22 and 00120045 show as 001122, ending 0045', async () => {
  await aPhoneOf(server, await someone());
  await submitAccount();
  expect(await screen.findByText('001122')).toBeOnTheScreen();
  expect(screen.getByText('••••0045')).toBeOnTheScreen();
});

test('signing in again by code finishes the change, at the same agency', async () => {
  const worker = await someone();
  await submitLongAfterSignIn(worker);
  await aWorker(await anAgency(server), { email: worker.email });
  await signInAgainByCode(worker);
  const { body } = await worker.get('/profile/bank');
  expect(body.change.accountNumberMasked).toBe('••••0045');
});

test('signing in again by passkey finishes the change', async () => {
  const phone = await aPhone(server);
  phone.setPasskeysSupported(true);
  await phone.signIn(await someone());
  await tap('Add a passkey');
  await screen.findByText('Passkey added');

  await server.passMinutes(6);
  await submitAccount();
  await tap('Use a passkey');

  expect(await screen.findByText('••••0045')).toBeOnTheScreen();
});

test('signing in again ends the sign-in that it replaces', async () => {
  const worker = await someone();
  await worker.post('/auth/sign-out');
  await submitLongAfterSignIn(worker);
  await signInAgainByCode(worker);
  await waitFor(async () =>
    expect(
      await server.query('select id from sessions where user_id = $1', [
        worker.id,
      ]),
    ).toHaveLength(1),
  );
});

test('backing out of signing in again keeps what was typed', async () => {
  await submitLongAfterSignIn(await someone());
  await tap('Cancel');
  expect(await screen.findByLabelText('Account number')).toHaveDisplayValue(
    '00120045',
  );
});

test('the full number reaches neither the disk nor a crash report', async () => {
  const phone = await aPhoneOf(server, await someone());
  phone.network.failOnce('PUT /profile/bank', 500);
  await submitAccount();
  await screen.findByText(/This needs a connection/);
  await tap('Save');
  await screen.findByText('Pending');

  const stored = JSON.stringify(await phone.device.storage.getUnder(''));
  expect(stored).not.toContain('00120045');
  expect(phone.crashes).toEqual([]);
});
