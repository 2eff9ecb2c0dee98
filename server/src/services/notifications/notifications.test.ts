import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  anAgency,
  anAssignedShift,
  aShift,
  aWorker,
  today,
} from '@rotalight/dev/testing/builders';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function twoNotifications() {
  const { agency, worker } = await anAssignedShift(server);
  const evening = await aShift(agency, {
    assigneeId: worker.id,
    startAt: today('18:00'),
    endAt: today('22:00'),
  });
  const [newest] = (await worker.get('/notifications')).body.items;
  const unread = async () =>
    (await worker.get('/notifications/unread')).body.count;
  return { agency, worker, evening, newest, unread };
}

test('the newest notification comes first', async () => {
  const { newest, evening } = await twoNotifications();
  assert.equal(newest.recordId, evening.id);
});

test('reading one notification leaves the others unread', async () => {
  const { worker, newest, unread } = await twoNotifications();
  await worker.post(`/notifications/${newest.id}/read`, {});
  assert.equal(await unread(), 1);
});

test('the earlier notifications can be marked with it', async () => {
  const { worker, newest, unread } = await twoNotifications();
  await worker.post(`/notifications/${newest.id}/read`, { andEarlier: true });
  assert.equal(await unread(), 0);
});

test('a colleague’s notification is a 404', async () => {
  const { agency, newest } = await twoNotifications();
  const colleague = await aWorker(agency);
  const { status } = await colleague.post(
    `/notifications/${newest.id}/read`,
    {},
  );
  assert.equal(status, 404);
});

test('signing out forgets the install', async () => {
  const worker = await aWorker(await anAgency(server));
  const registered = () =>
    server.query('select token from push_tokens where user_id = $1', [
      worker.id,
    ]);
  await worker.put('/push-token', { token: 'install', platform: 'android' });
  assert.deepEqual(await registered(), [{ token: 'install' }]);

  await worker.post('/auth/sign-out');
  assert.deepEqual(await registered(), []);
});
