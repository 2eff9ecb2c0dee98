import { createPushFake } from '@rotalight/dev/standIns/pushFake';
import { anAgency, aShift, aWorker } from '@rotalight/dev/testing/builders';
import { aNewsItem } from '@rotalight/dev/testing/news';
import { aPhoneOf, aPhone } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';

const server = useServerProcess();

/** With no socket, only the fake can tell it anything. */
async function aPhoneWithFakePush() {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const push = createPushFake();
  const phone = await aPhone(server, { createPush: push.createPush });
  phone.network.setSocketDown(true);
  await phone.signIn(worker);
  await screen.findByText('No upcoming shifts');
  return { agency, worker, push, phone };
}

test('a news push shows as a local notification', async () => {
  const { agency, push, phone } = await aPhoneWithFakePush();
  push.emitNews(await aNewsItem(agency));
  expect(phone.getShownNotifications()).toMatchObject([
    { title: 'News', body: 'New uniforms' },
  ]);
});

test('an opened news push shows an item that the list doesn’t have yet', async () => {
  const { agency, push } = await aPhoneWithFakePush();
  const { id, body } = await aNewsItem(agency);
  push.open({ type: 'news', id });
  expect(await screen.findByText(body)).toBeOnTheScreen();
});

test('a welfare push fetches the worker’s shifts again', async () => {
  const { agency, worker, push } = await aPhoneWithFakePush();
  await aShift(agency, { assigneeId: worker.id });
  push.emitWelfare();
  expect(
    await screen.findByRole('button', { name: 'Check in' }),
  ).toBeOnTheScreen();
});

test('signing in registers the install', async () => {
  const worker = await aWorker(await anAgency(server));
  await aPhoneOf(server, worker);
  const registered = () =>
    server.query('select platform from push_tokens where user_id = $1', [
      worker.id,
    ]);
  await waitFor(async () =>
    expect(await registered()).toEqual([{ platform: 'ios' }]),
  );
});

test('leave to notify is asked for after sign-in, and not before', async () => {
  const worker = await aWorker(await anAgency(server));
  const phone = await aPhone(server);
  const asking = jest.spyOn(phone.device.notifications, 'requestPermission');
  await screen.findByLabelText('E-mail address');
  expect(asking).not.toHaveBeenCalled();

  await phone.signIn(worker);
  await waitFor(() => expect(asking).toHaveBeenCalledTimes(1));
});
