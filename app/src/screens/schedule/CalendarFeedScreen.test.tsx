import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { openTab, tap } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen } from '@testing-library/react-native';

const server = useServerProcess();

async function createLink() {
  const worker = await aWorker(await anAgency(server));
  const phone = await aPhoneOf(server, worker);
  await openTab('Schedule');
  await tap(/Calendar link/);
  await tap('Create my link');
  await screen.findByText('Your private link');
  const storedLink = async () => (await worker.get('/calendar')).body.url;
  return { phone, storedLink };
}

test('subscribing hands the link to the phone’s calendar', async () => {
  const { phone, storedLink } = await createLink();
  await tap('Subscribe');
  const { host, pathname } = new URL(await storedLink());
  expect(phone.openedUrls).toEqual([`webcal://${host}${pathname}`]);
});

test('sharing hands the link to the share sheet', async () => {
  const { phone, storedLink } = await createLink();
  await tap('Share or copy the link');
  expect(phone.sharedTexts).toEqual([await storedLink()]);
});

test('turning the link off revokes it', async () => {
  const { storedLink } = await createLink();
  await tap('Turn off the link');
  await tap('Turn off');
  await screen.findByText('Create my link');
  expect(await storedLink()).toBeNull();
});
