import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import type { Client } from '@rotalight/dev/testing/client';
import { aNewsItem } from '@rotalight/dev/testing/news';
import { START_TIME } from '@rotalight/dev/testing/time';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function threeItems() {
  const agency = await anAgency(server);
  const first = await aNewsItem(agency, { title: 'First' });
  const second = await aNewsItem(agency, { title: 'Second' });
  await aNewsItem(agency, { title: 'Third' });
  return { agency, worker: await aWorker(agency), first, second };
}

async function unreadBy(worker: Client) {
  return (await worker.get('/news/unread')).body.count;
}

test('news pages from the newest to the oldest', async () => {
  const { worker, first } = await threeItems();
  const { nextCursor } = (await worker.get('/news?limit=2')).body;
  const { body } = await worker.get(`/news?cursor=${nextCursor}`);
  assert.deepEqual(body.items, [first]);
});

test('reading an item marks it for that worker alone', async () => {
  const { agency, worker, second } = await threeItems();
  const colleague = await aWorker(agency);
  await worker.post(`/news/${second.id}/read`, {});
  assert.deepEqual([await unreadBy(worker), await unreadBy(colleague)], [2, 3]);
});

test('marking the earlier items too leaves a later one unread', async () => {
  const { worker, second } = await threeItems();
  await worker.post(`/news/${second.id}/read`, { andEarlier: true });
  assert.equal(await unreadBy(worker), 1);
});

test('a second reading keeps the time of the first', async () => {
  const { worker, first } = await threeItems();
  await worker.post(`/news/${first.id}/read`, {});
  await server.passMinutes(5);
  await worker.post(`/news/${first.id}/read`, {});
  assert.equal((await worker.get(`/news/${first.id}`)).body.readAt, START_TIME);
});

test('a withdrawn item is gone, though it was read', async () => {
  const { agency, worker, first } = await threeItems();
  await worker.post(`/news/${first.id}/read`, {});
  await agency.coordinator.delete(`/admin/news/${first.id}`);
  assert.equal((await worker.get(`/news/${first.id}`)).status, 404);
});

test('another agency’s worker can’t read an item', async () => {
  const { id } = await aNewsItem(await anAgency(server));
  const outsider = await aWorker(await anAgency(server));
  assert.equal((await outsider.get(`/news/${id}`)).status, 404);
});

test('another agency can’t withdraw an item', async () => {
  const { id } = await aNewsItem(await anAgency(server));
  const { coordinator } = await anAgency(server);
  assert.equal((await coordinator.delete(`/admin/news/${id}`)).status, 404);
});
